import { StorageFullError } from '@/domain/errors';

import type { SqliteConnection } from './SqliteConnection';

/**
 * Replaces expo-sqlite's transaction helpers. They always issue ROLLBACK, which fails and hides the
 * original error when SQLite has already rolled back on a full disk.
 */
export async function runTransaction<Result>(
  connection: SqliteConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    await connection.execAsync('BEGIN');
    const result = await operation();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    if (await connection.isInTransactionAsync()) await connection.execAsync('ROLLBACK');
    // The message is matched because Android does not report SQLite's numeric code as text.
    const isDiskFull = String(error).includes('database or disk is full');
    throw isDiskFull ? new StorageFullError({ cause: error }) : error;
  }
}
