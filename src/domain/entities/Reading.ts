import type { ShuffleParameters } from '@/domain/shuffle/shuffleDeck';

import type { SpreadSnapshot } from './Spread';

export const READING_MODES = ['shuffle', 'manual', 'guided'] as const;
export type ReadingMode = (typeof READING_MODES)[number];

export const MAX_QUESTION_LENGTH = 280;
export const MAX_CLIENT_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 5000;

export interface Reading {
  id: string;
  deckId: string;
  spreadId: string;
  spread: SpreadSnapshot;
  question: string;
  clientName: string;
  mode: ReadingMode;
  /** The parameters that reproduce the deal; null when the cards were picked by hand. */
  shuffle: ShuffleParameters | null;
  /** Card numbers in position order. Shorter than the spread while cards are being picked. */
  placements: number[];
  significator: number | null;
  notes: string;
  /** Never included in a PDF or image. */
  privateNotes: string;
  status: 'draft' | 'saved';
  createdAt: number;
  updatedAt: number;
}

/** The fields of a reading that a list row shows. */
export interface ReadingSummary extends Pick<
  Reading,
  'id' | 'deckId' | 'question' | 'clientName' | 'placements' | 'createdAt'
> {
  spreadName: string;
}

export function isReadingComplete(reading: Reading): boolean {
  return reading.placements.length === reading.spread.positions.length;
}
