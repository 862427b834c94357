import type { Database as SqlJsDatabase } from 'sql.js';

import type { SqliteConnection } from '@/infrastructure/database/SqliteConnection';

/** Runs the phone's SQL on sql.js, which is SQLite compiled to WebAssembly. */
export function createSqlJsConnection(sqlite: SqlJsDatabase): SqliteConnection {
  return {
    async execAsync(sql) {
      sqlite.run(sql);
    },

    runAsync: async (sql, parameters) => sqlite.run(sql, parameters),

    async getAllAsync<Row>(...[sql, parameters]: Parameters<SqliteConnection['getAllAsync']>) {
      const statement = sqlite.prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },

    // sql.js does not expose sqlite3_get_autocommit, but BEGIN fails inside a transaction.
    async isInTransactionAsync() {
      try {
        sqlite.run('BEGIN; ROLLBACK;');
        return false;
      } catch {
        return true;
      }
    },
  };
}
