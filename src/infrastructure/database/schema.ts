import { NewerDatabaseError } from '@/domain/errors';

import { MIGRATIONS } from './migrations';
import { runTransaction } from './runTransaction';
import type { SqliteConnection } from './SqliteConnection';
import { selectNumber } from './sqlStatements';

/** Configures the connection and migrates the schema. A newer database is left untouched. */
export async function prepareDatabase(connection: SqliteConnection): Promise<void> {
  const storedVersion = await selectNumber(connection, 'PRAGMA user_version');
  if (storedVersion > MIGRATIONS.length) {
    throw new NewerDatabaseError(storedVersion, MIGRATIONS.length);
  }

  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
  if (storedVersion < MIGRATIONS.length) {
    await runTransaction(connection, () => applyMigrations(connection, storedVersion));
  }
}

/** Drops every table and creates the schema again. */
export async function resetDatabase(connection: SqliteConnection): Promise<void> {
  await runTransaction(connection, async () => {
    // Newest first, so that a table is dropped before the tables that it references.
    const tables = await connection.getAllAsync<{ name: string }>(
      `SELECT name FROM sqlite_schema
       WHERE type = 'table' AND name NOT LIKE 'sqlite%' ORDER BY rowid DESC`,
      [],
    );
    for (const { name } of tables) await connection.execAsync(`DROP TABLE ${name}`);
    await applyMigrations(connection, 0);
  });
  // Dropped rows remain readable in free pages and in the write-ahead log until these run.
  await connection.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);');
}

async function applyMigrations(connection: SqliteConnection, storedVersion: number) {
  for (const script of MIGRATIONS.slice(storedVersion)) await connection.execAsync(script);
  await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
}
