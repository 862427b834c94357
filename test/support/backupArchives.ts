import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { BUILT_IN_SPREADS } from '@/content/spreads';
import { restoreBackup } from '@/domain/backup/restoreBackup';
import { validateBackup } from '@/domain/backup/validateBackup';
import { writeBackup } from '@/domain/backup/writeBackup';
import { createFakeDocument } from '@test/fakes/createFakeDocumentPicker';
import { createFakeImageStorage } from '@test/fakes/createFakeImageStorage';
import { createFakeRandomSource } from '@test/fakes/createFakeRandomSource';

import { createSqlJsDatabase } from './createSqlJsDatabase';
import { storeFixturesWithImages } from './deviceState';
import type { Fixtures } from './storeFixtures';

const BUILT_IN_DECKS = [{ id: 'heirloom' }, { id: 'nocturne' }, { id: 'carnival' }];
const ignoreProgress = async () => undefined;

/** Creates the services that a backup uses, on real SQLite. */
export async function createDevice(fixtures: Fixtures = {}) {
  const device = {
    database: createSqlJsDatabase(),
    imageStorage: createFakeImageStorage(),
    random: createFakeRandomSource(),
  };
  await storeFixturesWithImages(device, fixtures);
  return device;
}

export async function writeArchive(device, onProgress = ignoreProgress) {
  const chunks: Uint8Array[] = [];
  const append = async (bytes: Uint8Array) => void chunks.push(bytes);
  const createdAt = new Date(2027, 0, 3, 18, 30).getTime();
  await writeBackup({ ...device, createdAt, append, onProgress });
  return Uint8Array.from(Buffer.concat(chunks));
}

export async function createArchive(fixtures: Fixtures) {
  return writeArchive(await createDevice(fixtures));
}

export function validateDocument(pickedDocument) {
  return validateBackup(pickedDocument, {
    builtInDecks: BUILT_IN_DECKS,
    builtInSpreads: BUILT_IN_SPREADS,
    onProgress: ignoreProgress,
  });
}

export function validateArchive(bytes: Uint8Array) {
  return validateDocument(createFakeDocument(bytes));
}

export async function restoreArchive(device, bytes: Uint8Array, onProgress = ignoreProgress) {
  return restoreBackup(await validateArchive(bytes), { ...device, onProgress });
}

/** Unpacks `bytes`, lets `edit` change the entries by path, and packs them with valid checksums. */
export function editEntries(bytes: Uint8Array, edit: (entries) => void) {
  const entries = unzipSync(bytes);
  edit(entries);
  return zipSync(entries);
}

export function editJsonEntry(bytes: Uint8Array, path: string, edit: (value) => void) {
  return editEntries(bytes, (entries) => {
    const value = JSON.parse(strFromU8(entries[path]));
    edit(value);
    entries[path] = strToU8(JSON.stringify(value));
  });
}

/** Overwrites the 32-bit field at `fieldOffset` in the central directory header of `path`. */
export function editDirectoryField(bytes, path: string, fieldOffset: number, value: number) {
  const copy = Buffer.from(bytes);
  copy.writeUInt32LE(value, copy.lastIndexOf(path) - 46 + fieldOffset);
  return Uint8Array.from(copy);
}
