import { queryOptions, useMutation, useQueryClient, useSuspenseQuery } from '@tanstack/react-query';

import { BUILT_IN_SPREADS } from '@/content/spreads';
import type { CustomSpread, Spread } from '@/domain/entities/Spread';
import type { Database } from '@/domain/repositories/Database';
import { useServices } from '@/services/useServices';

import { reloadAllQueries } from './queryClient';

const SPREADS_KEY = ['spreads'];

export function getSpreadsQuery(database: Database) {
  return queryOptions({
    queryKey: SPREADS_KEY,
    queryFn: async (): Promise<Spread[]> => [
      ...BUILT_IN_SPREADS,
      ...(await database.runQuery(({ spreads }) => spreads.list())),
    ],
  });
}

/** Never suspends, because the root layout loads the spreads before any screen. */
export function useSpreads(): Spread[] {
  return useSuspenseQuery(getSpreadsQuery(useServices().database)).data;
}

export function useSaveSpread() {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (spread: CustomSpread) =>
      database.runInTransaction(({ spreads }) => spreads.save(spread)),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SPREADS_KEY }),
  });
}

/** Without `includesReadings`, the deletion of a spread that a reading uses is rejected. */
export function useDeleteSpread(spreadId: string) {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ includesReadings }: { includesReadings: boolean }) =>
      database.runInTransaction(async ({ readings, spreads }) => {
        if (includesReadings) await readings.deleteDependents({ spreadId });
        await spreads.delete(spreadId);
      }),
    // Not awaited, so that the caller leaves the spread's screen before the spread disappears.
    onSuccess: () => void reloadAllQueries(queryClient),
  });
}
