import { parseISO } from 'date-fns/parseISO';
import { useEffect, useState } from 'react';

import type { WidgetDay } from '@/domain/widget/WidgetSnapshot';
import { useTodayKey } from '@/hooks/useTodayKey';

import { createWidgetDays } from '../services/createWidgetDays';

/** Leaves the JavaScript thread to the first screen and its images. */
const START_DELAY_MS = 500;

/** Draws the snapshot's days once for each date. Returns undefined until the first are ready. */
export function useWidgetDays(): Record<string, WidgetDay> | undefined {
  const todayKey = useTodayKey();
  const [days, setDays] = useState<Record<string, WidgetDay>>();

  useEffect(() => {
    const timeout = setTimeout(
      () => createWidgetDays(parseISO(todayKey)).then(setDays),
      START_DELAY_MS,
    );
    return () => clearTimeout(timeout);
  }, [todayKey]);

  return days;
}
