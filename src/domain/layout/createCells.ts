import type { Cell } from '@/domain/entities/Spread';

export const CANVAS_COLUMN_COUNT = 12;
export const CANVAS_ROW_COUNT = 9;

/** Fills a grid row by row. A short last row is centred, rounding left. */
export function createGridCells(cardCount: number, columnCount: number): Cell[] {
  const fullRowCount = Math.floor(cardCount / columnCount);
  const shortRowOffset = Math.floor((columnCount - (cardCount % columnCount)) / 2);
  return Array.from({ length: cardCount }, (_, index) => {
    const y = Math.floor(index / columnCount);
    return { x: (index % columnCount) + (y === fullRowCount ? shortRowOffset : 0), y };
  });
}

/** Lays cards left to right, wrapping at the edge of the canvas. */
export function createLineCells(cardCount: number): Cell[] {
  return Array.from({ length: cardCount }, (_, index) => ({
    x: index % CANVAS_COLUMN_COUNT,
    y: Math.floor(index / CANVAS_COLUMN_COUNT),
  }));
}
