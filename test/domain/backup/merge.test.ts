import { StorageFullError } from '@/domain/errors';
import { buildCustomDeck } from '@test/factories/buildCustomDeck';
import { buildLibrary } from '@test/factories/buildLibrary';
import { buildReading } from '@test/factories/buildReading';
import {
  createArchive,
  createDevice,
  editJsonEntry,
  restoreArchive,
  writeArchive,
} from '@test/support/backupArchives';
import { readDeviceState } from '@test/support/deviceState';

async function restoreFixtures(storedFixtures, archivedFixtures) {
  const device = await createDevice(storedFixtures);
  const result = await restoreArchive(device, await createArchive(archivedFixtures));
  return { result, ...(await readDeviceState(device)) };
}

function buildOneImageDeck(fileStem: string, updatedAt: number) {
  return { ...buildCustomDeck({ id: fileStem, cardCount: 1, updatedAt }), id: 'deck-1' };
}

describe('records', () => {
  test.each([
    ['takes a newer', 21, 'archived'],
    ['ignores an equally old', 20, 'stored'],
    ['ignores an older', 19, 'stored'],
  ])('%s reading', async (_, updatedAt, expectedNotes) => {
    const { readings } = await restoreFixtures(
      { readings: [buildReading({ notes: 'stored', updatedAt: 20 })] },
      { readings: [buildReading({ notes: 'archived', updatedAt })] },
    );

    expect(readings.map(({ notes }) => notes)).toEqual([expectedNotes]);
  });

  test('merges card notes by card number and counts the outcomes', async () => {
    const buildNote = (cardNumber, text, updatedAt) => ({
      cardNumber,
      text,
      keywords: [],
      updatedAt,
    });

    const { cardNotes, result } = await restoreFixtures(
      { cardNotes: [buildNote(1, 'stored', 5), buildNote(2, 'stored', 5)] },
      { cardNotes: [buildNote(1, 'older', 4), buildNote(2, 'newer', 6), buildNote(3, 'new', 1)] },
    );

    expect(cardNotes.map(({ text }) => text)).toEqual(['stored', 'newer', 'new']);
    expect(result).toMatchObject({ addedCount: 1, updatedCount: 1, keptCount: 1 });
  });

  test('lists a pair once when two devices saved it under different ids', async () => {
    const [pair] = buildLibrary().savedPairs;

    const { savedPairs } = await restoreFixtures(
      { savedPairs: [pair] },
      { savedPairs: [{ ...pair, id: 'pair-2', updatedAt: 99 }] },
    );

    expect(savedPairs.map(({ id }) => id)).toEqual(['pair-1']);
  });

  test('finds a restored reading by search', async () => {
    const device = await createDevice();

    await restoreArchive(device, await createArchive(buildLibrary()));

    const summaries = await device.database.runQuery(({ readings }) =>
      readings.listSummaries({ filter: { searchText: 'LEASE' }, cursor: null, limit: 10 }),
    );
    expect(summaries.map(({ id }) => id)).toEqual(['reading-1']);
  });

  test('merges settings key by key', async () => {
    const device = await createDevice();
    await device.database.runInTransaction(async ({ settings }) => {
      await settings.update({ readerName: 'Stored' }, 2);
      await settings.update({ appearance: 'light' }, 0);
    });
    const archive = await createArchive({ settings: { readerName: 'Old', appearance: 'dark' } });

    await restoreArchive(device, archive);

    const { settings } = await readDeviceState(device);
    expect(settings).toMatchObject({ readerName: 'Stored', appearance: 'dark' });
  });

  test('ignores a device-only setting in an archive', async () => {
    const device = await createDevice();
    const archive = editJsonEntry(await createArchive({}), 'records.json', ({ settings }) => {
      settings.rightsAcknowledged = { value: true, updatedAt: 9 };
    });

    await restoreArchive(device, archive);

    expect((await readDeviceState(device)).settings.rightsAcknowledged).toBe(false);
  });

  test('keeps the newer copy of a reading that an archive lists twice', async () => {
    const device = await createDevice();
    const archive = editJsonEntry(
      await createArchive({
        readings: [
          buildReading({ id: 'a', updatedAt: 2 }),
          buildReading({ id: 'b', updatedAt: 1 }),
        ],
      }),
      'readings/0001.json',
      ({ readings }) => (readings[1].id = 'a'),
    );

    await restoreArchive(device, archive);

    expect((await readDeviceState(device)).readings).toMatchObject([{ id: 'a', updatedAt: 2 }]);
  });

  test('deletes nothing that the archive lacks', async () => {
    const device = await createDevice(buildLibrary());
    const stateBefore = await readDeviceState(device);

    await restoreArchive(device, await createArchive({}));

    expect(await readDeviceState(device)).toEqual(stateBefore);
  });

  test('restoring twice changes nothing', async () => {
    const device = await createDevice();
    const archive = await createArchive(buildLibrary());
    await restoreArchive(device, archive);
    const stateBefore = await readDeviceState(device);

    const result = await restoreArchive(device, archive);

    expect(result).toEqual({ addedCount: 0, updatedCount: 0, keptCount: 11, writtenFileCount: 0 });
    expect(await readDeviceState(device)).toEqual(stateBefore);
  });
});

