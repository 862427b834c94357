import { buildReading } from '@test/factories/buildReading';
import { storeFixtures } from '@test/support/storeFixtures';

import { DATABASE_FACTORIES } from './databases';

describe.each(DATABASE_FACTORIES)('reading batches on %s', (_, createDatabase) => {
  async function queryThreeReadings(query) {
    const database = createDatabase();
    await storeFixtures(database, {
      readings: [
        buildReading({ id: 'c', updatedAt: 30 }),
        buildReading({ id: 'a', updatedAt: 10, status: 'draft' }),
        buildReading({ id: 'b', updatedAt: 20 }),
      ],
    });
    return database.runQuery(({ readings }) => query(readings));
  }

  test('countAll counts drafts and saved readings', async () => {
    expect(await queryThreeReadings((readings) => readings.countAll())).toBe(3);
  });

  test('listAfterId starts at the lowest id and stops at the limit', async () => {
    const page = await queryThreeReadings((readings) => readings.listAfterId('', 2));

    expect(page.map(({ id }) => id)).toEqual(['a', 'b']);
  });

  test('listAfterId excludes the given id', async () => {
    const page = await queryThreeReadings((readings) => readings.listAfterId('b', 2));

    expect(page.map(({ id }) => id)).toEqual(['c']);
  });

  test('getUpdateTimes omits ids that are not stored', async () => {
    const updateTimes = await queryThreeReadings((readings) => readings.getUpdateTimes(['a', 'z']));

    expect([...updateTimes]).toEqual([['a', 10]]);
  });
});
