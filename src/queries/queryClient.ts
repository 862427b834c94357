import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  // All data is local: airplane mode must pause nothing, and only the app's writes make data stale.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Reloads everything, after a write that can touch any table. */
export function reloadAllQueries(queryClient: QueryClient): Promise<void> {
  queryClient.removeQueries({ type: 'inactive' });
  return queryClient.invalidateQueries();
}
