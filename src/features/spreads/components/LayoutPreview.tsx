import { useWindowDimensions, View } from 'react-native';

import { CardImage } from '@/components/cards/CardImage';
import { fitLabelledBoard } from '@/components/cards/fitLabelledBoard';
import { NumberBadge } from '@/components/cards/NumberBadge';
import { PositionLabel } from '@/components/cards/PositionLabel';
import { PositionLayer } from '@/components/cards/PositionLayer';
import { TableSurface } from '@/components/common/TableSurface';
import { BACK_SLOT } from '@/domain/entities/Deck';
import type { Cell } from '@/domain/entities/Spread';
import { getItemAt } from '@/domain/getItemAt';
import { fitBoardLayout } from '@/domain/layout/fitBoardLayout';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useDefaultDeck } from '@/queries/decks';
import { spreadStrings } from '@/strings/spreads';

const PANEL_PADDING = 16;
const MAX_CARD_WIDTH = 80;
const MAX_BADGE_SIZE = 30;
const MAX_WINDOW_HEIGHT_RATIO = 0.36;

interface LayoutPreviewProps {
  cells: Cell[];
  /** Shown under the cards when there is room. */
  labels?: string[];
}

/** The layout as numbered, face-down cards on the table. */
export function LayoutPreview({ cells, labels }: LayoutPreviewProps) {
  const deck = useDefaultDeck();
  const constraints = {
    maxWidth: useContentWidth() - 2 * PANEL_PADDING,
    maxHeight: useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO,
    maxCardWidth: MAX_CARD_WIDTH,
  };
  const { layout, labelLineCount } = labels
    ? fitLabelledBoard(
        cells.map((cell, index) => ({ ...cell, label: getItemAt(labels, index) })),
        constraints,
      )
    : { layout: fitBoardLayout(cells, constraints), labelLineCount: 0 };
  const badgeSize = Math.min(MAX_BADGE_SIZE, layout.cardWidth * 0.7);

  function renderPosition(index: number) {
    const label = labels?.[index];
    return (
      <>
        <View className="items-center justify-center">
          <CardImage deck={deck} slot={BACK_SLOT} width={layout.cardWidth} hasShadow />
          <NumberBadge
            value={index + 1}
            size={badgeSize}
            variant="paper"
            style={{ position: 'absolute' }}
          />
        </View>
        {!!label && labelLineCount > 0 && (
          <PositionLabel label={label} lineCount={labelLineCount} layout={layout} />
        )}
      </>
    );
  }

  return (
    <TableSurface
      accessible
      role="img"
      aria-label={spreadStrings.preview(cells.length)}
      className="min-h-40 items-center justify-center rounded-3xl"
      style={{ paddingVertical: PANEL_PADDING }}
    >
      <PositionLayer layout={layout} renderPosition={renderPosition} />
    </TableSurface>
  );
}
