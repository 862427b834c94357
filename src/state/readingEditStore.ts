import { create } from 'zustand';

import type { Reading } from '@/domain/entities/Reading';

/** A changed reading that is not in the database yet. Screens show it in place of the stored row. */
export interface ReadingEdit {
  reading: Reading;
  writeError: Error | null;
}

interface ReadingEditState {
  editsById: Partial<Record<string, ReadingEdit>>;
}

export const useReadingEditStore = create<ReadingEditState>(() => ({ editsById: {} }));

/** Shows `reading` at once, and queues it for `useReadingWriter`. Staging again retries a write. */
export function stageReading(reading: Reading): void {
  setReadingEdit(reading.id, { reading, writeError: null });
}

export function setReadingEdit(readingId: string, edit: ReadingEdit | undefined): void {
  useReadingEditStore.setState(({ editsById }) => ({
    editsById: { ...editsById, [readingId]: edit },
  }));
}

export function getReadingEdit(readingId: string): ReadingEdit | undefined {
  return useReadingEditStore.getState().editsById[readingId];
}

export function clearReadingEdits(): void {
  useReadingEditStore.setState({ editsById: {} });
}

/** Stages `reading`, then resolves to whether it was stored. */
export function storeReading(reading: Reading): Promise<boolean> {
  stageReading(reading);
  return new Promise((resolve) => {
    const unsubscribe = useReadingEditStore.subscribe(({ editsById }) => {
      const edit = editsById[reading.id];
      if (edit && !edit.writeError) return;
      unsubscribe();
      resolve(!edit);
    });
  });
}
