import type { ExportedCard, ExportedReading } from './ExportedReading';
import { measureTextHeight } from './measureText';
import { getColumnWidth, PDF_METRICS, type PdfTextStyles } from './pdfMetrics';

const MAX_STACKED_CARD_COUNT = 15;
const LINES_PER_NOTE_COLUMN = 60;
/** Keeps 5,000 characters of one-letter lines under the 14,400 points that PDF viewers accept. */
const MAX_NOTE_COLUMN_COUNT = 5;

const { sectionGap, headingGap, rulePadding, ruleWidth } = PDF_METRICS;

/** A short legend sets each label under its card name; a long one sets them on one line. */
export function isLegendStacked(cards: ExportedCard[]): boolean {
  return cards.length <= MAX_STACKED_CARD_COUNT;
}

/** Splits notes of many lines into columns. WebKit ignores CSS columns when it prints. */
export function splitNoteColumns(notes: string): string[] {
  const lines = notes.split('\n');
  const columnCount = Math.min(
    Math.ceil(lines.length / LINES_PER_NOTE_COLUMN),
    MAX_NOTE_COLUMN_COUNT,
  );
  return splitChunks(lines, Math.ceil(lines.length / columnCount)).map((column) =>
    column.join('\n').trim(),
  );
}

/** Returns an upper bound of the height of everything on the page but the spread image. */
export function measurePdfText(reading: ExportedReading, width: number, styles: PdfTextStyles) {
  const { title, question, cards, notes } = reading;
  const headingHeight = sectionGap + styles.overline.lineHeight + headingGap;
  const sectionHeights = [
    measureTextHeight(title, width, styles.title),
    measureDetails(reading, width, styles),
    question ? headingHeight + measureTextHeight(question, width, styles.question) : 0,
    sectionGap + measureLegend(cards, width, styles),
    notes ? headingHeight + measureNotes(notes, width, styles) : 0,
  ];
  return sumValues(sectionHeights);
}

function measureDetails(reading: ExportedReading, width: number, styles: PdfTextStyles): number {
  const columnWidth = getColumnWidth(width, PDF_METRICS.detailColumnCount);
  const nameHeights = [reading.clientName, reading.readerName].map((name) =>
    measureTextHeight(name, columnWidth, styles.body),
  );
  return 2 * headingGap + ruleWidth + styles.overline.lineHeight + Math.max(...nameHeights);
}

function measureLegend(cards: ExportedCard[], width: number, styles: PdfTextStyles): number {
  const { legendColumnCount, positionNumberWidth } = PDF_METRICS;
  const textWidth = getColumnWidth(width, legendColumnCount) - positionNumberWidth;
  const measureEntry = ({ cardName, label }: ExportedCard) =>
    isLegendStacked(cards)
      ? 2 * rulePadding +
        styles.cardName.lineHeight +
        measureTextHeight(label, textWidth, styles.body)
      : measureTextHeight(`${cardName} · ${label}`, textWidth, styles.body);

  const rows = splitChunks(cards, legendColumnCount);
  return sumValues(rows.map((row) => ruleWidth + Math.max(...row.map(measureEntry))));
}

function measureNotes(notes: string, width: number, styles: PdfTextStyles): number {
  const columns = splitNoteColumns(notes);
  const columnWidth = getColumnWidth(width, columns.length);
  return Math.max(...columns.map((text) => measureTextHeight(text, columnWidth, styles.body)));
}

function splitChunks<Item>(items: Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}
