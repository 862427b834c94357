import { useQuery } from '@tanstack/react-query';

import { DEFAULT_SPREAD } from '@/content/spreads';
import { createDailyReading, parseDailyReadingId } from '@/domain/daily-draw/dailyReading';
import type { Reading } from '@/domain/entities/Reading';
import { useServices } from '@/services/useServices';

import { useDefaultDeck } from './decks';
import { getReadingKey } from './readingKey';

export interface LoadedReading {
  reading: Reading;
  /** False only for a daily draw that has not been edited or saved. */
  isStored: boolean;
}

/** Resolves to null for an unknown id. */
export function useReadingQuery(readingId: string) {
  const { database, clock } = useServices();
  const deckId = useDefaultDeck().id;

  async function loadReading(): Promise<LoadedReading | null> {
    const storedReading = await database.runQuery(({ readings }) => readings.findById(readingId));
    if (storedReading) return { reading: storedReading, isStored: true };

    const date = parseDailyReadingId(readingId);
    if (!date) return null;
    const now = clock.getNow();
    return {
      reading: createDailyReading({ date, now, deckId, spread: DEFAULT_SPREAD }),
      isStored: false,
    };
  }

  // The entry is dropped when its screen closes, so a deleted reading cannot reopen from the cache.
  return useQuery({ queryKey: getReadingKey(readingId), queryFn: loadReading, gcTime: 0 });
}
