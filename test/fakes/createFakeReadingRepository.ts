import { getCard } from '@/content/cards';
import { BUILT_IN_DECKS } from '@/content/decks';
import { BUILT_IN_SPREADS } from '@/content/spreads';
import type { Reading } from '@/domain/entities/Reading';
import { createSearchText, getClientKey, parseSearchTerms } from '@/domain/readings/readingSearch';
import type {
  ReadingCursor,
  ReadingFilter,
  ReadingRepository,
} from '@/domain/repositories/ReadingRepository';

import type { Tables } from './tables';

export function createFakeReadingRepository(tables: Tables): ReadingRepository {
  const listMatching = (fields: Partial<Reading>) =>
    [...tables.readings.values()].filter((reading) =>
      Object.entries(fields).every(([field, value]) => reading[field] === value),
    );

  const listSaved = () => listMatching({ status: 'saved' }).sort(compareNewestFirst);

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
    listSummaries: async ({ filter, cursor, limit }) =>
      listSaved()
        .filter((reading) => !cursor || compareNewestFirst(cursor, reading) < 0)
        .filter((reading) => matchesFilter(reading, filter))
        .slice(0, limit)
        .map(toSummary),
    async listClientNames() {
      const namesByKey = new Map<string, string>();
      for (const { clientName } of listSaved()) {
        const clientKey = getClientKey(clientName);
        if (clientKey && !namesByKey.has(clientKey)) namesByKey.set(clientKey, clientName.trim());
      }
      return [...namesByKey.values()];
    },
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

function compareNewestFirst(left: ReadingCursor, right: ReadingCursor) {
  return (
    right.createdAt - left.createdAt || Number(left.id < right.id) - Number(left.id > right.id)
  );
}

function matchesFilter(reading: Reading, filter: ReadingFilter) {
  const cardNames = reading.placements.map((cardNumber) => getCard(cardNumber).name);
  const searchText = createSearchText(reading, cardNames);
  return (
    (!filter.spreadId || reading.spreadId === filter.spreadId) &&
    (!filter.deckId || reading.deckId === filter.deckId) &&
    (!filter.clientName || getClientKey(reading.clientName) === getClientKey(filter.clientName)) &&
    parseSearchTerms(filter.searchText ?? '').every((term) => searchText.includes(term))
  );
}

function toSummary({ id, deckId, spread, question, clientName, placements, createdAt }: Reading) {
  return { id, deckId, spreadName: spread.name, question, clientName, placements, createdAt };
}
