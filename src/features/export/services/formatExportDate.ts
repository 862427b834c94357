import { format } from 'date-fns/format';

export function formatExportDate(timestamp: number): string {
  return format(timestamp, 'd MMMM yyyy');
}
