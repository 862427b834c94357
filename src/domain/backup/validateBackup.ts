import type { RandomAccessFile } from '@/domain/services/DocumentPicker';

import { BackupError } from './BackupError';
import { openBackupArchive, type BackupArchive } from './openBackupArchive';
import { createStepReporter, type ProgressListener } from './progress';

interface IdentifiedRecord {
  id: string;
}

interface ValidateBackupOptions {
  builtInDecks: IdentifiedRecord[];
  builtInSpreads: IdentifiedRecord[];
  onProgress: ProgressListener;
}

/** Reads and checks every record and image, and stores nothing. Rejects with `BackupError`. */
export async function validateBackup(
  file: RandomAccessFile,
  { builtInDecks, builtInSpreads, onProgress }: ValidateBackupOptions,
): Promise<BackupArchive> {
  const archive = await openBackupArchive(file);
  const { manifest, records, pageCount, imageFileNames } = archive;
  assertCount('imageFileCount', manifest.imageFileCount, imageFileNames.size);
  const deckIds = collectUniqueIds([...builtInDecks, ...records.decks]);
  const spreadIds = collectUniqueIds([...builtInSpreads, ...records.spreads]);
  const reportStep = createStepReporter(pageCount + imageFileNames.size, onProgress);

  let readingCount = 0;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    for (const { id, deckId, spreadId } of await archive.readReadingPage(pageIndex)) {
      if (!deckIds.has(deckId) || !spreadIds.has(spreadId)) {
        throw new BackupError(
          'missingReference',
          `Reading ${id} references unknown deck ${deckId} or spread ${spreadId}.`,
        );
      }
      readingCount++;
    }
    await reportStep();
  }
  assertCount('readingCount', manifest.readingCount, readingCount);

  for (const fileName of imageFileNames) {
    await archive.readImage(fileName);
    await reportStep();
  }
  return archive;
}

function collectUniqueIds(records: IdentifiedRecord[]): Set<string> {
  const ids = new Set<string>();
  for (const { id } of records) {
    if (ids.has(id)) throw new BackupError('invalidRecord', `Id ${id} is already in use.`);
    ids.add(id);
  }
  return ids;
}

function assertCount(name: string, expectedCount: number, actualCount: number): void {
  if (actualCount !== expectedCount) {
    throw new BackupError('corrupt', `${name} is ${expectedCount}, but found ${actualCount}.`);
  }
}
