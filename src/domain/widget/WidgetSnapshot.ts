import { toDateKey } from '@/domain/daily-draw/dateKey';

/** All that a widget needs without the app. targets/widget/WidgetSnapshot.swift decodes it. */
export interface WidgetSnapshot {
  cardsByNumber: Record<string, WidgetCard>;
  daysByDateKey: Record<string, WidgetDay>;
}

export interface WidgetCard {
  name: string;
  imageFileName: string;
}

export interface WidgetDay {
  title: string;
  accessibilityLabel: string;
  url: string;
  cardNumbers: number[];
}

export interface WidgetDraw {
  day: WidgetDay;
  cards: WidgetCard[];
}

/** Returns the draw of the local date of `now`, or null when `snapshot` does not cover it. */
export function findWidgetDraw(snapshot: WidgetSnapshot | null, now: Date): WidgetDraw | null {
  const day = snapshot?.daysByDateKey[toDateKey(now)];
  if (!snapshot || !day) return null;
  return { day, cards: day.cardNumbers.flatMap((number) => snapshot.cardsByNumber[number] ?? []) };
}
