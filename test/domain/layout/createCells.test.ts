import { createGridCells, createLineCells } from '@/domain/layout/createCells';

test('puts positions 33 to 36 of an 8-column tableau under positions 27 to 30', () => {
  expect(createGridCells(36, 8).slice(32)).toEqual([
    { x: 2, y: 4 },
    { x: 3, y: 4 },
    { x: 4, y: 4 },
    { x: 5, y: 4 },
  ]);
});

test('rounds a short last row to the left', () => {
  expect(createGridCells(5, 4).at(-1)).toEqual({ x: 1, y: 1 });
});

test('wraps a line after 12 cards', () => {
  expect(createLineCells(13).slice(11)).toEqual([
    { x: 11, y: 0 },
    { x: 0, y: 1 },
  ]);
});
