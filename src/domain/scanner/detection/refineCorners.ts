import { getDistance } from '../quadrilateral';
import type { Point, Quadrilateral } from '../types';
import { type EdgeMap, getEdgePosition } from './findEdges';
import { fitLine, intersectSides, type Line } from './line';
import { CORNER_FRACTION } from './scoreSide';
import { NO_EDGE, traceLine } from './traceLine';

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
  return intersectSides(
    refitSide(edges, a, b),
    refitSide(edges, b, c),
    refitSide(edges, c, d),
    refitSide(edges, d, a),
  );
}
