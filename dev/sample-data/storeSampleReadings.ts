import { subDays } from 'date-fns/subDays';

import { BUILT_IN_SPREADS, DEFAULT_SPREAD } from '@/content/spreads';
import { createReading } from '@/domain/readings/createReading';
import type { Database } from '@/domain/repositories/Database';

import { SAMPLE_READINGS } from './sampleReadings';

/** The ids are fixed, so a second call replaces the samples instead of adding copies. */
export function storeSampleReadings(database: Database, now: Date): Promise<void> {
  return database.runInTransaction(async ({ readings }) => {
    for (const [index, sample] of SAMPLE_READINGS.entries()) {
      const { ageInDays, spreadId, deckId, question, clientName = '', ...notes } = sample;
      const spread = BUILT_IN_SPREADS.find(({ id }) => id === spreadId) ?? DEFAULT_SPREAD;
      const reading = createReading(
        {
          id: `sample-${index}`,
          deckId,
          spread,
          question,
          clientName,
          mode: 'shuffle',
          significator: null,
        },
        { seed: index, passes: 7, cut: true },
        subDays(now, ageInDays).getTime(),
      );
      await readings.save({ ...reading, ...notes, status: 'saved' });
    }
  });
}
