import { parseDailyReadingId } from '@/domain/daily-draw/dailyReading';
import type { Reading } from '@/domain/entities/Reading';
import { draftStrings } from '@/strings/readings';

/** Returns the name of the spread, or "Daily cards" for a daily draw. */
export function getReadingName(id: string, spreadName: string): string {
  return parseDailyReadingId(id) ? draftStrings.dailyTitle : spreadName;
}

export function getReadingTitle({ id, question, spread }: Reading): string {
  return question.trim() || getReadingName(id, spread.name);
}
