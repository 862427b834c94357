import { buildCustomDeck } from '@test/factories/buildCustomDeck';
import { buildReading } from '@test/factories/buildReading';
import { storeFixtures } from '@test/support/storeFixtures';

import { DATABASE_FACTORIES } from './databases';

describe.each(DATABASE_FACTORIES)('database on %s', (_, createDatabase) => {
  test('keeps no write of a transaction that rejects', async () => {
    const database = createDatabase();

    const transaction = database.runInTransaction(async ({ readings }) => {
      await readings.save(buildReading());
      throw new Error('interrupted');
    });

    await expect(transaction).rejects.toThrow('interrupted');
    expect(await database.runQuery(({ readings }) => readings.countSaved())).toBe(0);
  });

  test('runs a query after the transaction that was started before it', async () => {
    const database = createDatabase();

    void storeFixtures(database, { readings: [buildReading()] });

    expect(await database.runQuery(({ readings }) => readings.countSaved())).toBe(1);
  });

  test('reset deletes readings together with the decks that they use', async () => {
    const database = createDatabase();
    await storeFixtures(database, {
      decks: [buildCustomDeck()],
      readings: [buildReading({ deckId: 'deck-1' })],
    });

    await database.reset();

    expect(await database.runQuery(({ decks }) => decks.list())).toEqual([]);
    expect(await database.runQuery(({ readings }) => readings.countSaved())).toBe(0);
  });

  test('accepts a reading after a reset', async () => {
    const database = createDatabase();
    await database.reset();

    await storeFixtures(database, { readings: [buildReading()] });

    expect(await database.runQuery(({ readings }) => readings.countSaved())).toBe(1);
  });
});
