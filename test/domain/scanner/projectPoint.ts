import type { Matrix3 } from '@/domain/scanner/homography';
import type { Point } from '@/domain/scanner/types';

export function projectPoint([a, b, c, d, e, f, g, h, i]: Matrix3, { x, y }: Point): Point {
  const weight = g * x + h * y + i;
  return { x: (a * x + b * y + c) / weight, y: (d * x + e * y + f) / weight };
}
