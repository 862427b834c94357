import type { Cell } from '@/domain/entities/Spread';

import { findIndexesAtDistance, findIndexesByOffset } from './gridGeometry';
import {
  createOriginResult,
  createPairEntry,
  EMPTY_RESULT,
  type PairEntry,
  type TechniqueInput,
  type TechniqueResult,
} from './TechniqueResult';

/** Lists every pair, or only the pairs of the chosen card. */
export function readPairs(input: TechniqueInput): TechniqueResult {
  const { originIndex } = input;
  const pairs = listPairs(input);
  if (originIndex === null) return { ...EMPTY_RESULT, entries: pairs };

  const entries = pairs.filter(
    (pair) => pair.subjectIndex === originIndex || pair.modifierIndex === originIndex,
  );
  const highlightedIndexes = entries.map((pair) =>
    pair.subjectIndex === originIndex ? pair.modifierIndex : pair.subjectIndex,
  );
  return { originIndex, highlightedIndexes, entries };
}

/** Finds the significator and pairs it with the cards around it. */
export function readSignificator(input: TechniqueInput): TechniqueResult {
  const originIndex = input.placements.findIndex((card) => card === input.significator);
  if (originIndex === -1) return EMPTY_RESULT;
  if (input.layoutType !== 'grid') return readPairs({ ...input, originIndex });
  return createOriginResult(originIndex, findIndexesAtDistance(input.cells, originIndex, 1));
}

function listPairs({ layoutType, cells }: TechniqueInput): PairEntry[] {
  if (layoutType === 'grid') return listGridPairs(cells);

  const consecutivePairs = cells.slice(1).map((_, index) => createPairEntry(index, index + 1));
  if (layoutType === 'free') return consecutivePairs;

  // The two middle cards of an even line are already a consecutive pair.
  const outerPairs = Array.from({ length: Math.floor((cells.length - 1) / 2) }, (_, index) =>
    createPairEntry(index, cells.length - 1 - index, 'outerPairs'),
  );
  return [...consecutivePairs, ...outerPairs];
}

function listGridPairs(cells: Cell[]): PairEntry[] {
  const listNeighbours = (group: 'rows' | 'columns', columnOffset: number, rowOffset: number) =>
    cells.flatMap((_, index) =>
      findIndexesByOffset(cells, index, (dx, dy) => dx === columnOffset && dy === rowOffset).map(
        (neighbourIndex) => createPairEntry(index, neighbourIndex, group),
      ),
    );
  return [...listNeighbours('rows', 1, 0), ...listNeighbours('columns', 0, 1)];
}
