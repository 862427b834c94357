import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { toDateKey } from '@/domain/daily-draw/dateKey';
import type { Clock } from '@/domain/services/Clock';
import { useServices } from '@/services/useServices';

/** Returns the local date as YYYYMMDD. It changes at midnight and on return to the foreground. */
export function useTodayKey(): string {
  const { clock } = useServices();
  const subscribe = useCallback((onChange: () => void) => watchDate(clock, onChange), [clock]);
  return useSyncExternalStore(subscribe, () => toDateKey(clock.getNow()));
}

function watchDate(clock: Clock, onChange: () => void): () => void {
  let midnightTimeout: ReturnType<typeof setTimeout> | undefined;

  function checkDate() {
    onChange();
    const now = clock.getNow();
    clearTimeout(midnightTimeout);
    midnightTimeout = setTimeout(checkDate, startOfDay(addDays(now, 1)).getTime() - now.getTime());
  }

  checkDate();
  // Timers pause in the background, and the time zone can change there.
  const subscription = AppState.addEventListener('change', checkDate);
  return () => {
    clearTimeout(midnightTimeout);
    subscription.remove();
  };
}
