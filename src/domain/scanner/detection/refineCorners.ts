import { getDistance } from '../quadrilateral';
import type { Point, Quadrilateral } from '../types';
import { type EdgeMap, getEdgePosition } from './findEdges';
import { fitLine, intersectLines, type Line } from './line';
import { NO_EDGE, traceLine } from './traceLine';

/** The fraction of a side, at each end, that a rounded corner can occupy. */
const CORNER_FRACTION = 0.06;

function refitSide(edges: EdgeMap, start: Point, end: Point): Line {
  const length = getDistance(start, end);
  const direction = { x: (end.x - start.x) / length, y: (end.y - start.y) / length };
  const side = { origin: start, direction };
  const margin = CORNER_FRACTION * length;
  const points = traceLine(edges, side, margin, length - margin)
    .filter((index) => index !== NO_EDGE)
    .map((index) => getEdgePosition(edges, index));
  return fitLine(points);
}

/** Fits a line to the edge pixels along each side of `corners`, and intersects the four lines. */
export function refineCorners(edges: EdgeMap, [a, b, c, d]: Quadrilateral): Quadrilateral {
  const top = refitSide(edges, a, b);
  const right = refitSide(edges, b, c);
  const bottom = refitSide(edges, c, d);
  const left = refitSide(edges, d, a);
  return [
    intersectLines(left, top),
    intersectLines(top, right),
    intersectLines(right, bottom),
    intersectLines(bottom, left),
  ];
}
