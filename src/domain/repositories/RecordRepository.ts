/** Stores a collection that is small enough to load whole. */
export interface RecordRepository<StoredRecord> {
  list(): Promise<StoredRecord[]>;
  /** Inserts `record`, or replaces the record with the same key. */
  save(record: StoredRecord): Promise<void>;
}

export interface DeletableRecordRepository<StoredRecord> extends RecordRepository<StoredRecord> {
  delete(id: string): Promise<void>;
}
