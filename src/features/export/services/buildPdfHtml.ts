import type { ExportedCard, ExportedReading } from '@/domain/export/ExportedReading';
import type { PdfPage } from '@/domain/export/fitPdfPage';
import { isLegendStacked, splitNoteColumns } from '@/domain/export/measurePdfText';
import { exportedStrings } from '@/strings/exports';

import { buildPdfStyleSheet } from './buildPdfStyleSheet';
import { formatExportDate } from './formatExportDate';

function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function buildDetails({ createdAt, clientName, readerName }: ExportedReading): string {
  const details = [
    { heading: exportedStrings.date, text: formatExportDate(createdAt) },
    { heading: exportedStrings.client, text: clientName },
    { heading: exportedStrings.reader, text: readerName },
  ]
    .filter(({ text }) => text)
    .map(({ heading, text }) => `<div><h2>${heading}</h2><p>${escapeHtml(text)}</p></div>`);
  return `<div class="columns details">${details.join('')}</div>`;
}

function buildQuestion(question: string): string {
  if (!question) return '';
  return `<section><h2>${exportedStrings.question}</h2><p class="question">${escapeHtml(question)}</p></section>`;
}

function buildLegend(cards: ExportedCard[]): string {
  const entries = cards.map(
    ({ cardName, label }, index) =>
      `<div class="entry"><span class="number">${index + 1}</span><p><b>${escapeHtml(cardName)}</b> ${escapeHtml(label)}</p></div>`,
  );
  const variant = isLegendStacked(cards) ? 'stacked' : 'inline';
  return `<section class="columns legend ${variant}">${entries.join('')}</section>`;
}

function buildNotes(notes: string): string {
  if (!notes) return '';
  const columns = splitNoteColumns(notes).map((text) => `<p>${escapeHtml(text)}</p>`);
  return `<section><h2>${exportedStrings.notes}</h2><div class="columns notes">${columns.join('')}</div></section>`;
}

/** Returns a document that needs no script, file or font. `imageBase64` is a JPEG of `page.image`. */
export function buildPdfHtml(reading: ExportedReading, page: PdfPage, imageBase64: string): string {
  const title = escapeHtml(reading.title);
  return `<!DOCTYPE html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<title>${title}</title>
<style>${buildPdfStyleSheet(page)}</style>
</head>
<body>
<main>
<h1>${title}</h1>
${buildDetails(reading)}
${buildQuestion(reading.question)}
<section><img alt="${title}" src="data:image/jpeg;base64,${imageBase64}"></section>
${buildLegend(reading.cards)}
${buildNotes(reading.notes)}
</main>
</body>
</html>`;
}
