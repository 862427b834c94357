import type { EdgeMap } from './findEdges';
import type { Line } from './line';

const MIN_SQUARED_COSINE = Math.cos(Math.PI / 9) ** 2;

export const NO_EDGE = -1;

/**
 * Walks `line` in steps of one pixel from `start` to `end`. Returns, for each step, the index of
 * the nearest edge pixel that is parallel to `line` and at most one pixel away, or `NO_EDGE`.
 */
export function traceLine(edges: EdgeMap, line: Line, start: number, end: number): number[] {
  const { width, mask } = edges;
  const { horizontal, vertical, squaredMagnitudes } = edges.gradients;
  const { x: originX, y: originY } = line.origin;
  const { x: directionX, y: directionY } = line.direction;
  const stride = Math.abs(directionX) > Math.abs(directionY) ? width : 1;

  function isParallelEdge(index: number): boolean {
    const across = (horizontal[index] ?? 0) * directionY - (vertical[index] ?? 0) * directionX;
    return across * across > MIN_SQUARED_COSINE * (squaredMagnitudes[index] ?? 0);
  }

  const indices: number[] = [];
  for (let position = start; position < end; position++) {
    const index =
      Math.floor(originY + position * directionY) * width +
      Math.floor(originX + position * directionX);
    if (mask[index] && isParallelEdge(index)) indices.push(index);
    else if (mask[index - stride] && isParallelEdge(index - stride)) indices.push(index - stride);
    else if (mask[index + stride] && isParallelEdge(index + stride)) indices.push(index + stride);
    else indices.push(NO_EDGE);
  }
  return indices;
}
