import { getTurn, isConvexQuadrilateral } from './quadrilateral';
import type { Quadrilateral, Size } from './types';

/** A row-major 3×3 matrix that multiplies the column vector (x, y, 1). */
export type Matrix3 = [number, number, number, number, number, number, number, number, number];

/**
 * Returns the matrix that maps the unit square onto `corners`, in the closed form of Heckbert's
 * "Fundamentals of Texture Mapping and Image Warping".
 */
export function computeUnitSquareProjection([a, b, c, d]: Quadrilateral): Matrix3 {
  const perspectiveX = getTurn(c, d, a) / getTurn(b, c, d) - 1;
  const perspectiveY = getTurn(a, b, c) / getTurn(b, c, d) - 1;
  // prettier-ignore
  return [
    b.x * (1 + perspectiveX) - a.x, d.x * (1 + perspectiveY) - a.x, a.x,
    b.y * (1 + perspectiveX) - a.y, d.y * (1 + perspectiveY) - a.y, a.y,
    perspectiveX, perspectiveY, 1,
  ];
}

function invertMatrix([a, b, c, d, e, f, g, h, i]: Matrix3): Matrix3 {
  const determinant = a * (e * i - f * h) - b * (d * i - f * g) + c * (d * h - e * g);
  // prettier-ignore
  return [
    (e * i - f * h) / determinant, (c * h - b * i) / determinant, (b * f - c * e) / determinant,
    (f * g - d * i) / determinant, (a * i - c * g) / determinant, (c * d - a * f) / determinant,
    (d * h - e * g) / determinant, (b * g - a * h) / determinant, (a * e - b * d) / determinant,
  ];
}

/**
 * Returns the matrix that maps `sourceCorners` onto the corners of a rectangle of
 * `destinationSize`, in the layout that Skia's `canvas.concat` takes.
 */
export function computeHomography(sourceCorners: Quadrilateral, destinationSize: Size): Matrix3 {
  if (!isConvexQuadrilateral(sourceCorners)) {
    throw new RangeError(
      `sourceCorners must be convex and clockwise, received ${JSON.stringify(sourceCorners)}.`,
    );
  }
  const { width, height } = destinationSize;
  const [a, b, c, d, e, f, g, h, i] = invertMatrix(computeUnitSquareProjection(sourceCorners));
  return [a * width, b * width, c * width, d * height, e * height, f * height, g, h, i];
}
