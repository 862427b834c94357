import { deleteImageFiles, runWithImageLock } from '@/domain/decks/imageFiles';
import type { SavedPair } from '@/domain/entities/SavedPair';
import type { Database, Repositories } from '@/domain/repositories/Database';
import type { ImageStorage } from '@/domain/services/ImageStorage';
import type { RandomSource } from '@/domain/services/RandomSource';

import { getReferencedFileNames } from './backupFormat';
import { listSettingRecords } from './backupSettings';
import { createImageRestorer, type ImageRestorer } from './createImageRestorer';
import { createRecordMerger, type MergeCounts } from './createRecordMerger';
import type { BackupArchive } from './openBackupArchive';
import { createStepReporter, type ProgressListener } from './progress';

interface RestoreBackupOptions {
  database: Database;
  imageStorage: ImageStorage;
  random: RandomSource;
  onProgress: ProgressListener;
}

export interface RestoreResult extends MergeCounts {
  writtenFileCount: number;
}

interface MergeContext {
  archive: BackupArchive;
  repositories: Repositories;
  merger: ReturnType<typeof createRecordMerger>;
}

/** Merges an archive from `validateBackup`. On failure, rows and files are left as they were. */
export function restoreBackup(
  archive: BackupArchive,
  options: RestoreBackupOptions,
): Promise<RestoreResult> {
  return runWithImageLock(() => mergeArchive(archive, options));
}

async function mergeArchive(
  archive: BackupArchive,
  { database, imageStorage, random, onProgress }: RestoreBackupOptions,
): Promise<RestoreResult> {
  const stepCount = archive.pageCount + archive.imageFileNames.size;
  const reportStep = createStepReporter(stepCount, onProgress);
  const images = await createImageRestorer({ archive, imageStorage, random, reportStep });
  const merger = createRecordMerger();

  try {
    const replacedFileNames = await database.runInTransaction(async (repositories) => {
      const context = { archive, repositories, merger };
      const fileNames = await mergeDecks(context, images);
      await mergeSavedPairs(context);
      await mergeOtherRecords(context);
      await mergeReadings(context, reportStep);
      return fileNames;
    });
    await deleteImageFiles(imageStorage, replacedFileNames);
  } catch (error) {
    await deleteImageFiles(imageStorage, images.writtenFileNames);
    throw error;
  }
  return { ...merger.counts, writtenFileCount: images.writtenFileNames.length };
}

function getId(record: { id: string }): string {
  return record.id;
}

/** Returns the names of the files that decks referenced before the merge and no longer do. */
async function mergeDecks({ archive, repositories, merger }: MergeContext, images: ImageRestorer) {
  const previousDecks = await repositories.decks.list();
  await merger.mergeIntoRepository(archive.records.decks, getId, {
    list: async () => previousDecks,
    async save(deck) {
      const storedDeck = previousDecks.find(({ id }) => id === deck.id);
      await repositories.decks.save(await images.restoreDeckImages(deck, storedDeck));
    },
  });

  const mergedDecks = await repositories.decks.list();
  await images.restoreMissingFiles(mergedDecks);
  const referencedFileNames = getReferencedFileNames(mergedDecks);
  return [...getReferencedFileNames(previousDecks)].filter(
    (fileName) => !referencedFileNames.has(fileName),
  );
}

/** A pair that was saved on two devices has two ids, and must still be listed once. */
async function mergeSavedPairs({ archive, repositories: { savedPairs }, merger }: MergeContext) {
  const getCardsKey = (pair: SavedPair) => `${pair.subjectCardNumber}+${pair.modifierCardNumber}`;
  const storedPairs = new Map((await savedPairs.list()).map((pair) => [getCardsKey(pair), pair]));
  const pairs = archive.records.savedPairs.map(
    (pair) => storedPairs.get(getCardsKey(pair)) ?? pair,
  );
  await merger.mergeIntoRepository(pairs, getId, savedPairs);
}

async function mergeOtherRecords({ archive: { records }, repositories, merger }: MergeContext) {
  const { settings, spreads, cardNotes, lessonCompletions, practiceRecords } = repositories;
  const { mergeIntoRepository, mergeRecords } = merger;
  const getCardNumber = (record: { cardNumber: number }) => record.cardNumber;
  const getLessonId = (record: { lessonId: string }) => record.lessonId;

  await mergeIntoRepository(records.spreads, getId, spreads);
  await mergeIntoRepository(records.cardNotes, getCardNumber, cardNotes);
  await mergeIntoRepository(records.lessonCompletions, getLessonId, lessonCompletions);
  await mergeIntoRepository(records.practiceRecords, getCardNumber, practiceRecords);
  await mergeRecords(
    listSettingRecords(records.settings),
    ({ key }) => key,
    Object.entries(await settings.getUpdateTimes()),
    ({ key, value, updatedAt }) => settings.update({ [key]: value }, updatedAt),
  );
}

async function mergeReadings(
  { archive, repositories: { readings }, merger }: MergeContext,
  reportStep: () => Promise<void>,
) {
  for (let pageIndex = 0; pageIndex < archive.pageCount; pageIndex++) {
    const page = await archive.readReadingPage(pageIndex);
    const updateTimes = await readings.getUpdateTimes(page.map(getId));
    await merger.mergeRecords(page, getId, updateTimes, (reading) => readings.save(reading));
    await reportStep();
  }
}
