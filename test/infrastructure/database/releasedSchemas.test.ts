import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createSqliteDatabase } from '@/infrastructure/database/createSqliteDatabase';
import { openSqlJsConnection } from '@test/support/createSqlJsDatabase';

function readFixture(fileName: string) {
  return readFileSync(path.join(__dirname, '../../fixtures', fileName), 'utf8');
}

describe.each(['database-v1'])('%s', (fixtureName) => {
  const { settings, readings, ...records } = JSON.parse(readFixture(`${fixtureName}.json`));
  let database;

  beforeEach(async () => {
    const connection = await openSqlJsConnection();
    await connection.execAsync(readFixture(`${fixtureName}.sql`));
    database = createSqliteDatabase(async () => connection);
  });

  test('keeps its settings', async () => {
    expect(await database.runQuery((repositories) => repositories.settings.get())).toMatchObject(
      settings,
    );
  });

  test('keeps its readings', async () => {
    const storedReadings = await database.runQuery((repositories) =>
      repositories.readings.listAfterId('', 10),
    );

    expect(storedReadings).toMatchObject(readings);
  });

  test.each(Object.keys(records))('keeps its %s', async (name) => {
    expect(await database.runQuery((repositories) => repositories[name].list())).toMatchObject(
      records[name],
    );
  });
});
