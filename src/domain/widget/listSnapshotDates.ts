import { addDays } from 'date-fns/addDays';

const UPCOMING_DAY_COUNT = 366;
/** Time zones span 26 hours, so travel can move the local date back by up to two days. */
const PAST_DAY_COUNT = 2;

/** Returns one date for each local day that a snapshot written on `today` covers. */
export function listSnapshotDates(today: Date): Date[] {
  return Array.from({ length: PAST_DAY_COUNT + UPCOMING_DAY_COUNT }, (_, index) =>
    addDays(today, index - PAST_DAY_COUNT),
  );
}
