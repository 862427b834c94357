import type { Cell } from '@/domain/entities/Spread';
import { getItemAt } from '@/domain/getItemAt';

export const MIRROR_AXES = ['opposite', 'row', 'column'] as const;
export type MirrorAxis = (typeof MIRROR_AXES)[number];

/** Returns the other positions whose offset from `originIndex` satisfies `isMatch`. */
export function findIndexesByOffset(
  cells: Cell[],
  originIndex: number,
  isMatch: (columnOffset: number, rowOffset: number) => boolean,
): number[] {
  const origin = getItemAt(cells, originIndex);
  return cells.flatMap((cell, index) =>
    index !== originIndex && isMatch(cell.x - origin.x, cell.y - origin.y) ? [index] : [],
  );
}

export function findKnightIndexes(cells: Cell[], originIndex: number): number[] {
  // Among integers, only 1 × 2 and 2 × 1 give 2.
  return findIndexesByOffset(cells, originIndex, (dx, dy) => Math.abs(dx * dy) === 2);
}

export function findDiagonalIndexes(cells: Cell[], originIndex: number): number[] {
  return findIndexesByOffset(cells, originIndex, (dx, dy) => Math.abs(dx) === Math.abs(dy));
}

/** Distance is the larger of the column and row distances, so diagonal neighbours are at 1. */
export function findIndexesAtDistance(
  cells: Cell[],
  originIndex: number,
  minDistance: number,
  maxDistance = minDistance,
): number[] {
  return findIndexesByOffset(cells, originIndex, (dx, dy) => {
    const distance = Math.max(Math.abs(dx), Math.abs(dy));
    return distance >= minDistance && distance <= maxDistance;
  });
}

/** Returns the size of the rectangle of full rows, which excludes a short last row. */
export function measureFullRows(cells: Cell[]): { columnCount: number; cardCount: number } {
  const firstRowY = getItemAt(cells, 0).y;
  const columnCount = cells.filter((cell) => cell.y === firstRowY).length;
  return { columnCount, cardCount: cells.length - (cells.length % columnCount) };
}

/** Returns null for a card that mirrors onto itself. A short last row mirrors only within itself. */
export function findMirrorIndex(
  cells: Cell[],
  originIndex: number,
  axis: MirrorAxis,
): number | null {
  const { columnCount, cardCount } = measureFullRows(cells);
  if (originIndex >= cardCount && axis !== 'row') return null;

  const columnIndex = originIndex % columnCount;
  const rowStartIndex = originIndex - columnIndex;
  const rowEndIndex = Math.min(rowStartIndex + columnCount, cells.length) - 1;
  const mirrorIndex = {
    opposite: cardCount - 1 - originIndex,
    row: rowEndIndex - columnIndex,
    column: cardCount - columnCount - rowStartIndex + columnIndex,
  }[axis];
  return mirrorIndex === originIndex ? null : mirrorIndex;
}
