import type { EdgeMap } from './findEdges';

const MIN_SQUARED_COSINE = Math.cos(Math.PI / 8) ** 2;
const MIN_PIXEL_COUNT = 8;

/** A connected run of edge pixels with a common gradient direction. */
export interface Segment {
  indices: number[];
  /** The magnitude of the summed gradient: length times contrast. */
  weight: number;
}

/**
 * Groups edge pixels by region growing: a neighbour joins a segment if its gradient is within 22.5°
 * of the segment's mean gradient.
 */
export function findSegments({ width, mask, gradients }: EdgeMap): Segment[] {
  const { horizontal, vertical, squaredMagnitudes } = gradients;
  const neighborOffsets = [-width - 1, -width, -width + 1, -1, 1, width - 1, width, width + 1];
  const neighborCount = neighborOffsets.length;
  const unassigned = mask.slice();
  const segments: Segment[] = [];

  for (let seed = unassigned.indexOf(1); seed >= 0; seed = unassigned.indexOf(1, seed)) {
    const indices = [seed];
    let sumX = horizontal[seed] ?? 0;
    let sumY = vertical[seed] ?? 0;
    unassigned[seed] = 0;
    for (let cursor = 0; cursor < indices.length; cursor++) {
      const index = indices[cursor] ?? 0;
      for (let offsetIndex = 0; offsetIndex < neighborCount; offsetIndex++) {
        const neighbor = index + (neighborOffsets[offsetIndex] ?? 0);
        if (!unassigned[neighbor]) continue;
        const x = horizontal[neighbor] ?? 0;
        const y = vertical[neighbor] ?? 0;
        const dotProduct = x * sumX + y * sumY;
        const squaredNorms = (squaredMagnitudes[neighbor] ?? 0) * (sumX * sumX + sumY * sumY);
        if (dotProduct < 0 || dotProduct * dotProduct < MIN_SQUARED_COSINE * squaredNorms) continue;
        unassigned[neighbor] = 0;
        indices.push(neighbor);
        sumX += x;
        sumY += y;
      }
    }
    if (indices.length >= MIN_PIXEL_COUNT) {
      segments.push({ indices, weight: Math.hypot(sumX, sumY) });
    }
  }
  return segments;
}
