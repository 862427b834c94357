import { queryOptions, useMutation, useQueryClient, useSuspenseQuery } from '@tanstack/react-query';

import type { AppSettings } from '@/domain/entities/AppSettings';
import type { Database } from '@/domain/repositories/Database';
import { useServices } from '@/services/useServices';

const SETTINGS_KEY = ['settings'];

export function getSettingsQuery(database: Database) {
  return queryOptions({
    queryKey: SETTINGS_KEY,
    queryFn: () => database.runQuery(({ settings }) => settings.get()),
  });
}

/** Never suspends, because the root layout loads the settings before any screen. */
export function useSettings(): AppSettings {
  return useSuspenseQuery(getSettingsQuery(useServices().database)).data;
}

export function useUpdateSettings() {
  const { database, clock } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes: Partial<AppSettings>) =>
      database.runInTransaction(({ settings }) =>
        settings.update(changes, clock.getNow().getTime()),
      ),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SETTINGS_KEY }),
  });
}
