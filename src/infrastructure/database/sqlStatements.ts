import { getItemAt } from '@/domain/getItemAt';

import type { SqliteConnection, SqlValue } from './SqliteConnection';

/**
 * Inserts `row`, or updates the row with the same primary key. Unlike INSERT OR REPLACE, this
 * never deletes the old row, so it triggers no foreign key action.
 */
export async function upsertRow<Row extends Record<keyof Row, SqlValue>>(
  connection: SqliteConnection,
  tableName: string,
  row: Row,
): Promise<void> {
  const columnNames = Object.keys(row);
  await connection.runAsync(
    `INSERT INTO ${tableName} (${columnNames.join(', ')})
     VALUES (${columnNames.map(() => '?').join(', ')})
     ON CONFLICT DO UPDATE SET ${columnNames.map((name) => `${name} = excluded.${name}`).join(', ')}`,
    Object.values<SqlValue>(row),
  );
}

/** Runs a statement that returns one row with one numeric column. */
export async function selectNumber(
  connection: SqliteConnection,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<number> {
  const rows = await connection.getAllAsync<Record<string, number>>(sql, parameters);
  return getItemAt(Object.values(getItemAt(rows, 0)), 0);
}
