import { DEFAULT_SETTINGS } from '@/domain/entities/AppSettings';
import type { Repositories } from '@/domain/repositories/Database';

import { createFakeReadingRepository } from './createFakeReadingRepository';
import type { Tables } from './tables';

export function createFakeRepositories(tables: Tables): Repositories {
  const isReferencedBy = (field: 'deckId' | 'spreadId') => (id: string) =>
    [...tables.readings.values()].some((reading) => reading[field] === id);

  return {
    settings: createSettingsRepository(tables.settings),
    readings: createFakeReadingRepository(tables),
    decks: createDeletableRepository(tables.decks, isReferencedBy('deckId')),
    spreads: createDeletableRepository(tables.spreads, isReferencedBy('spreadId')),
    savedPairs: createDeletableRepository(tables.savedPairs, () => false),
    cardNotes: createRecordRepository(tables.cardNotes, 'cardNumber'),
    lessonCompletions: createRecordRepository(tables.lessonCompletions, 'lessonId'),
    practiceRecords: createRecordRepository(tables.practiceRecords, 'cardNumber'),
  };
}

function createSettingsRepository(rows: Tables['settings']) {
  const selectField = (field: 'value' | 'updatedAt') =>
    Object.fromEntries([...rows].map(([key, row]) => [key, row[field]]));
  return {
    get: async () => ({ ...DEFAULT_SETTINGS, ...selectField('value') }),
    getUpdateTimes: async () => selectField('updatedAt'),
    async update(changes, updatedAt) {
      for (const [key, value] of Object.entries(changes)) rows.set(key, { value, updatedAt });
    },
  };
}

function createRecordRepository(rows, keyField: string) {
  return {
    list: async () => [...rows.values()],
    save: async (record) => void rows.set(record[keyField], record),
  };
}

function createDeletableRepository(rows, isReferenced: (id: string) => boolean) {
  return {
    ...createRecordRepository(rows, 'id'),
    list: async () => [...rows.values()].sort((left, right) => left.createdAt - right.createdAt),
    async delete(id: string) {
      if (rows.has(id) && isReferenced(id)) throw new Error('FOREIGN KEY constraint failed');
      rows.delete(id);
    },
  };
}
