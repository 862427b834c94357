import { format } from 'date-fns/format';

import type { ReadingSummary } from '@/domain/entities/Reading';
import { getReadingTitle } from '@/features/readings/services/getReadingTitle';

/** Returns the spread, client and date. The spread is omitted when it is already the title. */
export function getSummaryDetails(summary: ReadingSummary): string {
  const { spreadName, clientName, createdAt } = summary;
  const isSpreadTitle = getReadingTitle(summary) === spreadName;
  return [isSpreadTitle ? '' : spreadName, clientName.trim(), format(createdAt, 'd MMM')]
    .filter(Boolean)
    .join(' · ');
}