describe('images', () => {
  test('deletes the files that a newer deck replaces', async () => {
    const { files } = await restoreFixtures(
      { decks: [buildOneImageDeck('old', 1)] },
      { decks: [buildOneImageDeck('new', 2)] },
    );

    expect(Object.keys(files)).toEqual(['new-1.jpg', 'new-1-thumbnail.jpg']);
  });

  test('writes no file for an older deck', async () => {
    const { files } = await restoreFixtures(
      { decks: [buildOneImageDeck('new', 2)] },
      { decks: [buildOneImageDeck('old', 1)] },
    );

    expect(Object.keys(files)).toEqual(['new-1.jpg', 'new-1-thumbnail.jpg']);
  });

  test('reuses the unchanged files of a newer deck', async () => {
    const { result } = await restoreFixtures(
      { decks: [buildOneImageDeck('same', 1)] },
      { decks: [buildOneImageDeck('same', 2)] },
    );

    expect(result).toMatchObject({ updatedCount: 1, writtenFileCount: 0 });
  });

  test('renames a file whose name belongs to a different image', async () => {
    const device = await createDevice({ decks: [buildOneImageDeck('same', 1)] });
    await device.imageStorage.writeFile('same-1.jpg', Buffer.from('stored'));
    const archivedDeck = { ...buildOneImageDeck('same', 1), id: 'deck-2' };

    await restoreArchive(device, await createArchive({ decks: [archivedDeck] }));

    const { decks, files } = await readDeviceState(device);
    const contents = decks.map((deck) => files[deck.imagesBySlot[1].fileName]);
    expect(contents).toEqual(['stored', 'same-1.jpg']);
  });

  test('brings back a file that the device has lost', async () => {
    const device = await createDevice(buildLibrary());
    const archive = await writeArchive(device);
    await device.imageStorage.deleteFile('deck-1-2.jpg');

    await restoreArchive(device, archive);

    expect((await readDeviceState(device)).files['deck-1-2.jpg']).toBe('deck-1-2.jpg');
  });

  test('keeps a stored image when the newer deck had lost its own', async () => {
    const source = await createDevice({ decks: [buildOneImageDeck('new', 2)] });
    await source.imageStorage.deleteAll();
    const device = await createDevice({ decks: [buildOneImageDeck('old', 1)] });

    await restoreArchive(device, await writeArchive(source));

    const { decks, files } = await readDeviceState(device);
    expect(files[decks[0].imagesBySlot[1].fileName]).toBe('old-1.jpg');
  });
});

describe('a failure midway leaves rows and files as they were', () => {
  let device;
  let stateBefore;
  let archive;

  beforeEach(async () => {
    device = await createDevice({
      decks: [buildOneImageDeck('old', 1)],
      readings: [buildReading({ notes: 'stored', updatedAt: 1 })],
    });
    stateBefore = await readDeviceState(device);
    archive = await createArchive(buildLibrary());
  });

  test.each([1, 2, 3, 4, 5])('when stopped at step %i of 5', async (stepNumber) => {
    const restore = restoreArchive(device, archive, async (fraction) => {
      if (fraction === stepNumber / 5) throw new Error('stopped');
    });

    await expect(restore).rejects.toThrow('stopped');
    expect(await readDeviceState(device)).toEqual(stateBefore);
  });

  test('when the disk fills at the third file', async () => {
    const restore = restoreArchive(device, archive, async (fraction) => {
      if (fraction === 3 / 5) device.imageStorage.writeError = new StorageFullError();
    });

    await expect(restore).rejects.toBeInstanceOf(StorageFullError);
    expect(await readDeviceState(device)).toEqual(stateBefore);
  });
});
