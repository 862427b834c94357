import { notifyManager, useQueryClient, type Query, type QueryCache } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorBanner } from '@/components/common/WriteErrorBanner';
import { getReadingKey } from '@/queries/readingKey';
import { stageReading, useReadingEditStore } from '@/state/readingEditStore';
import { errorStrings } from '@/strings/errors';
import { GUTTER } from '@/theme/metrics';

/** Queries that still show their old data after a failed reload. */
const FAILED_RELOADS = {
  type: 'active',
  predicate: ({ state, meta }: Query) =>
    state.status === 'error' && state.data !== undefined && !meta?.showsReloadError,
} as const;

/** Reports what no screen does: a failed reload, and a failed write of a reading that has closed. */
export function StorageErrorBar() {
  const queryClient = useQueryClient();
  const insets = useSafeAreaInsets();
  const editsById = useReadingEditStore((state) => state.editsById);
  const hasFailedReload = useQueryCacheValue((cache) => cache.findAll(FAILED_RELOADS).length > 0);
  const unreportedEdit = useQueryCacheValue((cache) =>
    Object.values(editsById).find(
      (edit) =>
        edit?.writeError &&
        !cache.find({ queryKey: getReadingKey(edit.reading.id), type: 'active' }),
    ),
  );

  if (!unreportedEdit && !hasFailedReload) return null;
  return (
    <View className="bg-background px-4 pt-2" style={{ paddingBottom: insets.bottom + GUTTER }}>
      {unreportedEdit ? (
        <ErrorBanner
          message={errorStrings.readingWriteFailed}
          onRetry={() => stageReading(unreportedEdit.reading)}
        />
      ) : (
        <ErrorBanner
          message={errorStrings.reloadFailed}
          onRetry={() => queryClient.refetchQueries(FAILED_RELOADS)}
        />
      )}
    </View>
  );
}

function useQueryCacheValue<Value>(selectValue: (cache: QueryCache) => Value): Value {
  const cache = useQueryClient().getQueryCache();
  // The cache also changes while other components render, so its notifications are deferred.
  const subscribe = useCallback(
    (onChange: () => void) => cache.subscribe(notifyManager.batchCalls(onChange)),
    [cache],
  );
  return useSyncExternalStore(subscribe, () => selectValue(cache));
}
