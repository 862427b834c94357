import { isConvexQuadrilateral } from '../quadrilateral';
import type { Quadrilateral } from '../types';
import { getSupport, type SupportedLine } from './findLines';
import { getIntersectionPosition, getSine, intersectLines } from './line';

const MAX_OPPOSITE_SINE = Math.sin((30 * Math.PI) / 180);
const MIN_ADJACENT_SINE = Math.sin((50 * Math.PI) / 180);
const MIN_SIDE_LENGTH = 30;
const MIN_SIDE_COVERAGE = 0.35;

export interface Side {
  line: SupportedLine;
  from: number;
  to: number;
  length: number;
  support: number;
}
export interface Outline {
  corners: Quadrilateral;
  sides: Side[];
}

function createSide(line: SupportedLine, from: number, to: number): Side | null {
  const length = Math.abs(to - from);
  if (!(length >= MIN_SIDE_LENGTH)) return null;
  const support = getSupport(line, from, to);
  return support >= MIN_SIDE_COVERAGE * length ? { line, from, to, length, support } : null;
}

export function findOutlines(lines: SupportedLine[]): Outline[] {
  const positions = lines.map((line) =>
    lines.map((other) =>
      Math.abs(getSine(line, other)) >= MIN_ADJACENT_SINE
        ? getIntersectionPosition(line, other)
        : NaN,
    ),
  );
  const outlines: Outline[] = [];
  lines.forEach((top, topIndex) => {
    lines.forEach((bottom, bottomIndex) => {
      if (bottomIndex <= topIndex || Math.abs(getSine(top, bottom)) > MAX_OPPOSITE_SINE) return;
      const crossings: { side: Side; onTop: number; onBottom: number }[] = [];
      lines.forEach((line, index) => {
        if (index <= topIndex) return;
        const side = createSide(
          line,
          positions[index]?.[topIndex] ?? NaN,
          positions[index]?.[bottomIndex] ?? NaN,
        );
        if (side)
          crossings.push({
            side,
            onTop: positions[topIndex]?.[index] ?? NaN,
            onBottom: positions[bottomIndex]?.[index] ?? NaN,
          });
      });
      for (const left of crossings)
        for (const right of crossings) {
          if (left.onTop >= right.onTop) continue;
          const topSide = createSide(top, left.onTop, right.onTop);
          const bottomSide = topSide && createSide(bottom, left.onBottom, right.onBottom);
          if (!topSide || !bottomSide) continue;
          const corners: Quadrilateral = [
            intersectLines(top, left.side.line),
            intersectLines(top, right.side.line),
            intersectLines(bottom, right.side.line),
            intersectLines(bottom, left.side.line),
          ];
          if (!isConvexQuadrilateral(corners)) corners.reverse();
          if (isConvexQuadrilateral(corners))
            outlines.push({ corners, sides: [topSide, right.side, bottomSide, left.side] });
        }
    });
  });
  return outlines;
}
