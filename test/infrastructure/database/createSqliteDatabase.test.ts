import { NewerDatabaseError, StorageFullError } from '@/domain/errors';
import { createSqliteDatabase } from '@/infrastructure/database/createSqliteDatabase';
import { buildReading } from '@test/factories/buildReading';
import { openSqlJsConnection } from '@test/support/createSqlJsDatabase';
import { storeFixtures } from '@test/support/storeFixtures';

const countReadings = (database) => database.runQuery(({ readings }) => readings.countSaved());

async function createFullDatabase() {
  const connection = await openSqlJsConnection();
  const database = createSqliteDatabase(async () => connection);
  await storeFixtures(database, { readings: [buildReading()] });
  // SQLite clamps the limit to the current page count.
  await connection.execAsync('PRAGMA max_page_count = 1');
  return database;
}

const LARGE_FIXTURES = { readings: [buildReading({ id: 'large', notes: 'ж'.repeat(5000) })] };

test('keeps its readings when the same file is opened again', async () => {
  const connection = await openSqlJsConnection();
  await storeFixtures(
    createSqliteDatabase(async () => connection),
    { readings: [buildReading()] },
  );

  expect(await countReadings(createSqliteDatabase(async () => connection))).toBe(1);
});

test('refuses a database from a newer version', async () => {
  const connection = await openSqlJsConnection();
  await connection.execAsync('PRAGMA user_version = 999');

  await expect(countReadings(createSqliteDatabase(async () => connection))).rejects.toThrow(
    NewerDatabaseError,
  );
});

test('does not reset a database from a newer version', async () => {
  const connection = await openSqlJsConnection();
  await connection.execAsync('CREATE TABLE future (id); PRAGMA user_version = 999');

  await createSqliteDatabase(async () => connection)
    .reset()
    .catch(() => undefined);

  expect(await connection.getAllAsync('SELECT name FROM sqlite_schema', [])).toEqual([
    { name: 'future' },
  ]);
});

test('opens the connection again after a failure', async () => {
  const openConnection = jest.fn(openSqlJsConnection).mockRejectedValueOnce(new Error('locked'));
  const database = createSqliteDatabase(openConnection);
  await countReadings(database).catch(() => undefined);

  expect(await countReadings(database)).toBe(0);
});

test('rejects a write to a full disk with StorageFullError', async () => {
  const database = await createFullDatabase();

  await expect(storeFixtures(database, LARGE_FIXTURES)).rejects.toThrow(StorageFullError);
});

test('keeps earlier readings after a write to a full disk', async () => {
  const database = await createFullDatabase();

  await storeFixtures(database, LARGE_FIXTURES).catch(() => undefined);

  expect(await countReadings(database)).toBe(1);
});
