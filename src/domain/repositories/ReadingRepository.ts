import type { Reading, ReadingSummary } from '@/domain/entities/Reading';

export const READING_PAGE_SIZE = 30;

/** A deck or spread that readings refer to. */
export type ReadingDependency = { deckId: string } | { spreadId: string };

/** A reading must match every field that is set. */
export interface ReadingFilter {
  /** Each word must occur in the question, the client name, either notes field or a card name. */
  searchText?: string;
  spreadId?: string;
  deckId?: string;
  /** Compared without regard to case, accents or white space. */
  clientName?: string;
}

export type ReadingCursor = Pick<Reading, 'createdAt' | 'id'>;

export interface ReadingPageRequest {
  filter: ReadingFilter;
  /** The last reading of the previous page, or null for the first page. */
  cursor: ReadingCursor | null;
  limit: number;
}

export interface ReadingRepository {
  findById(id: string): Promise<Reading | null>;
  /** Most recently updated first. */
  listDrafts(): Promise<Reading[]>;
  countSaved(): Promise<number>;
  /** Returns one page of saved readings, newest first. */
  listSummaries(request: ReadingPageRequest): Promise<ReadingSummary[]>;
  /** Returns the latest trimmed spelling of each client of a saved reading, most recent first. */
  listClientNames(): Promise<string[]>;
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
