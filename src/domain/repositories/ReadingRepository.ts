import type { Reading } from '@/domain/entities/Reading';

/** A deck or spread that readings refer to. */
export type ReadingDependency = { deckId: string } | { spreadId: string };

export interface ReadingRepository {
  findById(id: string): Promise<Reading | null>;
  /** Most recently updated first. */
  listDrafts(): Promise<Reading[]>;
  countSaved(): Promise<number>;
  /** Inserts or replaces `reading`. Rejects when its deck or spread does not exist. */
  save(reading: Reading): Promise<void>;
  delete(id: string): Promise<void>;
  /** Counts saved readings and drafts. */
  countDependents(dependency: ReadingDependency): Promise<number>;
  deleteDependents(dependency: ReadingDependency): Promise<void>;
  moveToDeck(sourceDeckId: string, targetDeckId: string, updatedAt: number): Promise<void>;
  /** Counts saved readings and drafts. */
  countAll(): Promise<number>;
  /** Returns saved readings and drafts in id order. An empty `afterId` starts at the first. */
  listAfterId(afterId: string, limit: number): Promise<Reading[]>;
  /** Returns `updatedAt` by id. Ids that are not stored are absent. */
  getUpdateTimes(ids: string[]): Promise<Map<string, number>>;
}
