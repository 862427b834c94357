import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Database } from '@/domain/repositories/Database';
import type { LoadedReading } from '@/queries/reading';
import { getReadingKey } from '@/queries/readingKey';
import { READING_LISTS_KEY } from '@/queries/readingLists';
import { useServices } from '@/services/useServices';
import {
  getReadingEdit,
  setReadingEdit,
  useReadingEditStore,
  type ReadingEdit,
} from '@/state/readingEditStore';

/** Writes each staged reading to its row at once, so that killing the app loses nothing. */
export function useReadingWriter(): void {
  const { database } = useServices();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      useReadingEditStore.subscribe((state, previousState) => {
        for (const [readingId, edit] of Object.entries(state.editsById)) {
          const isNewEdit = edit && !edit.writeError && edit !== previousState.editsById[readingId];
          if (isNewEdit) void writeEdit(edit, database, queryClient);
        }
      }),
    [database, queryClient],
  );
}

async function writeEdit(edit: ReadingEdit, database: Database, queryClient: QueryClient) {
  const { reading } = edit;
  const isLatestEdit = () => getReadingEdit(reading.id) === edit;
  try {
    await database.runInTransaction(async ({ readings }) => {
      // Fast typing queues edits faster than they are written, and only the last one matters.
      if (isLatestEdit()) await readings.save(reading);
    });
  } catch (error) {
    if (isLatestEdit()) setReadingEdit(reading.id, { reading, writeError: error as Error });
    return;
  }
  if (!isLatestEdit()) return;

  // Unlike setQueryData, this creates no cache entry for a reading whose screens have closed.
  queryClient.setQueriesData<LoadedReading>(
    { queryKey: getReadingKey(reading.id) },
    { reading, isStored: true },
  );
  setReadingEdit(reading.id, undefined);
  void queryClient.invalidateQueries({ queryKey: READING_LISTS_KEY });
}
