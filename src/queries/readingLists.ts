import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import {
  READING_PAGE_SIZE,
  type ReadingCursor,
  type ReadingDependency,
  type ReadingFilter,
} from '@/domain/repositories/ReadingRepository';
import { useServices } from '@/services/useServices';
import { setReadingEdit } from '@/state/readingEditStore';

import { getReadingKey } from './readingKey';

/**
 * The key prefix of every query over many readings. Each typed character invalidates it, so those
 * queries subscribe only while their screen is focused, and reload when it is focused again.
 */
export const READING_LISTS_KEY = ['readingLists'];

export function useDrafts() {
  const { database } = useServices();
  return useQuery({
    queryKey: [...READING_LISTS_KEY, 'drafts'],
    queryFn: () => database.runQuery(({ readings }) => readings.listDrafts()),
    meta: { showsReloadError: true },
    subscribed: useIsFocused(),
  });
}

export function useSavedReadingCount() {
  const { database } = useServices();
  return useQuery({
    queryKey: [...READING_LISTS_KEY, 'savedCount'],
    queryFn: () => database.runQuery(({ readings }) => readings.countSaved()),
    subscribed: useIsFocused(),
  });
}

/** Keeps the previous results while those of a new `filter` load. */
export function useSavedReadings(filter: ReadingFilter) {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: [...READING_LISTS_KEY, 'summaries', filter],
    queryFn: ({ pageParam: cursor }) =>
      database.runQuery(({ readings }) =>
        readings.listSummaries({ filter, cursor, limit: READING_PAGE_SIZE }),
      ),
    initialPageParam: null as ReadingCursor | null,
    getNextPageParam: (lastPage) => lastPage[READING_PAGE_SIZE - 1],
    placeholderData: keepPreviousData,
    meta: { showsReloadError: true },
    subscribed: useIsFocused(),
  });
}

export function useClientNames() {
  const { database } = useServices();
  return useQuery({
    queryKey: [...READING_LISTS_KEY, 'clientNames'],
    queryFn: () => database.runQuery(({ readings }) => readings.listClientNames()),
    subscribed: useIsFocused(),
  });
}

/** The count is never cached, because it decides what a deletion removes. */
export function useDependentReadingCount(dependency: ReadingDependency) {
  const { database } = useServices();
  return useQuery({
    queryKey: [...READING_LISTS_KEY, 'dependentCount', dependency],
    queryFn: () => database.runQuery(({ readings }) => readings.countDependents(dependency)),
    gcTime: 0,
  });
}

export function useDeleteReading() {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (readingId: string) =>
      database.runInTransaction(({ readings }) => readings.delete(readingId)),
    onSuccess: (_, readingId) => {
      setReadingEdit(readingId, undefined);
      // A link can open one reading twice. Not awaited, so that the caller's screen closes first.
      void queryClient.invalidateQueries({ queryKey: getReadingKey(readingId) });
      return queryClient.invalidateQueries({ queryKey: READING_LISTS_KEY });
    },
  });
}
