import { strFromU8 } from 'fflate';

import type { Reading } from '@/domain/entities/Reading';
import type { RandomAccessFile } from '@/domain/services/DocumentPicker';

import { BackupError, type BackupErrorReason } from './BackupError';
import {
  countReadingPages,
  getImagePath,
  getReadingPagePath,
  getReferencedFileNames,
  MANIFEST_PATH,
  RECORDS_PATH,
} from './backupFormat';
import { parseBackupRecords, type BackupRecords } from './backupRecords';
import { parseManifest, type Manifest } from './manifest';
import { parseReadingPage } from './readingPage';
import { createEntryReader } from './zip/createEntryReader';
import { readZipDirectory } from './zip/readZipDirectory';

/** Pages and images are read, and verified, on demand. */
export interface BackupArchive {
  manifest: Manifest;
  records: BackupRecords;
  pageCount: number;
  /** Omits the files that were already missing when the backup was made. */
  imageFileNames: Set<string>;
  readReadingPage(pageIndex: number): Promise<Reading[]>;
  readImage(fileName: string): Promise<Uint8Array>;
}

export async function openBackupArchive(file: RandomAccessFile): Promise<BackupArchive> {
  const entries = await readZipDirectory(file);
  const entriesByPath = new Map(entries.map((entry) => [entry.path, entry]));
  const rootPrefix = findRootPrefix([...entriesByPath.keys()]);
  const readZipEntry = createEntryReader(file);

  async function readEntry(path: string) {
    const entry = entriesByPath.get(rootPrefix + path);
    if (!entry) throw new BackupError('corrupt', `Entry ${path} is missing.`);
    return readZipEntry(entry);
  }

  const manifest = parseManifest(parseJson(await readEntry(MANIFEST_PATH), 'foreign'));
  const records = parseBackupRecords(parseJson(await readEntry(RECORDS_PATH), 'corrupt'));
  const imageFileNames = [...getReferencedFileNames(records.decks)].filter((fileName) =>
    entriesByPath.has(rootPrefix + getImagePath(fileName)),
  );

  return {
    manifest,
    records,
    pageCount: countReadingPages(manifest.readingCount),
    imageFileNames: new Set(imageFileNames),
    readReadingPage: async (pageIndex) =>
      parseReadingPage(parseJson(await readEntry(getReadingPagePath(pageIndex)), 'corrupt')),
    readImage: (fileName) => readEntry(getImagePath(fileName)),
  };
}

/** Unpacking a backup and compressing it again moves its entries into a directory. */
function findRootPrefix(paths: string[]): string {
  const manifestPath = paths.find((path) => path.split('/').at(-1) === MANIFEST_PATH);
  if (!manifestPath) throw new BackupError('foreign', `The archive has no ${MANIFEST_PATH}.`);
  return manifestPath.slice(0, -MANIFEST_PATH.length);
}

function parseJson(bytes: Uint8Array, failureReason: BackupErrorReason): unknown {
  try {
    return JSON.parse(strFromU8(bytes));
  } catch (cause) {
    throw new BackupError(failureReason, 'An entry is not valid JSON.', { cause });
  }
}
