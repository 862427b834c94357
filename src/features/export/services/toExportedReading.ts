import { getCard } from '@/content/cards';
import type { Reading } from '@/domain/entities/Reading';
import type { ExportedReading } from '@/domain/export/ExportedReading';
import { normalizeExportText } from '@/domain/export/normalizeExportText';
import { getItemAt } from '@/domain/getItemAt';
import { getReadingName } from '@/features/readings/services/getReadingTitle';

/** Copies, field by field, what a client may see of a complete reading. */
export function toExportedReading(
  reading: Omit<Reading, 'privateNotes'>,
  readerName: string,
): ExportedReading {
  return {
    title: normalizeExportText(getReadingName(reading.id, reading.spread.name)),
    createdAt: reading.createdAt,
    clientName: normalizeExportText(reading.clientName),
    readerName: normalizeExportText(readerName),
    question: normalizeExportText(reading.question),
    notes: normalizeExportText(reading.notes),
    cards: reading.spread.positions.map(({ x, y, label }, index) => {
      const { number, name } = getCard(getItemAt(reading.placements, index));
      return { x, y, cardNumber: number, cardName: name, label: normalizeExportText(label) };
    }),
  };
}
