import { CARD_ASPECT_RATIO } from '@/domain/entities/Card';

import { computeUnitSquareProjection } from '../homography';
import type { Quadrilateral, Size } from '../types';

/** Bridge-size cards (57 × 89 mm) are the narrowest common format. */
const NARROW_ASPECT_RATIO = 57 / 89;
const ASPECT_RATIO_TOLERANCE = 0.18;
const SKEW_TOLERANCE = 0.2;

/**
 * Returns 1 if `corners` is a perspective view of a card, falling towards 0 as the rectangle that
 * it depicts becomes skewed or has another aspect ratio. Assumes a pinhole camera with a focal
 * length equal to the long edge of the image.
 */
export function scoreShape(corners: Quadrilateral, { width, height }: Size): number {
  const [a, b, , d, e, , g, h] = computeUnitSquareProjection(corners);
  const focalLength = Math.max(width, height);
  const top = { x: a - (g * width) / 2, y: d - (g * height) / 2, z: g * focalLength };
  const left = { x: b - (h * width) / 2, y: e - (h * height) / 2, z: h * focalLength };
  const topLength = Math.hypot(top.x, top.y, top.z);
  const leftLength = Math.hypot(left.x, left.y, left.z);

  const skew = (top.x * left.x + top.y * left.y + top.z * left.z) / (topLength * leftLength);
  const aspectRatio = Math.min(topLength / leftLength, leftLength / topLength);
  const aspectRatioError = Math.log(
    Math.max(aspectRatio / CARD_ASPECT_RATIO, NARROW_ASPECT_RATIO / aspectRatio, 1),
  );
  return Math.exp(
    -((aspectRatioError / ASPECT_RATIO_TOLERANCE) ** 2 + (skew / SKEW_TOLERANCE) ** 2) / 2,
  );
}
