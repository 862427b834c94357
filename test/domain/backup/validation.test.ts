import { strToU8, zipSync } from 'fflate';

import { buildLibrary } from '@test/factories/buildLibrary';
import { createFakeDocument } from '@test/fakes/createFakeDocumentPicker';
import {
  createArchive,
  editDirectoryField,
  editEntries,
  editJsonEntry,
  validateArchive,
  validateDocument,
} from '@test/support/backupArchives';

const FLAGS_OFFSET = 8;
const UNPACKED_SIZE_OFFSET = 24;

let archive: Uint8Array;
beforeAll(async () => {
  archive = await createArchive(buildLibrary());
});

function getRefusalReason(bytes: Uint8Array) {
  return validateArchive(bytes).then(
    () => 'accepted',
    (error) => error.reason ?? error,
  );
}

test.each([
  ['a text file', strToU8('Shopping list: eggs, flour')],
  ['an empty zip', zipSync({})],
  ['a zip of photos', zipSync({ 'photo.jpg': Uint8Array.of(1) })],
  ['another app’s manifest', zipSync({ 'manifest.json': strToU8('{"version":9}') })],
  ['a manifest that is not JSON', zipSync({ 'manifest.json': strToU8('<xml/>') })],
])('refuses %s as foreign', async (_, bytes) => {
  expect(await getRefusalReason(bytes)).toBe('foreign');
});

test.each([0, 2, 100, -100, -22, -1])('refuses a file cut at byte %i as truncated', async (end) => {
  expect(await getRefusalReason(archive.slice(0, end))).toBe('truncated');
});

test('refuses an image with one flipped bit as corrupt', async () => {
  const bytes = Buffer.from(archive);
  bytes[bytes.indexOf('images/deck-1-2.jpg') + 'images/deck-1-2.jpg'.length] ^= 1;

  expect(await getRefusalReason(bytes)).toBe('corrupt');
});

test.each(['records.json', 'readings/0001.json', 'images/deck-1-1.jpg'])(
  'refuses an archive without %s as corrupt',
  async (path) => {
    const bytes = editEntries(archive, (entries) => Reflect.deleteProperty(entries, path));

    expect(await getRefusalReason(bytes)).toBe('corrupt');
  },
);

test('refuses an entry that inflates past its declared size as corrupt', async () => {
  const bytes = editDirectoryField(archive, 'records.json', UNPACKED_SIZE_OFFSET, 10);

  expect(await getRefusalReason(bytes)).toBe('corrupt');
});

test('refuses an encrypted entry', async () => {
  const bytes = editDirectoryField(archive, 'manifest.json', FLAGS_OFFSET, 1);

  expect(await getRefusalReason(bytes)).toBe('encrypted');
});

test('refuses a newer version whatever its other fields', async () => {
  const manifest = strToU8('{"format":"clover-and-key-backup","version":2}');

  expect(await getRefusalReason(zipSync({ 'manifest.json': manifest }))).toBe('newerVersion');
});

test('refuses over 2 GB from the central directory, before reading an entry', async () => {
  const bytes = editDirectoryField(archive, 'images/deck-1-1.jpg', UNPACKED_SIZE_OFFSET, 2 ** 31);
  const pickedDocument = createFakeDocument(bytes);

  await expect(validateDocument(pickedDocument)).rejects.toMatchObject({ reason: 'tooLarge' });
  expect(pickedDocument.readBytes).toHaveBeenCalledTimes(2);
});

test('refuses an entry over 32 MB', async () => {
  const bytes = editDirectoryField(archive, 'records.json', UNPACKED_SIZE_OFFSET, 2 ** 25 + 1);

  expect(await getRefusalReason(bytes)).toBe('tooLarge');
});

test.each([
  [100_001, 'tooManyReadings'],
  [2, 'corrupt'],
  [4, 'corrupt'],
])('refuses a manifest that declares %i of 3 readings as %s', async (readingCount, reason) => {
  const bytes = editJsonEntry(archive, 'manifest.json', (manifest) =>
    Object.assign(manifest, { readingCount }),
  );

  expect(await getRefusalReason(bytes)).toBe(reason);
});

test.each(['../a.jpg', 'images/../../a.jpg', '/a.jpg', '..\\a.jpg', 'C:\\a.jpg'])(
  'refuses the entry path %s',
  async (path) => {
    const bytes = editEntries(archive, (entries) => (entries[path] = Uint8Array.of(1)));

    expect(await getRefusalReason(bytes)).toBe('unsafePath');
  },
);

test.each([
  ['a repeated card', { placements: [5, 6, 5] }, 'repeatedCard'],
  ['card 37', { placements: [37] }, 'invalidRecord'],
  ['more cards than positions', { placements: [1, 2, 3, 4] }, 'invalidRecord'],
  ['overlong notes', { notes: 'a'.repeat(5001) }, 'invalidRecord'],
  ['a slash in its id', { id: 'a/b' }, 'invalidRecord'],
  ['an impossible date', { createdAt: 9e15 }, 'invalidRecord'],
  ['an unknown snapshot', { snapshotIndex: 99 }, 'invalidRecord'],
  ['an unknown deck', { deckId: 'deck-9' }, 'missingReference'],
  ['an unknown spread', { spreadId: 'spread-9' }, 'missingReference'],
])('refuses a reading with %s', async (_, changes, reason) => {
  const bytes = editJsonEntry(archive, 'readings/0001.json', ({ readings }) =>
    Object.assign(readings[0], changes),
  );

  expect(await getRefusalReason(bytes)).toBe(reason);
});

test.each([
  ['a deck with a built-in id', ({ decks }) => (decks[0].id = 'heirloom')],
  ['a spread with a built-in id', ({ spreads }) => (spreads[0].id = 'three-cards')],
  ['a deck listed twice', ({ decks }) => decks.push(decks[0])],
  ['slot 37', ({ decks }) => (decks[0].imagesBySlot[37] = decks[0].imagesBySlot[1])],
  ['a path as an image name', ({ decks }) => (decks[0].imagesBySlot[1].fileName = '../a.jpg')],
  ['a position off the canvas', ({ spreads }) => (spreads[0].positions[0].x = 12)],
  ['21 shuffle passes', ({ settings }) => (settings.shuffle.value.passes = 21)],
])('refuses %s as an invalid record', async (_, edit) => {
  expect(await getRefusalReason(editJsonEntry(archive, 'records.json', edit))).toBe(
    'invalidRecord',
  );
});
