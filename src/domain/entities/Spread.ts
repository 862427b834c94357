export const MAX_SPREAD_NAME_LENGTH = 40;
export const MAX_SPREAD_PURPOSE_LENGTH = 280;
export const MAX_POSITION_LABEL_LENGTH = 24;
export const MAX_POSITION_PROMPT_LENGTH = 160;

export const LAYOUT_TYPES = ['line', 'grid', 'free'] as const;
export type LayoutType = (typeof LAYOUT_TYPES)[number];

export const TECHNIQUE_IDS = [
  'pairs',
  'knighting',
  'mirroring',
  'diagonals',
  'houses',
  'significator',
  'rowAndColumn',
  'nearAndFar',
  'corners',
  'houseChain',
  'counting',
] as const;
export type TechniqueId = (typeof TECHNIQUE_IDS)[number];

/** A cell of the 12 × 9 canvas, counted from 0 at the top left. */
export interface Cell {
  x: number;
  y: number;
}

export interface SpreadPosition extends Cell {
  label: string;
  prompt: string;
}

/** The part of a spread that a reading copies, so that later edits leave the reading unchanged. */
export interface SpreadSnapshot {
  name: string;
  layoutType: LayoutType;
  allowedTechniques: TechniqueId[];
  positions: SpreadPosition[];
}

interface SpreadDefinition extends SpreadSnapshot {
  id: string;
  purpose: string;
  rows: number | null;
  cols: number | null;
}

export interface BuiltInSpread extends SpreadDefinition {
  builtIn: true;
  tagline: string;
}

export interface CustomSpread extends SpreadDefinition {
  builtIn: false;
  createdAt: number;
  updatedAt: number;
}

export type Spread = BuiltInSpread | CustomSpread;
