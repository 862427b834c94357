import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import { createSqliteDatabase } from '@/infrastructure/database/createSqliteDatabase';

import { createSqlJsConnection } from '../../dev/stand-ins/createSqlJsConnection';

/** Opens an empty SQLite database. The inline build needs no file loader. */
export async function openSqlJsConnection() {
  const sqlJs = await initSqlJs();
  return createSqlJsConnection(new sqlJs.Database());
}

export function createSqlJsDatabase() {
  return createSqliteDatabase(openSqlJsConnection);
}
