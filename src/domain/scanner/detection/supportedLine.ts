import type { Size } from '../types';
import type { EdgeMap } from './findEdges';
import type { Line } from './line';
import { NO_EDGE, traceLine } from './traceLine';

/** Shorter runs of parallel edge pixels occur by chance in any texture. */
const MIN_RUN_LENGTH = 4;

/** A line across the whole image. A position on it is supported if an edge runs along it there. */
export interface SupportedLine extends Line {
  /** The positions at which the line enters and leaves the image. */
  start: number;
  end: number;
  /** Element n is the supported length between `start` and `start + n`. */
  cumulativeSupport: number[];
  /** Element n is the sum of the gradient magnitudes over that supported length. */
  cumulativeContrast: number[];
}

function clipLine({ origin, direction }: Line, { width, height }: Size) {
  const xLimits = [-origin.x / direction.x, (width - origin.x) / direction.x];
  const yLimits = [-origin.y / direction.y, (height - origin.y) / direction.y];
  return {
    start: Math.ceil(Math.max(Math.min(...xLimits), Math.min(...yLimits))),
    end: Math.floor(Math.min(Math.max(...xLimits), Math.max(...yLimits))),
  };
}

export function measureSupport(edges: EdgeMap, line: Line): SupportedLine {
  const { squaredMagnitudes } = edges.gradients;
  const { start, end } = clipLine(line, edges);
  const cumulativeSupport = [0];
  const cumulativeContrast = [0];
  let support = 0;
  let contrast = 0;
  let runLength = 0;
  for (const index of traceLine(edges, line, start, end)) {
    runLength = index === NO_EDGE ? 0 : runLength + 1;
    if (runLength >= MIN_RUN_LENGTH) {
      const addedLength = runLength === MIN_RUN_LENGTH ? MIN_RUN_LENGTH : 1;
      support += addedLength;
      contrast += addedLength * Math.sqrt(squaredMagnitudes[index] ?? 0);
    }
    cumulativeSupport.push(support);
    cumulativeContrast.push(contrast);
  }
  return { ...line, start, end, cumulativeSupport, cumulativeContrast };
}

/**
 * Returns the mean per pixel of `sums`, one of the cumulative arrays of `line`, over the visible
 * part of the interval from `from` up to `to`.
 */
export function getIntervalMean(
  line: SupportedLine,
  sums: number[],
  from: number,
  to: number,
): number {
  const { start, end } = line;
  const first = from > start ? Math.round(from - start) : 0;
  const last = to < end ? Math.round(to - start) : end - start;
  return last > first ? ((sums[last] ?? 0) - (sums[first] ?? 0)) / (last - first) : 0;
}
