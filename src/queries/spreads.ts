import { queryOptions, useSuspenseQuery } from '@tanstack/react-query';

import { BUILT_IN_SPREADS } from '@/content/spreads';
import type { Spread } from '@/domain/entities/Spread';
import type { Database } from '@/domain/repositories/Database';
import { useServices } from '@/services/useServices';

export const SPREADS_KEY = ['spreads'];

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
