import { useQuery } from '@tanstack/react-query';
import { parseISO } from 'date-fns/parseISO';

import type { WidgetDay } from '@/domain/widget/WidgetSnapshot';
import { useTodayKey } from '@/hooks/useTodayKey';

import { createWidgetDays } from '../services/createWidgetDays';

/** Leaves the JavaScript thread to the first screen and its images. */
const START_DELAY_MS = 500;

/** Draws the snapshot's days once for each date. Returns undefined until they are ready. */
export function useWidgetDays(): Record<string, WidgetDay> | undefined {
  const todayKey = useTodayKey();
  return useQuery({
    queryKey: ['widgetDays', todayKey],
    async queryFn() {
      await new Promise((resolve) => setTimeout(resolve, START_DELAY_MS));
      return createWidgetDays(parseISO(todayKey));
    },
    // The days depend on the date alone, so no write makes them stale.
    staleTime: 'static',
    gcTime: 0,
  }).data;
}
