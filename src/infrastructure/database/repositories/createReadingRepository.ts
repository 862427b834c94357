import type { ReadingDependency, ReadingRepository } from '@/domain/repositories/ReadingRepository';

import type { SqliteConnection } from '../SqliteConnection';
import { selectNumber, upsertRow } from '../sqlStatements';
import { toReading, toReadingRow, type ReadingRow } from './readingRow';
import { selectReadingSummaries } from './selectReadingSummaries';

export function createReadingRepository(connection: SqliteConnection): ReadingRepository {
  return {
    async findById(id) {
      const [row] = await connection.getAllAsync<ReadingRow>(
        'SELECT * FROM readings WHERE id = ?',
        [id],
      );
      return row ? toReading(row) : null;
    },

    async listDrafts() {
      const rows = await connection.getAllAsync<ReadingRow>(
        `SELECT * FROM readings WHERE status = 'draft' ORDER BY updated_at DESC`,
        [],
      );
      return rows.map(toReading);
    },

    countSaved: () =>
      selectNumber(connection, `SELECT count(*) FROM readings WHERE status = 'saved'`),

    listSummaries: (request) => selectReadingSummaries(connection, request),

    async listClientNames() {
      // With max(), SQLite takes client_name from the row that holds the maximum.
      const rows = await connection.getAllAsync<Pick<ReadingRow, 'client_name'>>(
        `SELECT client_name, max(created_at) AS latest_created_at FROM readings
         WHERE status = 'saved' AND client_key > ''
         GROUP BY client_key ORDER BY latest_created_at DESC`,
        [],
      );
      return rows.map((row) => row.client_name.trim());
    },

    save: (reading) => upsertRow(connection, 'readings', toReadingRow(reading)),

    async delete(id) {
      await connection.runAsync('DELETE FROM readings WHERE id = ?', [id]);
    },

    countDependents(dependency) {
      const { columnName, id } = getForeignKey(dependency);
      return selectNumber(connection, `SELECT count(*) FROM readings WHERE ${columnName} = ?`, [
        id,
      ]);
    },

    async deleteDependents(dependency) {
      const { columnName, id } = getForeignKey(dependency);
      await connection.runAsync(`DELETE FROM readings WHERE ${columnName} = ?`, [id]);
    },

    async moveToDeck(sourceDeckId, targetDeckId, updatedAt) {
      await connection.runAsync(
        'UPDATE readings SET deck_id = ?, updated_at = ? WHERE deck_id = ?',
        [targetDeckId, updatedAt, sourceDeckId],
      );
    },

    countAll: () => selectNumber(connection, 'SELECT count(*) FROM readings'),

    async listAfterId(afterId, limit) {
      const rows = await connection.getAllAsync<ReadingRow>(
        'SELECT * FROM readings WHERE id > ? ORDER BY id LIMIT ?',
        [afterId, limit],
      );
      return rows.map(toReading);
    },

    async getUpdateTimes(ids) {
      const rows = await connection.getAllAsync<Pick<ReadingRow, 'id' | 'updated_at'>>(
        'SELECT id, updated_at FROM readings WHERE id IN (SELECT value FROM json_each(?))',
        [JSON.stringify(ids)],
      );
      return new Map(rows.map((row) => [row.id, row.updated_at]));
    },
  };
}

function getForeignKey(dependency: ReadingDependency) {
  return 'deckId' in dependency
    ? { columnName: 'deck_id', id: dependency.deckId }
    : { columnName: 'spread_id', id: dependency.spreadId };
}
