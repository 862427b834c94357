import { createGridCells, createLineCells } from '@/domain/layout/createCells';
import type { TechniqueResult } from '@/domain/techniques/TechniqueResult';

/** Card N lies at position N. `originPosition` counts from 1. */
export function createGridInput(cardCount: number, columnCount: number, originPosition?: number) {
  return {
    layoutType: 'grid',
    cells: createGridCells(cardCount, columnCount),
    placements: Array.from({ length: cardCount }, (_, index) => index + 1),
    significator: null,
    originIndex: originPosition ? originPosition - 1 : null,
  };
}

export function createLineInput(cardCount: number) {
  return {
    ...createGridInput(cardCount, 1),
    layoutType: 'line',
    cells: createLineCells(cardCount),
  };
}

export function getHighlightedPositions(result: TechniqueResult) {
  return result.highlightedIndexes.map((index) => index + 1);
}

/** Returns the entries as "1+2", by position. */
export function formatPairs(result: TechniqueResult, group?: string) {
  return result.entries
    .filter((entry) => !group || entry.group === group)
    .map((entry) => `${entry.subjectIndex + 1}+${entry.modifierIndex + 1}`);
}
