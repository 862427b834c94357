import { format } from 'date-fns/format';

import application from '@/constants/application.json';
import { ROUTES } from '@/constants/routes';
import { getCard } from '@/content/cards';
import { toDateKey } from '@/domain/daily-draw/dateKey';
import { drawDailyCards } from '@/domain/daily-draw/drawDailyCards';
import { listSnapshotDates } from '@/domain/widget/listSnapshotDates';
import type { WidgetDay } from '@/domain/widget/WidgetSnapshot';
import { widgetStrings } from '@/strings/widget';

/** Keeps each run of draws well inside one frame on a phone. */
const DAYS_PER_CHUNK = 16;

export function createWidgetDay(date: Date): WidgetDay {
  const dateKey = toDateKey(date);
  const title = format(date, 'EEEE d MMMM');
  const cardNumbers = drawDailyCards(dateKey).cards;
  const cardNames = cardNumbers.map((cardNumber) => getCard(cardNumber).name);
  return {
    title,
    accessibilityLabel: widgetStrings.drawLabel(title, cardNames),
    url: `${application.scheme}:/${ROUTES.daily(dateKey)}`,
    cardNumbers,
  };
}

/** Draws the snapshot's days by date key, and yields to the event loop between chunks. */
export async function createWidgetDays(today: Date): Promise<Record<string, WidgetDay>> {
  const daysByDateKey: Record<string, WidgetDay> = {};
  for (const [index, date] of listSnapshotDates(today).entries()) {
    if (index % DAYS_PER_CHUNK === 0) await new Promise((resolve) => setTimeout(resolve));
    daysByDateKey[toDateKey(date)] = createWidgetDay(date);
  }
  return daysByDateKey;
}
