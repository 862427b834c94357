import type { Point } from '../geometry/math';

/** Rows run from -1 (top) to 1 (bottom). Each side row has a pip in both outer columns. */
const PIP_LAYOUTS: Record<string, { sideRows: number[]; centerRows: number[] }> = {
  A: { sideRows: [], centerRows: [0] },
  6: { sideRows: [-1, 0, 1], centerRows: [] },
  7: { sideRows: [-1, 0, 1], centerRows: [-0.5] },
  8: { sideRows: [-1, 0, 1], centerRows: [-0.5, 0.5] },
  9: { sideRows: [-1, -1 / 3, 1 / 3, 1], centerRows: [0] },
  10: { sideRows: [-1, -1 / 3, 1 / 3, 1], centerRows: [-2 / 3, 2 / 3] },
};

/** Returns the column (-1, 0 or 1) and row of each pip. */
export function getPipPositions(rank: string): Point[] {
  const layout = PIP_LAYOUTS[rank];
  if (!layout) throw new Error(`rank must be A or 6 to 10; received "${rank}".`);
  return [
    ...[-1, 1].flatMap((column) => layout.sideRows.map((row): Point => [column, row])),
    ...layout.centerRows.map((row): Point => [0, row]),
  ];
}
