import { BUILT_IN_DECKS } from '@/content/decks';
import { BUILT_IN_SPREADS } from '@/content/spreads';
import type { Reading } from '@/domain/entities/Reading';
import type { ReadingRepository } from '@/domain/repositories/ReadingRepository';

import type { Tables } from './tables';

export function createFakeReadingRepository(tables: Tables): ReadingRepository {
  const listMatching = (fields: Partial<Reading>) =>
    [...tables.readings.values()].filter((reading) =>
      Object.entries(fields).every(([field, value]) => reading[field] === value),
    );

  async function save(reading: Reading) {
    const decks = [...BUILT_IN_DECKS, ...tables.decks.values()];
    const spreads = [...BUILT_IN_SPREADS, ...tables.spreads.values()];
    const hasDeck = decks.some(({ id }) => id === reading.deckId);
    const hasSpread = spreads.some(({ id }) => id === reading.spreadId);
    if (!hasDeck || !hasSpread) throw new Error('FOREIGN KEY constraint failed');
    tables.readings.set(reading.id, reading);
  }

  return {
    save,
    findById: async (id) => tables.readings.get(id) ?? null,
    listDrafts: async () =>
      listMatching({ status: 'draft' }).sort((left, right) => right.updatedAt - left.updatedAt),
    countSaved: async () => listMatching({ status: 'saved' }).length,
    delete: async (id) => void tables.readings.delete(id),
    countDependents: async (dependency) => listMatching(dependency).length,
    async deleteDependents(dependency) {
      for (const { id } of listMatching(dependency)) tables.readings.delete(id);
    },
    async moveToDeck(sourceDeckId, targetDeckId, updatedAt) {
      for (const reading of listMatching({ deckId: sourceDeckId })) {
        await save({ ...reading, deckId: targetDeckId, updatedAt });
      }
    },
    countAll: async () => tables.readings.size,
    listAfterId: async (afterId, limit) =>
      listMatching({})
        .filter(({ id }) => id > afterId)
        .sort((left, right) => (left.id < right.id ? -1 : 1))
        .slice(0, limit),
    getUpdateTimes: async (ids) =>
      new Map(
        listMatching({})
          .filter(({ id }) => ids.includes(id))
          .map(({ id, updatedAt }) => [id, updatedAt]),
      ),
  };
}
