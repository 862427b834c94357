import { BUILT_IN_SPREADS } from '@/content/spreads';
import type { Reading } from '@/domain/entities/Reading';
import { createReading } from '@/domain/readings/createReading';

/**
 * Builds a saved reading of a built-in spread, dealt from seed 12345 with 7 passes and a cut:
 * Book, Birds, Ship, Sun, Moon, Clouds, Garden, Lily, Dog, and so on.
 */
export function buildReading(overrides: Partial<Reading> = {}): Reading {
  const spread =
    BUILT_IN_SPREADS.find(({ id }) => id === overrides.spreadId) ?? BUILT_IN_SPREADS[0];
  const reading = createReading(
    {
      id: 'reading-1',
      deckId: 'heirloom',
      spread,
      question: '',
      clientName: '',
      mode: 'shuffle',
      significator: null,
    },
    { seed: 12345, passes: 7, cut: true },
    new Date(2027, 0, 9, 12).getTime(),
  );
  return { ...reading, status: 'saved', ...overrides };
}
