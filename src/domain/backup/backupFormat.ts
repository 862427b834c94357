// Released backups depend on these values. docs/backup-format.md describes them.
import { listImageFileNames } from '@/domain/decks/imageFiles';
import type { CustomDeck } from '@/domain/entities/Deck';

import { BackupError } from './BackupError';

export const FORMAT_NAME = 'clover-and-key-backup';
export const FORMAT_VERSION = 1;

export const MANIFEST_PATH = 'manifest.json';
export const RECORDS_PATH = 'records.json';

export const READINGS_PER_PAGE = 200;
const MAX_READING_COUNT = 100_000;

export function getImagePath(fileName: string): string {
  return `images/${fileName}`;
}

export function getReadingPagePath(pageIndex: number): string {
  return `readings/${String(pageIndex + 1).padStart(4, '0')}.json`;
}

export function countReadingPages(readingCount: number): number {
  return Math.ceil(readingCount / READINGS_PER_PAGE);
}

export function assertReadingCount(readingCount: number): void {
  if (readingCount > MAX_READING_COUNT) {
    throw new BackupError(
      'tooManyReadings',
      `readingCount ${readingCount} exceeds ${MAX_READING_COUNT}.`,
    );
  }
}

/** Returns the names of the images and thumbnails that `decks` reference. */
export function getReferencedFileNames(decks: CustomDeck[]): Set<string> {
  return new Set(decks.flatMap(listImageFileNames));
}
