import { memo } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { getCard } from '@/content/cards';
import { CARD_NUMBERS } from '@/domain/entities/Card';
import type { Deck } from '@/domain/entities/Deck';
import { useContentWidth } from '@/hooks/useContentWidth';
import { cardStrings } from '@/strings/cards';

import { AppText } from '../common/AppText';
import { CardImage } from './CardImage';
import { CardOutline } from './CardOutline';

const CELL_PADDING = 8;
/** The narrowest cell that fits "Crossroads" at normal text size. */
const MIN_CELL_WIDTH = 57;
const MAX_COLUMN_COUNT = 9;

interface CardGridProps {
  deck: Deck;
  greyedCardNumbers?: number[];
  selectedCardNumber?: number | null;
  /** Also called for a greyed card, so that the caller can signal the ignored tap. */
  onPressCard: (cardNumber: number) => void;
}

/** All 36 cards with their names. */
export function CardGrid({
  deck,
  greyedCardNumbers,
  selectedCardNumber,
  onPressCard,
}: CardGridProps) {
  const gridWidth = useContentWidth() + CELL_PADDING;
  const minCellWidth = MIN_CELL_WIDTH * Math.min(2, useWindowDimensions().fontScale);
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.floor(gridWidth / minCellWidth));
  return (
    <View className="-mx-1 flex-row flex-wrap gap-y-1.5">
      {CARD_NUMBERS.map((cardNumber) => (
        <CardGridCell
          key={cardNumber}
          deck={deck}
          cardNumber={cardNumber}
          width={Math.floor(gridWidth / columnCount)}
          isGreyed={greyedCardNumbers?.includes(cardNumber) ?? false}
          isSelected={cardNumber === selectedCardNumber}
          onPress={onPressCard}
        />
      ))}
    </View>
  );
}

interface CardGridCellProps {
  deck: Deck;
  cardNumber: number;
  width: number;
  isGreyed: boolean;
  isSelected: boolean;
  onPress: (cardNumber: number) => void;
}

const CardGridCell = memo(function CardGridCell(props: CardGridCellProps) {
  const { deck, cardNumber, width, isGreyed, isSelected, onPress } = props;
  const { name } = getCard(cardNumber);
  const cardWidth = width - CELL_PADDING;
  return (
    <Pressable
      role="button"
      aria-label={isGreyed ? cardStrings.alreadyPlaced(name) : name}
      onPress={() => onPress(cardNumber)}
      className="items-center gap-0.5 active:opacity-60"
      style={{ width }}
    >
      <View style={{ opacity: isGreyed ? 0.2 : 1 }}>
        <CardImage deck={deck} slot={cardNumber} width={cardWidth} hasShadow />
        {isSelected && <CardOutline cardWidth={cardWidth} />}
      </View>
      <AppText
        variant="micro"
        tone={isGreyed ? 'muted' : 'foreground'}
        numberOfLines={1}
        className={isGreyed ? 'line-through' : ''}
      >
        {name}
      </AppText>
    </Pressable>
  );
});
