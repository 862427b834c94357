import type { Reading } from '@/domain/entities/Reading';
import type { Spread } from '@/domain/entities/Spread';
import { createReading } from '@/domain/readings/createReading';

import { parseDateKey, toDateKey } from './dateKey';
import { DAILY_SHUFFLE_OPTIONS, drawDailyCards } from './drawDailyCards';

const ID_PREFIX = 'daily-';

/** A day has one reading id, so reopening its draw finds the notes that were written on it. */
export function getDailyReadingId(dateKey: string): string {
  return ID_PREFIX + dateKey;
}

export function parseDailyReadingId(readingId: string): Date | null {
  return readingId.startsWith(ID_PREFIX) ? parseDateKey(readingId.slice(ID_PREFIX.length)) : null;
}

interface DailyReadingOptions {
  date: Date;
  now: Date;
  deckId: string;
  spread: Spread;
}

export function createDailyReading({ date, now, deckId, spread }: DailyReadingOptions): Reading {
  const dateKey = toDateKey(date);
  const createdAt = dateKey === toDateKey(now) ? now : date;
  return createReading(
    {
      id: getDailyReadingId(dateKey),
      deckId,
      spread,
      question: '',
      clientName: '',
      mode: 'shuffle',
      significator: null,
    },
    { seed: drawDailyCards(dateKey).seed, ...DAILY_SHUFFLE_OPTIONS },
    createdAt.getTime(),
  );
}
