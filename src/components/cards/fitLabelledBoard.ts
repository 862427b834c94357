import type { Cell } from '@/domain/entities/Spread';
import { fitBoardLayout, type BoardConstraints } from '@/domain/layout/fitBoardLayout';

import { getLabelHeight } from './PositionLabel';

const LABEL_WIDTH = 108;
const MIN_LABELLED_CARD_WIDTH = 42;
const MAX_LABELLED_CARD_COUNT = 15;

/** Fits a board with labels under its cards, unless they would crowd the cards out. */
export function fitLabelledBoard(cells: Cell[], constraints: BoardConstraints) {
  const rowCount = new Set(cells.map((cell) => cell.y)).size;
  const labelLineCount = rowCount > 2 ? 1 : 2;
  const layout = fitBoardLayout(cells, {
    ...constraints,
    labelHeight: getLabelHeight(labelLineCount),
    labelWidth: LABEL_WIDTH,
  });
  const hasRoom =
    cells.length <= MAX_LABELLED_CARD_COUNT && layout.cardWidth >= MIN_LABELLED_CARD_WIDTH;
  return hasRoom
    ? { layout, labelLineCount }
    : { layout: fitBoardLayout(cells, constraints), labelLineCount: 0 };
}
