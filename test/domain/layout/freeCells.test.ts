import fc from 'fast-check';

import {
  CANVAS_CELLS,
  centerCells,
  findVacantCell,
  moveCell,
  resizeCells,
} from '@/domain/layout/freeCells';

const toCells = (...coordinates: number[][]) => coordinates.map(([x, y]) => ({ x, y }));
const countDistinctCells = (cells) => new Set(cells.map(({ x, y }) => `${x},${y}`)).size;
const cellArbitrary = fc.constantFrom(...CANVAS_CELLS);

test('centres a line of three on the canvas', () => {
  expect(centerCells(toCells([0, 0], [1, 0], [2, 0]))).toEqual(toCells([4, 4], [5, 4], [6, 4]));
});

test('adds a card after the last one', () => {
  expect(resizeCells(toCells([4, 4]), 2)).toEqual(toCells([4, 4], [5, 4]));
});

test('wraps to the first cell when adding a card after the last cell', () => {
  expect(resizeCells(toCells([11, 8]), 2)).toEqual(toCells([11, 8], [0, 0]));
});

test('swaps two cards when one is moved onto the other', () => {
  expect(moveCell(toCells([0, 0], [3, 2]), 0, { x: 3, y: 2 })).toEqual(toCells([3, 2], [0, 0]));
});

test('skips occupied cells along a direction', () => {
  const cells = toCells([0, 0], [1, 0], [2, 0]);

  expect(findVacantCell(cells, cells[0], { x: 1, y: 0 })).toEqual({ x: 3, y: 0 });
});

test('finds no vacant cell beyond the edge of the canvas', () => {
  const cells = toCells([10, 0], [11, 0]);

  expect(findVacantCell(cells, cells[0], { x: 1, y: 0 })).toBeNull();
});

test('never lets two cards share a cell after resizing and moving', () => {
  const property = fc.property(
    fc.array(cellArbitrary, { maxLength: 36, size: 'max' }),
    fc.integer({ min: 1, max: 36 }),
    fc.nat(),
    cellArbitrary,
    (preferredCells, cardCount, index, target) => {
      const cells = moveCell(resizeCells(preferredCells, cardCount), index % cardCount, target);
      expect(countDistinctCells(cells)).toBe(cardCount);
    },
  );

  fc.assert(property, { seed: 1 });
});
