import { buildReading } from '@test/factories/buildReading';
import { storeFixtures } from '@test/support/storeFixtures';

import { DATABASE_FACTORIES } from './databases';

describe.each(DATABASE_FACTORIES)('reading search on %s', (_, createDatabase) => {
  /** Stores readings with the ids a, b, c and so on, newest first. */
  async function storeReadings(...overrides) {
    const database = createDatabase();
    const readings = overrides.map((fields, index) =>
      buildReading({ id: 'abcdef'[index], createdAt: 9000 - index, ...fields }),
    );
    await storeFixtures(database, { readings });
    return database;
  }

  function listSummaries(database, filter = {}, cursor = null, limit = 10) {
    return database.runQuery(({ readings }) => readings.listSummaries({ filter, cursor, limit }));
  }

  async function listIds(...parameters: Parameters<typeof listSummaries>) {
    return (await listSummaries(...parameters)).map(({ id }) => id);
  }

  test('returns a summary without notes or positions', async () => {
    const database = await storeReadings({ question: 'Why?', clientName: 'Anna', notes: 'Long' });

    expect(await listSummaries(database)).toEqual([
      {
        id: 'a',
        deckId: 'heirloom',
        spreadName: 'Three Cards',
        question: 'Why?',
        clientName: 'Anna',
        placements: [26, 12, 3],
        createdAt: 9000,
      },
    ]);
  });

  test('lists saved readings newest first, without drafts', async () => {
    const database = await storeReadings({ createdAt: 1 }, { status: 'draft' }, { createdAt: 2 });

    expect(await listIds(database)).toEqual(['c', 'a']);
  });

  test('pages through readings that share a creation time', async () => {
    const database = await storeReadings({ createdAt: 5 }, { createdAt: 5 }, { createdAt: 5 });

    expect(await listIds(database, {}, null, 2)).toEqual(['c', 'b']);
    expect(await listIds(database, {}, { id: 'b', createdAt: 5 }, 2)).toEqual(['a']);
  });

  test('continues from a cursor whose reading was deleted', async () => {
    const database = await storeReadings({}, {}, {});
    await database.runInTransaction(({ readings }) => readings.delete('b'));

    expect(await listIds(database, {}, { id: 'b', createdAt: 8999 })).toEqual(['c']);
  });

  test.each(['question', 'clientName', 'notes', 'privateNotes'])('searches %s', async (field) => {
    const database = await storeReadings({}, { [field]: 'The Lisbon flat' });

    expect(await listIds(database, { searchText: 'lisb' })).toEqual(['b']);
  });

  test('searches card names', async () => {
    const database = await storeReadings({ placements: [1, 2, 35] }, { placements: [1, 2, 3] });

    expect(await listIds(database, { searchText: 'anchor' })).toEqual(['a']);
  });

  test('requires every word, in any field and order', async () => {
    const database = await storeReadings(
      { question: 'A new job?', clientName: 'Anna' },
      { question: 'A new job?', clientName: 'Tom' },
    );

    expect(await listIds(database, { searchText: '  anna   JOB ' })).toEqual(['a']);
  });

  test.each([
    ['Zoë', 'ZOE'],
    ['Zoe', 'zoë'],
    ['Rene\u0301e', 'renée'],
    ['Straße', 'STRASSE'],
    ['ЛЮБОВЬ', 'любовь'],
    ['Οδυσσέας', 'ΟΔΥΣΣΕΑΣ'],
    ['İpek', 'ipek'],
    ['我的工作如何', '工作'],
    ['Luck 🍀', '🍀'],
    ['Anna’s move', "anna's"],
  ])('finds %s by %s', async (notes, searchText) => {
    const database = await storeReadings({ notes }, { notes: 'Other' });

    expect(await listIds(database, { searchText })).toEqual(['a']);
  });

  test.each(['%', '_', "'", '"', '\\', '*', '?', '['])('matches %s literally', async (symbol) => {
    const database = await storeReadings({ notes: `x${symbol}y` }, { notes: 'xzy' });

    expect(await listIds(database, { searchText: `x${symbol}y` })).toEqual(['a']);
  });

  test('treats blank search text as no search', async () => {
    const database = await storeReadings({}, {});

    expect(await listIds(database, { searchText: '  ' })).toEqual(['a', 'b']);
  });

  test('no longer finds text that an edit removed', async () => {
    const database = await storeReadings({ notes: 'Lisbon' });

    await storeFixtures(database, { readings: [buildReading({ id: 'a', notes: 'Porto' })] });

    expect(await listIds(database, { searchText: 'lisbon' })).toEqual([]);
  });

  test('combines the search with the spread, deck and client filters', async () => {
    const filter = { spreadId: 'box-of-nine', deckId: 'nocturne', clientName: 'Anna' };
    const match = { ...filter, notes: 'Lisbon' };
    const database = await storeReadings(
      { ...match, spreadId: 'three-cards' },
      { ...match, deckId: 'heirloom' },
      { ...match, clientName: 'Annabel' },
      { ...match, notes: 'Porto' },
      match,
    );

    expect(await listIds(database, { ...filter, searchText: 'lisbon' })).toEqual(['e']);
  });

  test('filters by client without regard to case, accents or spaces', async () => {
    const database = await storeReadings(
      { clientName: ' zoe  LEE ' },
      { clientName: 'Zoe' },
      { clientName: 'Zoë Lee' },
    );

    expect(await listIds(database, { clientName: 'Zoë Lee' })).toEqual(['a', 'c']);
  });

  test('lists the latest spelling of each client once, most recent first', async () => {
    const database = await storeReadings(
      { clientName: ' Zoë Lee ' },
      { clientName: 'Anna' },
      { clientName: 'zoe  lee' },
      { clientName: '  ' },
      { clientName: 'Tom', status: 'draft' },
    );

    const clientNames = await database.runQuery(({ readings }) => readings.listClientNames());

    expect(clientNames).toEqual(['Zoë Lee', 'Anna']);
  });
});
