import type { Point, Quadrilateral } from '../types';

export interface Line {
  origin: Point;
  /** A unit vector. */
  direction: Point;
}

/** Returns the total least squares line through `points`, with its origin at their centroid. */
export function fitLine(points: Point[]): Line {
  let sumX = 0;
  let sumY = 0;
  let sumXX = 0;
  let sumXY = 0;
  let sumYY = 0;
  for (const { x, y } of points) {
    sumX += x;
    sumY += y;
    sumXX += x * x;
    sumXY += x * y;
    sumYY += y * y;
  }
  const origin = { x: sumX / points.length, y: sumY / points.length };
  const covariance = sumXY - sumX * origin.y;
  const varianceDifference = sumXX - sumX * origin.x - (sumYY - sumY * origin.y);
  const angle = Math.atan2(2 * covariance, varianceDifference) / 2;
  return { origin, direction: { x: Math.cos(angle), y: Math.sin(angle) } };
}

export function getDistanceToLine({ origin, direction }: Line, point: Point): number {
  return Math.abs((point.x - origin.x) * direction.y - (point.y - origin.y) * direction.x);
}

/** Returns the signed sine of the angle from `line` to `other`. */
export function getSine(line: Line, other: Line): number {
  return line.direction.x * other.direction.y - line.direction.y * other.direction.x;
}

/** Returns the position along `line` at which `other` crosses it; not finite for parallel lines. */
export function getIntersectionPosition(line: Line, other: Line): number {
  const offsetX = other.origin.x - line.origin.x;
  const offsetY = other.origin.y - line.origin.y;
  return (offsetX * other.direction.y - offsetY * other.direction.x) / getSine(line, other);
}

function intersectLines(line: Line, other: Line): Point {
  const { origin, direction } = line;
  const position = getIntersectionPosition(line, other);
  return { x: origin.x + position * direction.x, y: origin.y + position * direction.y };
}

export function intersectSides(top: Line, right: Line, bottom: Line, left: Line): Quadrilateral {
  return [
    intersectLines(left, top),
    intersectLines(top, right),
    intersectLines(right, bottom),
    intersectLines(bottom, left),
  ];
}
