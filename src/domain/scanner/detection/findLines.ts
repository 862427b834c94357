import type { Size } from '../types';
import { type EdgeMap, getEdgePosition } from './findEdges';
import type { Segment } from './findSegments';
import { fitLine, getDistanceToLine, type Line } from './line';
import { NO_EDGE, traceLine } from './traceLine';

const MAX_LINE_COUNT = 60;
const MAX_SEGMENT_COUNT = 200;
const MAX_COLLINEAR_DISTANCE = 1.5;
const MIN_RUN_LENGTH = 4;

/** A line across the whole image, with a record of where edge pixels lie on it. */
export interface SupportedLine extends Line {
  /** The positions at which the line enters and leaves the image. */
  start: number;
  end: number;
  /** Element n is the number of supported steps between `start` and `start + n`. */
  cumulativeSupport: number[];
}

function clipLine({ origin, direction }: Line, { width, height }: Size) {
  const xLimits = [-origin.x / direction.x, (width - origin.x) / direction.x];
  const yLimits = [-origin.y / direction.y, (height - origin.y) / direction.y];
  return {
    start: Math.ceil(Math.max(Math.min(...xLimits), Math.min(...yLimits))),
    end: Math.floor(Math.min(Math.max(...xLimits), Math.max(...yLimits))),
  };
}

function measureSupport(edges: EdgeMap, line: Line): SupportedLine {
  const { start, end } = clipLine(line, edges);
  const cumulativeSupport = [0];
  let support = 0;
  let runLength = 0;
  for (const index of traceLine(edges, line, start, end)) {
    runLength = index === NO_EDGE ? 0 : runLength + 1;
    if (runLength === MIN_RUN_LENGTH) support += MIN_RUN_LENGTH;
    else if (runLength > MIN_RUN_LENGTH) support += 1;
    cumulativeSupport.push(support);
  }
  return { origin: line.origin, direction: line.direction, start, end, cumulativeSupport };
}

export function findLines(edges: EdgeMap, segments: Segment[]): SupportedLine[] {
  const groups: { line: Line; points: ReturnType<typeof getEdgePosition>[] }[] = [];
  for (const segment of segments.slice(0, MAX_SEGMENT_COUNT)) {
    const points = segment.map((index) => getEdgePosition(edges, index));
    const group = groups.find(({ line }) =>
      points.every((point) => getDistanceToLine(line, point) < MAX_COLLINEAR_DISTANCE),
    );
    if (group) {
      group.points.push(...points);
      group.line = fitLine(group.points);
    } else {
      groups.push({ line: fitLine(points), points });
    }
  }
  return groups
    .sort((first, second) => second.points.length - first.points.length)
    .slice(0, MAX_LINE_COUNT)
    .map(({ line }) => measureSupport(edges, line));
}

/** Returns the supported length of `line` between two positions, given in either order. */
export function getSupport(line: SupportedLine, from: number, to: number): number {
  const { cumulativeSupport, start } = line;
  return Math.abs(
    (cumulativeSupport[Math.round(to - start)] ?? NaN) -
      (cumulativeSupport[Math.round(from - start)] ?? NaN),
  );
}
