import type { Point, Quadrilateral, Size } from './types';

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Returns the cross product of two consecutive sides: positive for a clockwise turn on screen. */
export function getTurn(previous: Point, corner: Point, next: Point): number {
  return (
    (corner.x - previous.x) * (next.y - corner.y) - (corner.y - previous.y) * (next.x - corner.x)
  );
}

/** Returns the lengths of the top, right, bottom and left sides. */
export function getSideLengths([a, b, c, d]: Quadrilateral): [number, number, number, number] {
  return [getDistance(a, b), getDistance(b, c), getDistance(c, d), getDistance(d, a)];
}

/**
 * Returns true if `corners` is strictly convex and clockwise. A counterclockwise order is rejected
 * because its homography mirrors the card.
 */
export function isConvexQuadrilateral([a, b, c, d]: Quadrilateral): boolean {
  return [getTurn(a, b, c), getTurn(b, c, d), getTurn(c, d, a), getTurn(d, a, b)].every(
    (turn) => turn > 0,
  );
}

/** Converts `corners` from an image of `sourceSize` to the same image at `destinationSize`. */
export function scaleQuadrilateral(
  [a, b, c, d]: Quadrilateral,
  sourceSize: Size,
  destinationSize: Size,
): Quadrilateral {
  const scalePoint = ({ x, y }: Point): Point => ({
    x: (x * destinationSize.width) / sourceSize.width,
    y: (y * destinationSize.height) / sourceSize.height,
  });
  return [scalePoint(a), scalePoint(b), scalePoint(c), scalePoint(d)];
}

/** Moves each corner that lies outside an image of the given size to the nearest point inside. */
export function clampQuadrilateral(
  [a, b, c, d]: Quadrilateral,
  { width, height }: Size,
): Quadrilateral {
  const clampPoint = ({ x, y }: Point): Point => ({
    x: Math.min(Math.max(x, 0), width),
    y: Math.min(Math.max(y, 0), height),
  });
  return [clampPoint(a), clampPoint(b), clampPoint(c), clampPoint(d)];
}

/** Shifts the corner order so that the straightened card rotates 90° clockwise. */
export function rotateCornerOrder([a, b, c, d]: Quadrilateral): Quadrilateral {
  return [d, a, b, c];
}

/** Shifts the corner order so that it starts with the short side that is higher in the image. */
export function orderCornersAsPortrait(corners: Quadrilateral): Quadrilateral {
  const [top, right, bottom, left] = getSideLengths(corners);
  const [a, b, c, d] = top + bottom > left + right ? rotateCornerOrder(corners) : corners;
  return a.y + b.y <= c.y + d.y ? [a, b, c, d] : [c, d, a, b];
}
