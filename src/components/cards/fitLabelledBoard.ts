import type { SpreadPosition } from '@/domain/entities/Spread';
import { fitBoardLayout, type BoardConstraints } from '@/domain/layout/fitBoardLayout';

import { getLabelHeight } from './PositionLabel';

const LABEL_WIDTH = 108;
const AVERAGE_CHARACTER_WIDTH = 5.6;
const MIN_LABELLED_CARD_WIDTH = 42;
const MAX_LABELLED_CARD_COUNT = 15;

/** Fits a board with labels under its cards, unless they would crowd the cards out. */
export function fitLabelledBoard(
  positions: Omit<SpreadPosition, 'prompt'>[],
  constraints: BoardConstraints,
) {
  const fitWithLabels = (labelLineCount: number) => ({
    labelLineCount,
    layout: fitBoardLayout(positions, {
      ...constraints,
      labelHeight: getLabelHeight(labelLineCount),
      labelWidth: LABEL_WIDTH,
    }),
  });

  const singleLineBoard = fitWithLabels(1);
  const longestLabelLength = Math.max(...positions.map(({ label }) => label.length));
  const fitsOneLine =
    longestLabelLength * AVERAGE_CHARACTER_WIDTH <= singleLineBoard.layout.columnWidth;
  const board = fitsOneLine ? singleLineBoard : fitWithLabels(2);

  const hasRoom =
    positions.length <= MAX_LABELLED_CARD_COUNT &&
    board.layout.cardWidth >= MIN_LABELLED_CARD_WIDTH;
  return hasRoom ? board : { labelLineCount: 0, layout: fitBoardLayout(positions, constraints) };
}
