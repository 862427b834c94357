import type { DatabaseOperation } from '@/domain/repositories/Database';

import { createFakeRepositories } from './createFakeRepositories';
import { copyTables, createTables } from './tables';

export function createFakeDatabase() {
  let tables = createTables();
  let lastOperation: Promise<unknown> = Promise.resolve();

  function enqueueOperation<Result>(operation: () => Promise<Result>) {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  }

  const database = {
    /** While set, every query rejects with it. */
    readError: null as Error | null,
    /** While set, every transaction is rolled back and rejects with it. */
    writeError: null as Error | null,

    runQuery: <Result>(operation: DatabaseOperation<Result>) =>
      enqueueOperation(async () => {
        if (database.readError) throw database.readError;
        return operation(createFakeRepositories(tables));
      }),

    runInTransaction: <Result>(operation: DatabaseOperation<Result>) =>
      enqueueOperation(async () => {
        const changedTables = copyTables(tables);
        const result = await operation(createFakeRepositories(changedTables));
        if (database.writeError) throw database.writeError;
        tables = changedTables;
        return result;
      }),

    reset: () =>
      enqueueOperation(async () => {
        if (database.writeError) throw database.writeError;
        tables = createTables();
      }),
  };
  return database;
}
