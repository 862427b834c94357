import type { Point, Size } from '../types';
import type { Gradients } from './computeGradients';

/** The Sobel magnitude of a step of three colour levels; weaker gradients are sensor noise. */
const MIN_MAGNITUDE = 12;

export interface EdgeMap extends Size {
  gradients: Gradients;
  /** 1 at each edge pixel, otherwise 0. */
  mask: Uint8Array;
}

/** Returns the index distance to the neighbour across an edge with the gradient (x, y). */
function getCrossingStride(x: number, y: number, width: number): number {
  return x * x > y * y ? 1 : width;
}

/** Thins `gradients` to edges of one pixel in width by non-maximum suppression. */
export function findEdges(gradients: Gradients): EdgeMap {
  const { width, height, horizontal, vertical, squaredMagnitudes } = gradients;
  const mask = new Uint8Array(width * height);
  const threshold = MIN_MAGNITUDE ** 2;
  for (let index = width, end = width * (height - 1); index < end; index++) {
    const squaredMagnitude = squaredMagnitudes[index] ?? 0;
    if (squaredMagnitude < threshold) continue;
    const stride = getCrossingStride(horizontal[index] ?? 0, vertical[index] ?? 0, width);
    if (
      squaredMagnitude > (squaredMagnitudes[index - stride] ?? 0) &&
      squaredMagnitude >= (squaredMagnitudes[index + stride] ?? 0)
    ) {
      mask[index] = 1;
    }
  }
  return { width, height, gradients, mask };
}

/** Returns the subpixel position of the edge pixel at `index`, by parabolic interpolation. */
export function getEdgePosition({ width, gradients }: EdgeMap, index: number): Point {
  const { horizontal, vertical, squaredMagnitudes } = gradients;
  const stride = getCrossingStride(horizontal[index] ?? 0, vertical[index] ?? 0, width);
  const before = squaredMagnitudes[index - stride] ?? 0;
  const after = squaredMagnitudes[index + stride] ?? 0;
  const shift = (after - before) / (2 * (2 * (squaredMagnitudes[index] ?? 0) - before - after));
  const x = (index % width) + 0.5;
  const y = Math.floor(index / width) + 0.5;
  return stride === 1 ? { x: x + shift, y } : { x, y: y + shift };
}
