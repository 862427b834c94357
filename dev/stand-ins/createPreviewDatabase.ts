import { Asset } from 'expo-asset';
import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmAssetId from 'sql.js/dist/sql-wasm-browser.wasm';

import type { Database } from '@/domain/repositories/Database';
import { createSqliteDatabase } from '@/infrastructure/database/createSqliteDatabase';
import type { SqliteConnection } from '@/infrastructure/database/SqliteConnection';

import { isFaultEnabled } from '../faults';
import { createSqlJsConnection } from './createSqlJsConnection';

const STORAGE_KEY = 'database';

export function createPreviewDatabase(): Database {
  const database = createSqliteDatabase(openConnection);
  return {
    ...database,
    async runQuery(operation) {
      if (isFaultEnabled('readsFail')) throw new Error('disk I/O error');
      if (isFaultEnabled('readsHang')) await new Promise(() => undefined);
      return database.runQuery(operation);
    },
  };
}

/** Opens an in-memory database, and copies it to IndexedDB on every commit. */
async function openConnection(): Promise<SqliteConnection> {
  if (isFaultEnabled('databaseUnavailable')) throw new Error('unable to open database file');

  const [sqlJs, storedBytes] = await Promise.all([
    initSqlJs({ locateFile: () => Asset.fromModule(wasmAssetId).uri }),
    get<Uint8Array>(STORAGE_KEY),
  ]);
  const sqlite = new sqlJs.Database(storedBytes);
  const connection = createSqlJsConnection(sqlite);

  async function commit() {
    if (isFaultEnabled('storageFull')) throw new Error('database or disk is full');
    sqlite.run('COMMIT');
    const bytes = sqlite.export();
    // export() reopens the database, which resets its pragmas.
    sqlite.run('PRAGMA foreign_keys = ON');
    await set(STORAGE_KEY, bytes);
  }

  return {
    ...connection,
    execAsync: (sql) => (sql === 'COMMIT' ? commit() : connection.execAsync(sql)),
  };
}
