import type { EdgeMap } from './findEdges';

const MIN_SQUARED_COSINE = Math.cos(Math.PI / 8) ** 2;
const MIN_SEGMENT_PIXELS = 8;

/** The pixel indices of a connected run of edge pixels with a common gradient direction. */
export type Segment = number[];

/**
 * Groups edge pixels by region growing: a neighbour joins a segment if its gradient is within 22.5°
 * of the segment's mean. Contrast plays no part, so a faint straight edge outranks strong texture.
 * Returns the longest segments first.
 */
export function findSegments({ width, mask, gradients }: EdgeMap): Segment[] {
  const { horizontal, vertical, squaredMagnitudes } = gradients;
  const neighborOffsets = [-width - 1, -width, -width + 1, -1, 1, width - 1, width, width + 1];
  const unassigned = mask.slice();

  function growSegment(seedIndex: number): Segment {
    const segment = [seedIndex];
    let sumX = horizontal[seedIndex] ?? 0;
    let sumY = vertical[seedIndex] ?? 0;
    unassigned[seedIndex] = 0;
    for (let cursor = 0; cursor < segment.length; cursor++) {
      const index = segment[cursor] ?? 0;
      for (let offsetIndex = 0; offsetIndex < 8; offsetIndex++) {
        const neighbor = index + (neighborOffsets[offsetIndex] ?? 0);
        if (!unassigned[neighbor]) continue;
        const x = horizontal[neighbor] ?? 0;
        const y = vertical[neighbor] ?? 0;
        const dotProduct = x * sumX + y * sumY;
        const squaredNorms = (squaredMagnitudes[neighbor] ?? 0) * (sumX * sumX + sumY * sumY);
        if (dotProduct < 0 || dotProduct * dotProduct < MIN_SQUARED_COSINE * squaredNorms) continue;
        unassigned[neighbor] = 0;
        segment.push(neighbor);
        sumX += x;
        sumY += y;
      }
    }
    return segment;
  }

  const segments: Segment[] = [];
  for (let seed = unassigned.indexOf(1); seed >= 0; seed = unassigned.indexOf(1, seed)) {
    const segment = growSegment(seed);
    if (segment.length >= MIN_SEGMENT_PIXELS) segments.push(segment);
  }
  return segments.sort((first, second) => second.length - first.length);
}
