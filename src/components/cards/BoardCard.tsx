import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { getCard } from '@/content/cards';
import type { Deck } from '@/domain/entities/Deck';
import { cardStrings } from '@/strings/cards';

import { CardImage } from './CardImage';
import { CardOutline } from './CardOutline';
import { HouseOverlay } from './HouseOverlay';
import { NumberBadge } from './NumberBadge';

/** Below this width, the number printed on a card is too small to read. */
const MIN_LEGIBLE_CARD_WIDTH = 64;

export type CardEmphasis = 'normal' | 'dimmed' | 'origin' | 'highlighted';

export interface BoardCardProps {
  deck: Deck;
  index: number;
  cardNumber: number;
  width: number;
  /** What a screen reader says after the card's name: its house or position label. */
  description: string;
  emphasis: CardEmphasis;
  /** The number on the badge of a highlighted card; 0 for any other. */
  badgeNumber: number;
  showsHouse: boolean;
  onPress: (index: number) => void;
  onLongPress?: (index: number) => void;
}

/** Takes only primitives and stable references, so that it renders only when its own look changes. */
export const BoardCard = memo(function BoardCard(props: BoardCardProps) {
  const { deck, index, cardNumber, width, emphasis, onPress, onLongPress } = props;
  const isSmall = width < MIN_LEGIBLE_CARD_WIDTH;
  return (
    <Pressable
      role="button"
      aria-label={getAccessibleName(props)}
      onPress={() => onPress(index)}
      onLongPress={onLongPress && (() => onLongPress(index))}
      className="active:opacity-70"
    >
      <View style={{ opacity: emphasis === 'dimmed' ? 0.3 : 1 }}>
        <CardImage deck={deck} slot={cardNumber} width={width} hasShadow={!isSmall} />
        {props.showsHouse && <HouseOverlay deck={deck} houseNumber={index + 1} cardWidth={width} />}
      </View>
      {isSmall && !props.showsHouse && (
        <NumberBadge
          value={cardNumber}
          size={Math.min(16, width * 0.34)}
          variant={emphasis === 'dimmed' ? 'dimmed' : 'paper'}
          style={{ position: 'absolute', left: 1, top: 1 }}
        />
      )}
      {emphasis === 'origin' && <CardOutline cardWidth={width} variant="origin" />}
      {emphasis === 'highlighted' && (
        <>
          <CardOutline cardWidth={width} />
          <NumberBadge
            value={props.badgeNumber}
            size={Math.min(24, width * 0.46)}
            variant="highlight"
            style={{ position: 'absolute', right: -3, [props.showsHouse ? 'top' : 'bottom']: -3 }}
          />
        </>
      )}
    </Pressable>
  );
});

function getAccessibleName({ index, cardNumber, description, emphasis }: BoardCardProps): string {
  const parts = [cardStrings.positionNumber(index + 1), getCard(cardNumber).name, description];
  if (emphasis === 'highlighted') parts.push(cardStrings.highlighted);
  if (emphasis === 'origin') parts.push(cardStrings.chosen);
  return parts.join(', ');
}
