import type { Reading, ReadingMode } from '@/domain/entities/Reading';
import type { Spread } from '@/domain/entities/Spread';
import { shuffleDeck, type ShuffleParameters } from '@/domain/shuffle/shuffleDeck';

export interface ReadingSetup {
  id: string;
  deckId: string;
  spread: Spread;
  question: string;
  clientName: string;
  mode: ReadingMode;
  significator: number | null;
}

/** Creates a draft. It is dealt when `shuffle` is given, and has no cards otherwise. */
export function createReading(
  { spread, ...setup }: ReadingSetup,
  shuffle: ShuffleParameters | null,
  createdAt: number,
): Reading {
  const { name, layoutType, allowedTechniques, positions } = spread;
  return {
    ...setup,
    spreadId: spread.id,
    spread: { name, layoutType, allowedTechniques, positions },
    shuffle,
    placements: shuffle ? shuffleDeck(shuffle).slice(0, positions.length) : [],
    notes: '',
    privateNotes: '',
    status: 'draft',
    createdAt,
    updatedAt: createdAt,
  };
}
