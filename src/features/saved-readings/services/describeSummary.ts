import { format } from 'date-fns/format';

import type { ReadingSummary } from '@/domain/entities/Reading';
import { getReadingName } from '@/features/readings/services/getReadingTitle';

export function getSummaryTitle({ id, question, spreadName }: ReadingSummary): string {
  return question.trim() || getReadingName(id, spreadName);
}

/** Returns the spread, client and date. The spread is omitted when it is already the title. */
export function getSummaryDetails(summary: ReadingSummary): string {
  const { spreadName, clientName, createdAt } = summary;
  const isSpreadTitle = getSummaryTitle(summary) === spreadName;
  return [isSpreadTitle ? '' : spreadName, clientName.trim(), format(createdAt, 'd MMM')]
    .filter(Boolean)
    .join(' · ');
}
