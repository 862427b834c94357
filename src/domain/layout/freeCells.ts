import type { Cell } from '@/domain/entities/Spread';
import { getItemAt } from '@/domain/getItemAt';

import { CANVAS_COLUMN_COUNT, CANVAS_ROW_COUNT, createLineCells } from './createCells';

export const CANVAS_CELLS = createLineCells(CANVAS_COLUMN_COUNT * CANVAS_ROW_COUNT);

/** Translates `cells` to the centre of the canvas, rounding up and left. */
export function centerCells(cells: Cell[]): Cell[] {
  const offsetX = getCenterOffset(
    cells.map(({ x }) => x),
    CANVAS_COLUMN_COUNT,
  );
  const offsetY = getCenterOffset(
    cells.map(({ y }) => y),
    CANVAS_ROW_COUNT,
  );
  return cells.map(({ x, y }) => ({ x: x + offsetX, y: y + offsetY }));
}

/**
 * Returns `cardCount` distinct cells. A card with no entry in `preferredCells`, or whose entry is
 * occupied by an earlier card, gets the next vacant cell in reading order after the previous card.
 */
export function resizeCells(preferredCells: Cell[], cardCount: number): Cell[] {
  const cells: Cell[] = [];
  for (let index = 0; index < cardCount; index++) {
    const preferredCell = preferredCells[index];
    const isVacant = preferredCell && !includesCell(cells, preferredCell);
    cells.push(isVacant ? preferredCell : findNextVacantCell(cells));
  }
  return cells;
}

/** Moves the card at `index` to `target`. A card that is already there swaps cells with it. */
export function moveCell(cells: Cell[], index: number, target: Cell): Cell[] {
  const source = getItemAt(cells, index);
  return cells.map((cell, cellIndex) => {
    if (cellIndex === index) return target;
    return isSameCell(cell, target) ? source : cell;
  });
}

/** Returns the first vacant cell from `origin` along `direction`, or null if the canvas has none. */
export function findVacantCell(cells: Cell[], origin: Cell, direction: Cell): Cell | null {
  const cell = { x: origin.x + direction.x, y: origin.y + direction.y };
  if (!includesCell(CANVAS_CELLS, cell)) return null;
  return includesCell(cells, cell) ? findVacantCell(cells, cell, direction) : cell;
}

function findNextVacantCell(cells: Cell[]): Cell {
  const lastCell = cells.at(-1);
  const startIndex = lastCell ? lastCell.y * CANVAS_COLUMN_COUNT + lastCell.x : 0;
  const candidates = [...CANVAS_CELLS.slice(startIndex), ...CANVAS_CELLS.slice(0, startIndex)];
  return getItemAt(
    candidates,
    candidates.findIndex((cell) => !includesCell(cells, cell)),
  );
}

function getCenterOffset(coordinates: number[], canvasSize: number): number {
  return Math.floor((canvasSize - 1 - Math.min(...coordinates) - Math.max(...coordinates)) / 2);
}

function includesCell(cells: Cell[], target: Cell): boolean {
  return cells.some((cell) => isSameCell(cell, target));
}

function isSameCell(left: Cell, right: Cell): boolean {
  return left.x === right.x && left.y === right.y;
}
