import { format } from 'date-fns/format';
import { isExists } from 'date-fns/isExists';

/** Returns the local Gregorian date as YYYYMMDD, whatever calendar the device displays. */
export function toDateKey(date: Date): string {
  return format(date, 'yyyyMMdd');
}

/** Returns the start of the local day, or null when `dateKey` is not a real YYYYMMDD date. */
export function parseDateKey(dateKey: string): Date | null {
  if (!/^\d{8}$/.test(dateKey)) return null;
  const year = Number(dateKey.slice(0, 4));
  const monthIndex = Number(dateKey.slice(4, 6)) - 1;
  const day = Number(dateKey.slice(6));
  return isExists(year, monthIndex, day) ? new Date(year, monthIndex, day) : null;
}
