import { CARD_ASPECT_RATIO } from '@/domain/entities/Card';
import type { Cell } from '@/domain/entities/Spread';

/** The gap between cards, as a fraction of the card width. */
const GAP_RATIO = 0.09;

export interface BoardConstraints {
  maxWidth: number;
  maxHeight: number;
  maxCardWidth?: number;
  /** Height reserved under each card for its label. */
  labelHeight?: number;
  /** Spare width moves the columns apart, until each is this wide. */
  labelWidth?: number;
}

export interface BoardLayout {
  width: number;
  height: number;
  cardWidth: number;
  cardHeight: number;
  /** The distance between the centres of neighbouring columns. */
  columnWidth: number;
  /** The top-left corner of each card, in position order. */
  offsets: { left: number; top: number }[];
}

/** Returns the largest layout of `cells` that fits the constraints, without empty outer cells. */
export function fitBoardLayout(
  cells: Cell[],
  {
    maxWidth,
    maxHeight,
    maxCardWidth = Infinity,
    labelHeight = 0,
    labelWidth = 0,
  }: BoardConstraints,
): BoardLayout {
  const columns = measureRange(cells.map((cell) => cell.x));
  const rows = measureRange(cells.map((cell) => cell.y));
  const widthInCards = columns.count + (columns.count - 1) * GAP_RATIO;
  const heightInCardWidths = rows.count / CARD_ASPECT_RATIO + (rows.count - 1) * GAP_RATIO;
  const labelsHeight = rows.count * labelHeight;

  const cardWidth = Math.min(
    maxCardWidth,
    maxWidth / widthInCards,
    Math.max(0, maxHeight - labelsHeight) / heightInCardWidths,
  );
  const cardHeight = cardWidth / CARD_ASPECT_RATIO;
  const gap = cardWidth * GAP_RATIO;

  const columnWidth = Math.max(cardWidth + gap, Math.min(labelWidth, maxWidth / columns.count));

  return {
    width: (columns.count - 1) * columnWidth + cardWidth,
    height: cardWidth * heightInCardWidths + labelsHeight,
    cardWidth,
    cardHeight,
    columnWidth,
    offsets: cells.map(({ x, y }) => ({
      left: (x - columns.first) * columnWidth,
      top: (y - rows.first) * (cardHeight + labelHeight + gap),
    })),
  };
}

function measureRange(coordinates: number[]) {
  const first = Math.min(...coordinates);
  return { first, count: Math.max(...coordinates) - first + 1 };
}
