import { DATABASE_FACTORIES } from './databases';

describe.each(DATABASE_FACTORIES)('settings on %s', (_, createDatabase) => {
  test('fills the keys that were never set with defaults', async () => {
    const database = createDatabase();

    await database.runInTransaction(({ settings }) => settings.update({ appearance: 'dark' }, 5));

    expect(await database.runQuery(({ settings }) => settings.get())).toMatchObject({
      appearance: 'dark',
      defaultDeckId: 'heirloom',
      shuffle: { passes: 7, cut: true, fixedSeed: null },
    });
  });

  test('records when each key was last set', async () => {
    const database = createDatabase();

    await database.runInTransaction(async ({ settings }) => {
      await settings.update({ appearance: 'dark', readerName: 'Ada' }, 5);
      await settings.update({ appearance: 'light' }, 8);
    });

    expect(await database.runQuery(({ settings }) => settings.getUpdateTimes())).toEqual({
      appearance: 8,
      readerName: 5,
    });
  });
});
