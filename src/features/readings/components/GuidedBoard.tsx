import { useWindowDimensions, View } from 'react-native';

import { CardOutline } from '@/components/cards/CardOutline';
import { fitLabelledBoard } from '@/components/cards/fitLabelledBoard';
import { FlipCard } from '@/components/cards/FlipCard';
import { PositionLabel } from '@/components/cards/PositionLabel';
import { PositionLayer } from '@/components/cards/PositionLayer';
import { TableSurface } from '@/components/common/TableSurface';
import { getCard } from '@/content/cards';
import type { Deck } from '@/domain/entities/Deck';
import type { Reading } from '@/domain/entities/Reading';
import { getItemAt } from '@/domain/getItemAt';
import { useContentWidth } from '@/hooks/useContentWidth';
import { guidedStrings, pickStrings } from '@/strings/readings';

const HORIZONTAL_PADDING = 12;

interface GuidedBoardProps {
  deck: Deck;
  reading: Reading;
  stepIndex: number;
}

/** Shows the cards up to `stepIndex` face up, and the rest face down. */
export function GuidedBoard({ deck, reading, stepIndex }: GuidedBoardProps) {
  const { positions } = reading.spread;
  const { layout, labelLineCount } = fitLabelledBoard(positions, {
    maxWidth: useContentWidth() - 2 * HORIZONTAL_PADDING,
    maxHeight: useWindowDimensions().height * 0.33,
    maxCardWidth: 150,
  });

  function renderPosition(index: number) {
    const cardNumber = getItemAt(reading.placements, index);
    const isFaceUp = index <= stepIndex;
    const accessibleName = isFaceUp
      ? pickStrings.filledPosition(index + 1, getCard(cardNumber).name)
      : guidedStrings.faceDown(index + 1);
    return (
      <View accessible role="img" aria-label={accessibleName}>
        <FlipCard
          deck={deck}
          cardNumber={cardNumber}
          width={layout.cardWidth}
          isFaceUp={isFaceUp}
        />
        {index === stepIndex && <CardOutline cardWidth={layout.cardWidth} />}
        {labelLineCount > 0 && (
          <PositionLabel
            label={getItemAt(positions, index).label}
            lineCount={labelLineCount}
            layout={layout}
          />
        )}
      </View>
    );
  }

  return (
    <TableSurface className="items-center rounded-3xl py-4">
      <PositionLayer layout={layout} renderPosition={renderPosition} />
    </TableSurface>
  );
}
