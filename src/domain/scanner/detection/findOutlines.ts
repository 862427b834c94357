import { isConvexQuadrilateral } from '../quadrilateral';
import type { Quadrilateral } from '../types';
import { getIntersectionPosition, getSine, intersectSides } from './line';
import { scoreSide } from './scoreSide';
import type { SupportedLine } from './supportedLine';

// Perspective bends a rectangle's angles by at most this much when the camera is above the card.
const MAX_OPPOSITE_SINE = Math.sin((30 * Math.PI) / 180);
const MIN_ADJACENT_SINE = Math.sin((50 * Math.PI) / 180);

// The sides of nested printed frames combine freely, so these two limits bound the running time.
const MAX_CONNECTING_SIDE_COUNT = 10;
const MAX_OUTLINE_COUNT = 250;

export interface Outline {
  corners: Quadrilateral;
  perimeter: number;
  /** The product of the four side scores. */
  edgeScore: number;
}

interface LineCycle extends Omit<Outline, 'corners'> {
  lines: [SupportedLine, SupportedLine, SupportedLine, SupportedLine];
}

interface Intersection {
  /** The position of the intersection along the first line of the pair. */
  position: number;
  /** Its position along the crossing line. */
  crossingPosition: number;
}

/** A line with its intersection with each line, by index; null if the angle is too acute. */
interface LineNode {
  line: SupportedLine;
  intersections: (Intersection | null)[];
}

/** A plausible side that joins a pair of opposite lines. */
interface ConnectingSide {
  line: SupportedLine;
  score: number;
  length: number;
  topPosition: number;
  bottomPosition: number;
}

function findIntersection(line: SupportedLine, crossingLine: SupportedLine): Intersection | null {
  if (Math.abs(getSine(line, crossingLine)) < MIN_ADJACENT_SINE) return null;
  return {
    position: getIntersectionPosition(line, crossingLine),
    crossingPosition: getIntersectionPosition(crossingLine, line),
  };
}

/** Returns the best sides that join `top` to `bottom`, in order along `top`. */
function findConnectingSides(
  top: LineNode,
  bottom: LineNode,
  lines: SupportedLine[],
  firstIndex: number,
): ConnectingSide[] {
  const sides: ConnectingSide[] = [];
  for (let index = firstIndex; index < lines.length; index++) {
    const line = lines[index];
    const start = top.intersections[index];
    const end = bottom.intersections[index];
    if (!line || !start || !end) continue;
    const score = scoreSide(line, start.crossingPosition, end.crossingPosition);
    if (score === 0) continue;
    const length = Math.abs(end.crossingPosition - start.crossingPosition);
    sides.push({ line, score, length, topPosition: start.position, bottomPosition: end.position });
  }
  return sides
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_CONNECTING_SIDE_COUNT)
    .sort((first, second) => first.topPosition - second.topPosition);
}

/** Returns the pairs of `sides` between which `top` and `bottom` are plausible sides too. */
function closeCycles(
  top: SupportedLine,
  bottom: SupportedLine,
  sides: ConnectingSide[],
): LineCycle[] {
  const cycles: LineCycle[] = [];
  sides.forEach((left, leftIndex) => {
    for (const right of sides.slice(leftIndex + 1)) {
      const topScore = scoreSide(top, left.topPosition, right.topPosition);
      if (topScore === 0) continue;
      const bottomScore = scoreSide(bottom, left.bottomPosition, right.bottomPosition);
      if (bottomScore === 0) continue;
      const topLength = right.topPosition - left.topPosition;
      const bottomLength = Math.abs(right.bottomPosition - left.bottomPosition);
      cycles.push({
        lines: [top, right.line, bottom, left.line],
        perimeter: topLength + right.length + bottomLength + left.length,
        edgeScore: topScore * right.score * bottomScore * left.score,
      });
    }
  });
  return cycles;
}

function createOutline({ lines, perimeter, edgeScore }: LineCycle): Outline {
  const [a, b, c, d] = intersectSides(...lines);
  const corners: Quadrilateral = isConvexQuadrilateral([a, b, c, d]) ? [a, b, c, d] : [d, c, b, a];
  return { corners, perimeter, edgeScore };
}

/** Returns the largest and best supported convex quadrilaterals that four of `lines` enclose. */
export function findOutlines(lines: SupportedLine[]): Outline[] {
  const nodes = lines.map((line) => ({
    line,
    intersections: lines.map((crossingLine) => findIntersection(line, crossingLine)),
  }));
  // `top` is the line of a cycle with the lowest index, so that each cycle is found once.
  const cycles = nodes.flatMap((top, topIndex) =>
    nodes
      .slice(topIndex + 1)
      .filter((bottom) => Math.abs(getSine(top.line, bottom.line)) <= MAX_OPPOSITE_SINE)
      .flatMap((bottom) =>
        closeCycles(top.line, bottom.line, findConnectingSides(top, bottom, lines, topIndex + 1)),
      ),
  );
  return cycles
    .sort(
      (first, second) => second.edgeScore * second.perimeter - first.edgeScore * first.perimeter,
    )
    .slice(0, MAX_OUTLINE_COUNT)
    .map(createOutline)
    .filter(({ corners }) => isConvexQuadrilateral(corners));
}
