import type { Cell, LayoutType } from '@/domain/entities/Spread';

export interface TechniqueInput {
  layoutType: LayoutType;
  cells: Cell[];
  placements: number[];
  significator: number | null;
  /** The position that the reader chose, if any. */
  originIndex: number | null;
  /** One of the technique's `options`, for a technique with variants. */
  option?: string;
}

export type OriginInput = TechniqueInput & { originIndex: number };

export type EntryGroup =
  | 'rows'
  | 'columns'
  | 'outerPairs'
  | 'left'
  | 'right'
  | 'above'
  | 'below'
  | 'touching'
  | 'near'
  | 'far'
  | 'ownHouse'
  | 'otherHouses';

/** The cards at two positions, read together. */
export interface PairEntry {
  kind: 'pair';
  subjectIndex: number;
  modifierIndex: number;
  group?: EntryGroup;
}

/** The card at a position, read with the house of that position. */
export interface HouseEntry {
  kind: 'house';
  subjectIndex: number;
  group?: EntryGroup;
}

export type TechniqueEntry = PairEntry | HouseEntry;

export interface TechniqueResult {
  originIndex: number | null;
  /** Highlighted positions in the order of their badges. Never includes `originIndex`. */
  highlightedIndexes: number[];
  entries: TechniqueEntry[];
}

export const EMPTY_RESULT: TechniqueResult = {
  originIndex: null,
  highlightedIndexes: [],
  entries: [],
};

export function createPairEntry(
  subjectIndex: number,
  modifierIndex: number,
  group?: EntryGroup,
): PairEntry {
  return { kind: 'pair', subjectIndex, modifierIndex, group };
}

/** Pairs the card at `originIndex` with each of `targetIndexes`, and highlights the targets. */
export function createOriginResult(originIndex: number, targetIndexes: number[]): TechniqueResult {
  return {
    originIndex,
    highlightedIndexes: targetIndexes,
    entries: targetIndexes.map((index) => createPairEntry(originIndex, index)),
  };
}
