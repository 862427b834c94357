import { format } from 'date-fns/format';

import type { ReadingSummary } from '@/domain/entities/Reading';

export type ReadingListItem =
  | { type: 'month'; key: string; title: string }
  | { type: 'reading'; key: string; summary: ReadingSummary };

/** Inserts a heading before the first reading of each local month. `summaries` must be sorted. */
export function insertMonthHeadings(summaries: ReadingSummary[]): ReadingListItem[] {
  const items: ReadingListItem[] = [];
  let previousMonthIndex: number | undefined;
  for (const summary of summaries) {
    const date = new Date(summary.createdAt);
    const monthIndex = date.getFullYear() * 12 + date.getMonth();
    if (monthIndex !== previousMonthIndex) {
      items.push({ type: 'month', key: `month-${monthIndex}`, title: format(date, 'MMMM yyyy') });
    }
    items.push({ type: 'reading', key: summary.id, summary });
    previousMonthIndex = monthIndex;
  }
  return items;
}
