import { parseDailyReadingId } from '@/domain/daily-draw/dailyReading';
import { draftStrings } from '@/strings/readings';

/** Returns the name of the spread, or "Daily cards" for a daily draw. */
export function getReadingName(id: string, spreadName: string): string {
  return parseDailyReadingId(id) ? draftStrings.dailyTitle : spreadName;
}

export function getReadingTitle(reading: {
  id: string;
  question: string;
  spreadName: string;
}): string {
  return reading.question.trim() || getReadingName(reading.id, reading.spreadName);
}
