import type { PageSize, Printer } from '@/domain/services/Printer';

/** Gives the phone's HTML the page size that expo-print receives as an option. */
export function addPageSize(html: string, { width, height }: PageSize): string {
  return html.replace('</head>', `<style>@page { size: ${width}pt ${height}pt; }</style></head>`);
}

/** A page cannot make a PDF by itself, so the file holds the HTML until `openPrintDialog`. */
export const browserPrinter: Printer = {
  printPdf: async (html, pageSize) => new TextEncoder().encode(addPageSize(html, pageSize)),
};

/** Opens the browser's print dialog, where "Save as PDF" gives the file that a phone would share. */
export async function openPrintDialog(file: File): Promise<void> {
  document.querySelector('#print-frame')?.remove();
  const frame = document.createElement('iframe');
  frame.id = 'print-frame';
  frame.title = file.name;
  frame.hidden = true;
  frame.srcdoc = await file.text();
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
}
