import type { CardNote } from '@/domain/entities/CardNote';
import type { CustomDeck } from '@/domain/entities/Deck';
import type { LessonCompletion } from '@/domain/entities/LessonCompletion';
import type { PracticeRecord } from '@/domain/entities/PracticeRecord';
import type { SavedPair } from '@/domain/entities/SavedPair';
import type { CustomSpread } from '@/domain/entities/Spread';

import type { ReadingRepository } from './ReadingRepository';
import type { DeletableRecordRepository, RecordRepository } from './RecordRepository';
import type { SettingsRepository } from './SettingsRepository';

export interface Repositories {
  settings: SettingsRepository;
  readings: ReadingRepository;
  /** Oldest first. Deleting a deck that a reading uses is rejected. */
  decks: DeletableRecordRepository<CustomDeck>;
  /** Oldest first. Deleting a spread that a reading uses is rejected. */
  spreads: DeletableRecordRepository<CustomSpread>;
  /** Oldest first. */
  savedPairs: DeletableRecordRepository<SavedPair>;
  cardNotes: RecordRepository<CardNote>;
  lessonCompletions: RecordRepository<LessonCompletion>;
  practiceRecords: RecordRepository<PracticeRecord>;
}

export type DatabaseOperation<Result> = (repositories: Repositories) => Promise<Result>;

/**
 * Operations run one at a time, in call order, so an operation must not start another and wait for
 * it. A write that finds the disk full rejects with `StorageFullError`.
 */
export interface Database {
  /** Runs reads. */
  runQuery<Result>(operation: DatabaseOperation<Result>): Promise<Result>;
  /** Runs writes, and keeps none of them if `operation` rejects. */
  runInTransaction<Result>(operation: DatabaseOperation<Result>): Promise<Result>;
  /** Deletes everything that the user stored. */
  reset(): Promise<void>;
}
