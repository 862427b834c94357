import { getItemAt } from '@/domain/getItemAt';

import {
  createPairEntry,
  type EntryGroup,
  type HouseEntry,
  type OriginInput,
  type TechniqueInput,
  type TechniqueResult,
} from './TechniqueResult';

export const COUNTING_INTERVALS = ['7', '9', '13'] as const;

/** Lists every card with its house, and highlights the cards that lie in their own. */
export function readHouses({ placements }: TechniqueInput): TechniqueResult {
  const indexes = [...placements.keys()];
  const ownHouseIndexes = indexes.filter((index) => placements[index] === index + 1);
  const otherIndexes = indexes.filter((index) => placements[index] !== index + 1);
  return {
    originIndex: null,
    highlightedIndexes: ownHouseIndexes,
    entries: [
      ...ownHouseIndexes.map((index) => createHouseEntry(index, 'ownHouse')),
      ...otherIndexes.map((index) => createHouseEntry(index, 'otherHouses')),
    ],
  };
}

/** Moves from a card to the card that owns its house, until the chain returns to its start. */
export function readHouseChain({ placements, originIndex }: OriginInput): TechniqueResult {
  const chain = followCycle(originIndex, (index) => placements.indexOf(index + 1));
  return {
    originIndex,
    highlightedIndexes: chain.slice(1),
    entries: chain.map((index) => createHouseEntry(index)),
  };
}

/** Counts around the tableau. The starting card counts as one, so every 7th card is 6 further on. */
export function readCounting({ placements, originIndex, option }: OriginInput): TechniqueResult {
  const stride = Number(option ?? COUNTING_INTERVALS[0]) - 1;
  const chain = followCycle(originIndex, (index) => (index + stride) % placements.length);
  const highlightedIndexes = chain.slice(1);
  return {
    originIndex,
    highlightedIndexes,
    entries: highlightedIndexes.map((index, step) =>
      createPairEntry(getItemAt(chain, step), index),
    ),
  };
}

function createHouseEntry(subjectIndex: number, group?: EntryGroup): HouseEntry {
  return { kind: 'house', subjectIndex, group };
}

/** `getNextIndex` must be a permutation of the positions, which guarantees that the cycle closes. */
function followCycle(startIndex: number, getNextIndex: (index: number) => number): number[] {
  const cycle = [startIndex];
  for (let index = getNextIndex(startIndex); index !== startIndex; index = getNextIndex(index)) {
    cycle.push(index);
  }
  return cycle;
}
