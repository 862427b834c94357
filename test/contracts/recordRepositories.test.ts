import { buildCustomDeck } from '@test/factories/buildCustomDeck';
import { buildCustomSpread } from '@test/factories/buildCustomSpread';
import { storeFixtures } from '@test/support/storeFixtures';

import { DATABASE_FACTORIES } from './databases';

const DELETABLE_RECORDS = [
  ['decks', buildCustomDeck()],
  ['spreads', buildCustomSpread()],
  [
    'savedPairs',
    { id: 'pair-1', subjectCardNumber: 27, modifierCardNumber: 3, createdAt: 1, updatedAt: 2 },
  ],
];
const RECORDS = [
  ...DELETABLE_RECORDS,
  [
    'cardNotes',
    { cardNumber: 33, text: 'It’s "yes" 🔑', keywords: ['yes', 'naïve'], updatedAt: 2 },
  ],
  ['lessonCompletions', { lessonId: 'pairs', updatedAt: 2 }],
  [
    'practiceRecords',
    { cardNumber: 7, correctCount: 3, incorrectCount: 2, streakLength: 1, updatedAt: 2 },
  ],
];

describe.each(DATABASE_FACTORIES)('records on %s', (_, createDatabase) => {
  let database;
  const listRecords = (name: string) =>
    database.runQuery((repositories) => repositories[name].list());

  beforeEach(() => {
    database = createDatabase();
  });

  test.each(RECORDS)('%s lists a record as it was saved', async (name, record) => {
    await storeFixtures(database, { [name]: [record] });

    expect(await listRecords(name)).toEqual([record]);
  });

  test.each(RECORDS)('%s replaces the record with the same key', async (name, record) => {
    await storeFixtures(database, { [name]: [record, { ...record, updatedAt: 9000 }] });

    expect(await listRecords(name)).toMatchObject([{ updatedAt: 9000 }]);
  });

  test.each(DELETABLE_RECORDS)('%s lists the oldest record first', async (name, record) => {
    const records = [
      { ...record, id: 'a', createdAt: 2 },
      { ...record, id: 'b', createdAt: 1 },
    ];

    await storeFixtures(database, { [name]: records });

    expect(await listRecords(name)).toMatchObject([{ id: 'b' }, { id: 'a' }]);
  });

  test.each(DELETABLE_RECORDS)('%s deletes a record', async (name, record) => {
    await storeFixtures(database, { [name]: [record] });

    await database.runInTransaction((repositories) => repositories[name].delete(record.id));

    expect(await listRecords(name)).toEqual([]);
  });

  test('saving a deck removes the images of its cleared slots', async () => {
    await storeFixtures(database, {
      decks: [buildCustomDeck(), buildCustomDeck({ cardCount: 2 })],
    });

    const [deck] = await listRecords('decks');

    expect(Object.keys(deck.imagesBySlot)).toEqual(['1', '2']);
  });
});
