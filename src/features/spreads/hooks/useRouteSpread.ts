import { useLocalSearchParams } from 'expo-router';

import type { Spread } from '@/domain/entities/Spread';
import { useSpreads } from '@/queries/spreads';

/** Returns the spread that the route's `id` parameter names. */
export function useRouteSpread(): Spread | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useSpreads().find((spread) => spread.id === id);
}
