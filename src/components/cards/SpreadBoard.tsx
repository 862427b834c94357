import type { SharedValue } from 'react-native-reanimated';

import { getCard } from '@/content/cards';
import { CARD_COUNT } from '@/domain/entities/Card';
import type { Deck } from '@/domain/entities/Deck';
import type { SpreadPosition } from '@/domain/entities/Spread';
import { getItemAt } from '@/domain/getItemAt';
import type { BoardLayout } from '@/domain/layout/fitBoardLayout';
import type { TechniqueResult } from '@/domain/techniques/TechniqueResult';
import { cardStrings } from '@/strings/cards';

import type { CardEmphasis } from './BoardCard';
import { BoardPosition } from './BoardPosition';
import { PositionLayer } from './PositionLayer';

type Highlights = Pick<TechniqueResult, 'originIndex' | 'highlightedIndexes'>;

interface SpreadBoardProps {
  deck: Deck;
  positions: SpreadPosition[];
  placements: number[];
  layout: BoardLayout;
  highlights: Highlights;
  /** Lines of position label under each card, for which `layout` reserves the height. */
  labelLineCount?: number;
  showsHouses?: boolean;
  /** Animates the cards to their positions. It must stay the same while the board is mounted. */
  dealProgress?: SharedValue<number>;
  onPressCard: (index: number) => void;
  onLongPressCard?: (index: number) => void;
}

/** The face-up cards of a complete spread. */
export function SpreadBoard(props: SpreadBoardProps) {
  const { positions, layout, highlights, labelLineCount, showsHouses = false } = props;
  const isTableau = positions.length === CARD_COUNT;

  function renderPosition(index: number) {
    const { label } = getItemAt(positions, index);
    return (
      <BoardPosition
        deck={props.deck}
        index={index}
        cardNumber={getItemAt(props.placements, index)}
        layout={layout}
        label={label}
        labelLineCount={labelLineCount}
        description={isTableau ? cardStrings.house(getCard(index + 1).name) : label}
        emphasis={getEmphasis(index, highlights, showsHouses)}
        badgeNumber={highlights.highlightedIndexes.indexOf(index) + 1}
        showsHouse={showsHouses}
        dealProgress={props.dealProgress}
        onPress={props.onPressCard}
        onLongPress={props.onLongPressCard}
      />
    );
  }

  return <PositionLayer layout={layout} renderPosition={renderPosition} />;
}

function getEmphasis(index: number, highlights: Highlights, showsHouses: boolean): CardEmphasis {
  const { originIndex, highlightedIndexes } = highlights;
  if (index === originIndex) return 'origin';
  if (highlightedIndexes.includes(index)) return 'highlighted';
  const hasEmphasis = originIndex !== null || highlightedIndexes.length > 0;
  return hasEmphasis && !showsHouses ? 'dimmed' : 'normal';
}
