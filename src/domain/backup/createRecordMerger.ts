import type { RecordRepository } from '@/domain/repositories/RecordRepository';

export interface MergeCounts {
  addedCount: number;
  updatedCount: number;
  /** Records whose stored copy is as new or newer. */
  keptCount: number;
}

interface TimestampedRecord {
  updatedAt: number;
}

type RecordKey = string | number;

/** Saves a record when it is absent or strictly newer, and counts the outcomes in `counts`. */
export function createRecordMerger() {
  const counts: MergeCounts = { addedCount: 0, updatedCount: 0, keptCount: 0 };

  async function mergeRecords<Item extends TimestampedRecord>(
    records: Item[],
    getKey: (record: Item) => RecordKey,
    storedUpdateTimes: Iterable<[RecordKey, number]>,
    save: (record: Item) => Promise<void>,
  ) {
    const updateTimes = new Map(storedUpdateTimes);
    for (const record of records) {
      const storedUpdatedAt = updateTimes.get(getKey(record));
      if (storedUpdatedAt !== undefined && storedUpdatedAt >= record.updatedAt) {
        counts.keptCount++;
        continue;
      }
      await save(record);
      updateTimes.set(getKey(record), record.updatedAt);
      counts[storedUpdatedAt === undefined ? 'addedCount' : 'updatedCount']++;
    }
  }

  async function mergeIntoRepository<Item extends TimestampedRecord>(
    records: Item[],
    getKey: (record: Item) => RecordKey,
    repository: RecordRepository<Item>,
  ) {
    const updateTimes = (await repository.list()).map((record): [RecordKey, number] => [
      getKey(record),
      record.updatedAt,
    ]);
    await mergeRecords(records, getKey, updateTimes, (record) => repository.save(record));
  }

  return { counts, mergeRecords, mergeIntoRepository };
}
