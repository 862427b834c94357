import type { Database, Repositories } from '@/domain/repositories/Database';
import type { ImageStorage } from '@/domain/services/ImageStorage';

import {
  assertReadingCount,
  countReadingPages,
  FORMAT_NAME,
  FORMAT_VERSION,
  getImagePath,
  getReadingPagePath,
  getReferencedFileNames,
  MANIFEST_PATH,
  READINGS_PER_PAGE,
  RECORDS_PATH,
} from './backupFormat';
import { readBackupRecords } from './backupRecords';
import type { Manifest } from './manifest';
import { createStepReporter, type ProgressListener } from './progress';
import { createReadingPage, parseReadingPage } from './readingPage';
import { createZipWriter } from './zip/createZipWriter';

interface WriteBackupOptions {
  database: Database;
  imageStorage: ImageStorage;
  createdAt: number;
  append(bytes: Uint8Array): Promise<void>;
  onProgress: ProgressListener;
}

/**
 * Streams an archive to `append`. It is one database operation, so no write lands between pages.
 * Data that a restore would refuse rejects now, while the user still has the original.
 */
export function writeBackup(options: WriteBackupOptions): Promise<void> {
  return options.database.runQuery((repositories) => writeArchive(repositories, options));
}

async function writeArchive(
  repositories: Repositories,
  { imageStorage, createdAt, append, onProgress }: WriteBackupOptions,
) {
  const readingCount = await repositories.readings.countAll();
  assertReadingCount(readingCount);
  const records = await readBackupRecords(repositories);
  const referencedFileNames = getReferencedFileNames(records.decks);
  const storedFileNames = await imageStorage.listFileNames();
  const fileNames = storedFileNames.filter((fileName) => referencedFileNames.has(fileName));
  const pageCount = countReadingPages(readingCount);
  const reportStep = createStepReporter(pageCount + fileNames.length, onProgress);

  const zip = createZipWriter(append);
  await zip.addJson(MANIFEST_PATH, {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    createdAt,
    readingCount,
    imageFileCount: fileNames.length,
  } satisfies Manifest);
  await zip.addJson(RECORDS_PATH, records);

  let lastReadingId = '';
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const readings = await repositories.readings.listAfterId(lastReadingId, READINGS_PER_PAGE);
    const page = createReadingPage(readings);
    parseReadingPage(page);
    await zip.addJson(getReadingPagePath(pageIndex), page);
    lastReadingId = readings.at(-1)?.id ?? lastReadingId;
    await reportStep();
  }

  for (const fileName of fileNames) {
    await zip.addUncompressed(getImagePath(fileName), await imageStorage.readFile(fileName));
    await reportStep();
  }
  await zip.finish();
}
