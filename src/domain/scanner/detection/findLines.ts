import type { Point } from '../types';
import { type EdgeMap, getEdgePosition } from './findEdges';
import type { Segment } from './findSegments';
import { fitLine, getDistanceToLine, type Line } from './line';
import { measureSupport, type SupportedLine } from './supportedLine';

// These two limits bound the running time on cluttered backgrounds.
const MAX_SEGMENT_COUNT = 160;
const MAX_LINE_COUNT = 64;

const MAX_COLLINEAR_DISTANCE = 1.5;

interface CollinearGroup {
  line: Line;
  points: Point[];
  weight: number;
}

function selectHeaviest<Item extends { weight: number }>(items: Item[], count: number): Item[] {
  return [...items].sort((first, second) => second.weight - first.weight).slice(0, count);
}

function containsPoints(line: Line, points: Point[]): boolean {
  return points.every((point) => getDistanceToLine(line, point) < MAX_COLLINEAR_DISTANCE);
}

/** Merges collinear segments, such as the parts of a side that a shadow divides, into lines. */
export function findLines(edges: EdgeMap, segments: Segment[]): SupportedLine[] {
  const groups: CollinearGroup[] = [];
  for (const { indices, weight } of selectHeaviest(segments, MAX_SEGMENT_COUNT)) {
    const points = indices.map((index) => getEdgePosition(edges, index));
    const group = groups.find(({ line }) => containsPoints(line, points));
    if (group) {
      group.points.push(...points);
      group.line = fitLine(group.points);
      group.weight += weight;
    } else {
      groups.push({ line: fitLine(points), points, weight });
    }
  }
  return selectHeaviest(groups, MAX_LINE_COUNT).map(({ line }) => measureSupport(edges, line));
}
