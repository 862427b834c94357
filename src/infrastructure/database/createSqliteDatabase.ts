import type { Database, Repositories } from '@/domain/repositories/Database';

import { createDeckRepository } from './repositories/createDeckRepository';
import { createReadingRepository } from './repositories/createReadingRepository';
import { createSettingsRepository } from './repositories/createSettingsRepository';
import { createSpreadRepository } from './repositories/createSpreadRepository';
import {
  createCardNoteRepository,
  createLessonCompletionRepository,
  createPracticeRecordRepository,
  createSavedPairRepository,
} from './repositories/studyRepositories';
import { runTransaction } from './runTransaction';
import { prepareDatabase, resetDatabase } from './schema';
import type { SqliteConnection } from './SqliteConnection';

/** Opens the connection on first use. If opening fails, the next operation tries again. */
export function createSqliteDatabase(openConnection: () => Promise<SqliteConnection>): Database {
  let preparedConnection: SqliteConnection | undefined;
  let lastOperation: Promise<unknown> = Promise.resolve();

  async function getConnection() {
    if (!preparedConnection) {
      const connection = await openConnection();
      await prepareDatabase(connection);
      preparedConnection = connection;
    }
    return preparedConnection;
  }

  // There is one connection, so a statement that ran concurrently would join an open transaction.
  function enqueueOperation<Result>(operation: (connection: SqliteConnection) => Promise<Result>) {
    const result = lastOperation.then(getConnection).then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  }

  return {
    runQuery: (operation) =>
      enqueueOperation((connection) => operation(createRepositories(connection))),
    runInTransaction: (operation) =>
      enqueueOperation((connection) =>
        runTransaction(connection, () => operation(createRepositories(connection))),
      ),
    reset: () => enqueueOperation(resetDatabase),
  };
}

function createRepositories(connection: SqliteConnection): Repositories {
  return {
    settings: createSettingsRepository(connection),
    readings: createReadingRepository(connection),
    decks: createDeckRepository(connection),
    spreads: createSpreadRepository(connection),
    savedPairs: createSavedPairRepository(connection),
    cardNotes: createCardNoteRepository(connection),
    lessonCompletions: createLessonCompletionRepository(connection),
    practiceRecords: createPracticeRecordRepository(connection),
  };
}
