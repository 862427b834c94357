import { BUILT_IN_DECKS } from '@/content/decks';
import { BUILT_IN_SPREADS } from '@/content/spreads';
import { buildCustomDeck } from '@test/factories/buildCustomDeck';
import { buildCustomSpread } from '@test/factories/buildCustomSpread';
import { buildReading } from '@test/factories/buildReading';
import { storeFixtures } from '@test/support/storeFixtures';

import { DATABASE_FACTORIES } from './databases';

describe.each(DATABASE_FACTORIES)('readings on %s', (_, createDatabase) => {
  let database;
  const findReading = (id: string) => database.runQuery(({ readings }) => readings.findById(id));

  beforeEach(() => {
    database = createDatabase();
  });

  test('returns every field as it was saved', async () => {
    const reading = buildReading({
      question: `Robert'); DROP TABLE readings; -- "🔑"`,
      clientName: ' Zoë ',
      notes: 'Line one\nЛиния два',
      privateNotes: '钥匙',
      significator: 29,
      shuffle: { seed: 4294967295, passes: 20, cut: false },
    });

    await storeFixtures(database, { readings: [reading] });

    expect(await findReading('reading-1')).toEqual(reading);
  });

  test('returns null for an unknown id', async () => {
    expect(await findReading('unknown')).toBeNull();
  });

  test('replaces a reading with the same id', async () => {
    await storeFixtures(database, {
      readings: [buildReading(), buildReading({ notes: 'Edited' })],
    });

    expect(await findReading('reading-1')).toMatchObject({ notes: 'Edited' });
  });

  test('accepts every built-in deck and spread', async () => {
    const readings = BUILT_IN_DECKS.flatMap((deck) =>
      BUILT_IN_SPREADS.map((spread) =>
        buildReading({ id: deck.id + spread.id, deckId: deck.id, spreadId: spread.id }),
      ),
    );

    await storeFixtures(database, { readings });

    expect(await database.runQuery((repositories) => repositories.readings.countSaved())).toBe(36);
  });

  test.each(['deckId', 'spreadId'])('rejects a reading with an unknown %s', async (field) => {
    const readings = [buildReading({ [field]: 'unknown' })];

    await expect(storeFixtures(database, { readings })).rejects.toThrow('FOREIGN KEY');
  });

  test('lists drafts with the most recently updated first', async () => {
    await storeFixtures(database, {
      readings: [
        buildReading({ id: 'older', status: 'draft', updatedAt: 1 }),
        buildReading({ id: 'saved', updatedAt: 2 }),
        buildReading({ id: 'newer', status: 'draft', updatedAt: 3 }),
      ],
    });

    const drafts = await database.runQuery(({ readings }) => readings.listDrafts());

    expect(drafts.map(({ id }) => id)).toEqual(['newer', 'older']);
  });

  test('deletes a reading', async () => {
    await storeFixtures(database, { readings: [buildReading()] });

    await database.runInTransaction(({ readings }) => readings.delete('reading-1'));

    expect(await findReading('reading-1')).toBeNull();
  });

  describe('with a saved reading and a draft that use a custom deck and spread', () => {
    beforeEach(() =>
      storeFixtures(database, {
        decks: [buildCustomDeck()],
        spreads: [buildCustomSpread()],
        readings: [
          buildReading({ id: 'saved', deckId: 'deck-1', spreadId: 'spread-1' }),
          buildReading({ id: 'draft', deckId: 'deck-1', spreadId: 'spread-1', status: 'draft' }),
          buildReading({ id: 'unrelated' }),
        ],
      }),
    );

    test.each([{ deckId: 'deck-1' }, { spreadId: 'spread-1' }])(
      'counts both as dependents of %j',
      async (dependency) => {
        expect(
          await database.runQuery(({ readings }) => readings.countDependents(dependency)),
        ).toBe(2);
      },
    );

    test.each([
      ['decks', 'deck-1'],
      ['spreads', 'spread-1'],
    ])('rejects deleting from %s', async (name, id) => {
      const deletion = database.runInTransaction((repositories) => repositories[name].delete(id));

      await expect(deletion).rejects.toThrow('FOREIGN KEY');
    });

    test('deletes only the dependents', async () => {
      await database.runInTransaction(({ readings }) =>
        readings.deleteDependents({ deckId: 'deck-1' }),
      );

      const readings = await Promise.all(['saved', 'draft', 'unrelated'].map(findReading));

      expect(readings.map((reading) => reading?.id)).toEqual([undefined, undefined, 'unrelated']);
    });

    test('moves the dependents to another deck', async () => {
      await database.runInTransaction(({ readings }) =>
        readings.moveToDeck('deck-1', 'nocturne', 5),
      );

      expect(await findReading('saved')).toMatchObject({ deckId: 'nocturne', updatedAt: 5 });
    });
  });
});
