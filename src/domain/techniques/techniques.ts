import { CARD_COUNT } from '@/domain/entities/Card';
import { TECHNIQUE_IDS, type LayoutType, type TechniqueId } from '@/domain/entities/Spread';

import { MIRROR_AXES } from './gridGeometry';
import {
  readCorners,
  readDiagonals,
  readKnights,
  readMirror,
  readNearAndFar,
  readRowAndColumn,
} from './gridTechniques';
import { readPairs, readSignificator } from './pairTechniques';
import { COUNTING_INTERVALS, readCounting, readHouseChain, readHouses } from './tableauTechniques';
import {
  EMPTY_RESULT,
  type OriginInput,
  type TechniqueInput,
  type TechniqueResult,
} from './TechniqueResult';

type Technique = {
  /** The layouts that support it. A tableau is any layout of 36 positions. */
  layouts: 'all' | 'grid' | 'tableau';
  /** Variants that the reader can switch between; the first is the default. */
  options?: readonly string[];
  showsHouses?: boolean;
} & (
  | { origin: 'required'; read: (input: OriginInput) => TechniqueResult }
  | {
      origin: 'optional' | 'none' | 'significator';
      read: (input: TechniqueInput) => TechniqueResult;
    }
);

export const TECHNIQUES: Record<TechniqueId, Technique> = {
  pairs: { layouts: 'all', origin: 'optional', read: readPairs },
  knighting: { layouts: 'grid', origin: 'required', read: readKnights },
  mirroring: { layouts: 'grid', origin: 'required', read: readMirror, options: MIRROR_AXES },
  diagonals: { layouts: 'grid', origin: 'required', read: readDiagonals },
  houses: { layouts: 'tableau', origin: 'none', read: readHouses, showsHouses: true },
  significator: { layouts: 'all', origin: 'significator', read: readSignificator },
  rowAndColumn: { layouts: 'grid', origin: 'required', read: readRowAndColumn },
  nearAndFar: { layouts: 'grid', origin: 'required', read: readNearAndFar },
  corners: { layouts: 'grid', origin: 'none', read: readCorners },
  houseChain: { layouts: 'tableau', origin: 'required', read: readHouseChain },
  counting: {
    layouts: 'tableau',
    origin: 'required',
    read: readCounting,
    options: COUNTING_INTERVALS,
  },
};

export function listSupportedTechniques(layoutType: LayoutType, cardCount: number): TechniqueId[] {
  const isSupported = { all: true, grid: layoutType === 'grid', tableau: cardCount === CARD_COUNT };
  return TECHNIQUE_IDS.filter((techniqueId) => isSupported[TECHNIQUES[techniqueId].layouts]);
}

/** Returns an empty result while a technique that needs a card has none. */
export function applyTechnique(techniqueId: TechniqueId, input: TechniqueInput): TechniqueResult {
  const technique = TECHNIQUES[techniqueId];
  if (technique.origin !== 'required') return technique.read(input);

  const { originIndex } = input;
  return originIndex === null ? EMPTY_RESULT : technique.read({ ...input, originIndex });
}
