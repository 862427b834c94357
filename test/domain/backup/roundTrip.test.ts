import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';

import { BUILT_IN_SPREADS } from '@/content/spreads';
import { buildCustomDeck } from '@test/factories/buildCustomDeck';
import { buildLibrary } from '@test/factories/buildLibrary';
import { buildReading } from '@test/factories/buildReading';
import {
  createArchive,
  createDevice,
  editEntries,
  restoreArchive,
  writeArchive,
} from '@test/support/backupArchives';
import { readDeviceState } from '@test/support/deviceState';

function buildReadings(count: number) {
  const reading = buildReading();
  return Array.from({ length: count }, (_, index) => ({ ...reading, id: `reading-${index}` }));
}

async function expectRoundTrip(device) {
  const stateBefore = await readDeviceState(device);
  const archive = await writeArchive(device);
  await device.database.reset();
  await device.imageStorage.deleteAll();

  await restoreArchive(device, archive);

  expect(await readDeviceState(device)).toEqual(stateBefore);
}

describe('backup, reset and restore give back', () => {
  test.each([
    ['every kind of record', buildLibrary()],
    ['an empty library', {}],
    ['a complete deck', { decks: [buildCustomDeck()] }],
    ['a deck with no images', { decks: [buildCustomDeck({ cardCount: 0 })] }],
    ['exactly one page of readings', { readings: buildReadings(200) }],
    ['three pages of readings', { readings: buildReadings(401) }],
    [
      'a reading of each built-in spread',
      { readings: BUILT_IN_SPREADS.map(({ id }) => buildReading({ id, spreadId: id })) },
    ],
    ['notes at their limit', { readings: [buildReading({ notes: '🍀'.repeat(2500) })] }],
    ['a daily draw from before 1970', { readings: [buildReading({ createdAt: -86_400_000 })] }],
  ])('%s', async (_, fixtures) => {
    await expectRoundTrip(await createDevice(fixtures));
  });

  test('a deck whose image file has gone missing', async () => {
    const device = await createDevice(buildLibrary());
    await device.imageStorage.deleteFile('deck-1-1.jpg');

    await expectRoundTrip(device);
  });

  test('an image that contains zip signatures', async () => {
    const device = await createDevice(buildLibrary());
    const bytes = Buffer.from(`aPK\x07\x08bPK\x03\x04cPK\x01\x02dPK\x05\x06${'\0'.repeat(40)}`);
    await device.imageStorage.writeFile('deck-1-2-thumbnail.jpg', bytes);

    await expectRoundTrip(device);
  });

  test('any text', async () => {
    const text = fc.string({ unit: 'binary', maxLength: 100 });
    await fc.assert(
      fc.asyncProperty(text, text, async (question, notes) => {
        await expectRoundTrip(
          await createDevice({ readings: [buildReading({ question, notes })] }),
        );
      }),
      { seed: 7, numRuns: 20 },
    );
  });
});

test('writes the documented entries, without unreferenced files', async () => {
  const device = await createDevice({
    decks: [buildCustomDeck({ cardCount: 1 })],
    readings: buildReadings(201),
  });
  await device.imageStorage.writeFile('orphan.jpg', Uint8Array.of(1));

  expect(Object.keys(unzipSync(await writeArchive(device)))).toEqual([
    'manifest.json',
    'records.json',
    'readings/0001.json',
    'readings/0002.json',
    'images/deck-1-1.jpg',
    'images/deck-1-1-thumbnail.jpg',
  ]);
});

test('leaves out device-only settings and unchanged defaults', async () => {
  const archive = await createArchive({
    settings: {
      paperSize: 'letter',
      tourCompleted: true,
      rightsAcknowledged: true,
      lastBackupAt: 5,
    },
  });

  const { settings } = JSON.parse(strFromU8(unzipSync(archive)['records.json']));

  expect(settings).toEqual({ paperSize: { value: 'letter', updatedAt: 1 } });
});

test('reports progress after each page and each image', async () => {
  const device = await createDevice({
    decks: [buildCustomDeck({ cardCount: 1 })],
    readings: buildReadings(201),
  });
  const fractions = [];

  await writeArchive(device, async (fraction) => void fractions.push(fraction));

  expect(fractions).toEqual([0.25, 0.5, 0.75, 1]);
});

test('refuses to write a backup that could not be restored', async () => {
  const backup = createArchive({ readings: [buildReading({ placements: [1, 1, 2] })] });

  await expect(backup).rejects.toMatchObject({ reason: 'repeatedCard' });
});

test('refuses to write more than 100,000 readings', async () => {
  const repositories = { readings: { countAll: async () => 100_001 } };
  const database = { runQuery: (operation) => operation(repositories) };

  await expect(writeArchive({ database })).rejects.toMatchObject({ reason: 'tooManyReadings' });
});

test('restores a backup that was unpacked and compressed again inside a directory', async () => {
  const source = await createDevice(buildLibrary());
  const archive = editEntries(await writeArchive(source), (entries) => {
    entries['__MACOSX/Backup/._manifest.json'] = Uint8Array.of(0);
    for (const path of Object.keys(entries)) {
      entries[`Backup/${path}`] = entries[path];
      Reflect.deleteProperty(entries, path);
    }
  });
  const target = await createDevice();

  await restoreArchive(target, archive);

  expect(await readDeviceState(target)).toEqual(await readDeviceState(source));
});

// Users keep backups for years. Never regenerate these two files; add a pair for a new version.
test('restores the version 1 fixture', async () => {
  const device = await createDevice();

  await restoreArchive(device, readFileSync('test/fixtures/backup-v1.zip'));

  expect(await readDeviceState(device)).toMatchObject(require('@test/fixtures/backup-v1.json'));
});
