import {
  findDiagonalIndexes,
  findIndexesAtDistance,
  findIndexesByOffset,
  findKnightIndexes,
  findMirrorIndex,
  measureFullRows,
  MIRROR_AXES,
} from './gridGeometry';
import {
  createOriginResult,
  createPairEntry,
  EMPTY_RESULT,
  type EntryGroup,
  type OriginInput,
  type TechniqueInput,
  type TechniqueResult,
} from './TechniqueResult';

export function readKnights({ cells, originIndex }: OriginInput): TechniqueResult {
  return createOriginResult(originIndex, findKnightIndexes(cells, originIndex));
}

export function readDiagonals({ cells, originIndex }: OriginInput): TechniqueResult {
  return createOriginResult(originIndex, findDiagonalIndexes(cells, originIndex));
}

export function readMirror({ cells, originIndex, option }: OriginInput): TechniqueResult {
  const axis = MIRROR_AXES.find((candidate) => candidate === option) ?? 'opposite';
  const mirrorIndex = findMirrorIndex(cells, originIndex, axis);
  return createOriginResult(originIndex, mirrorIndex === null ? [] : [mirrorIndex]);
}

export function readRowAndColumn({ cells, originIndex }: OriginInput): TechniqueResult {
  const listEntries = (group: EntryGroup, isMatch: (dx: number, dy: number) => boolean) =>
    findIndexesByOffset(cells, originIndex, isMatch).map((index) =>
      createPairEntry(originIndex, index, group),
    );
  const entries = [
    ...listEntries('left', (dx, dy) => dy === 0 && dx < 0),
    ...listEntries('right', (dx, dy) => dy === 0 && dx > 0),
    ...listEntries('above', (dx, dy) => dx === 0 && dy < 0),
    ...listEntries('below', (dx, dy) => dx === 0 && dy > 0),
  ];
  return { originIndex, entries, highlightedIndexes: entries.map((entry) => entry.modifierIndex) };
}

/** Lists every other card by distance, and highlights those that are touching or near. */
export function readNearAndFar({ cells, originIndex }: OriginInput): TechniqueResult {
  const touchingIndexes = findIndexesAtDistance(cells, originIndex, 1);
  const nearIndexes = findIndexesAtDistance(cells, originIndex, 2);
  const farIndexes = findIndexesAtDistance(cells, originIndex, 3, Infinity);
  return {
    originIndex,
    highlightedIndexes: [...touchingIndexes, ...nearIndexes],
    entries: [
      ...touchingIndexes.map((index) => createPairEntry(originIndex, index, 'touching')),
      ...nearIndexes.map((index) => createPairEntry(originIndex, index, 'near')),
      ...farIndexes.map((index) => createPairEntry(originIndex, index, 'far')),
    ],
  };
}

/** Pairs the corners of the full rows across the board. A single row or column has one pair. */
export function readCorners({ cells }: TechniqueInput): TechniqueResult {
  const { columnCount, cardCount } = measureFullRows(cells);
  if (cardCount === 1) return EMPTY_RESULT;

  const entries = [createPairEntry(0, cardCount - 1)];
  if (columnCount > 1 && cardCount > columnCount) {
    entries.push(createPairEntry(columnCount - 1, cardCount - columnCount));
  }
  const highlightedIndexes = entries.flatMap((pair) => [pair.subjectIndex, pair.modifierIndex]);
  return { originIndex: null, highlightedIndexes, entries };
}
