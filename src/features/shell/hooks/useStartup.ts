import { useQueries } from '@tanstack/react-query';
import { useFonts } from 'expo-font';

import { getDecksQuery } from '@/queries/decks';
import { getSettingsQuery } from '@/queries/settings';
import { getSpreadsQuery } from '@/queries/spreads';
import { useServices } from '@/services/useServices';
import { FONT_ASSETS } from '@/theme/fonts';

/** Loads the fonts and the data that every screen reads, and keeps that data in the cache. */
export function useStartup() {
  const { database } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const queries = useQueries({
    queries: [getSettingsQuery(database), getDecksQuery(database), getSpreadsQuery(database)],
  });
  const [settingsQuery] = queries;
  const areFontsSettled = areFontsLoaded || fontError !== null;

  return {
    isLoading: !areFontsSettled || queries.some((query) => query.isPending),
    databaseError: queries.find((query) => query.isLoadingError)?.error,
    appearance: settingsQuery.data?.appearance ?? 'system',
    retry: () => queries.forEach((query) => query.refetch()),
  };
}
