import { fireEvent } from '@testing-library/react-native';

import { StorageFullError } from '@/domain/errors';
import { buildReading } from '@test/factories/buildReading';
import { getExportTexts, loadExportImages } from '@test/support/exportView';
import { flushUpdates, pressButton, renderAppWith, screen } from '@test/support/renderApp';

const READING = buildReading({
  question: 'What about the new post?',
  clientName: 'Anna',
  notes: 'Good news travels.',
  privateNotes: 'She seemed anxious.',
});

async function openExportSheet(reading = READING, settings = {}) {
  const services = await renderAppWith({ readings: [reading], settings }, '/readings/reading-1');
  await pressButton('Export');
  return services;
}

async function exportPdf() {
  await pressButton(/Export PDF/);
  await loadExportImages();
}

function getPrintedText({ printer }): string {
  const [html] = printer.printPdf.mock.lastCall;
  return html
    .split('<main>')[1]
    .replace(/(<[^>]+>|\s)+/g, ' ')
    .trim();
}

test('acceptance check 9: Export PDF shares a page of cards, labels, question and notes', async () => {
  const services = await openExportSheet(READING, { readerName: 'Marie' });

  await exportPdf();

  expect(services.sharing.sharedFiles).toMatchObject([
    { fileName: 'Three Cards 2027-01-09.pdf', mimeType: 'application/pdf' },
  ]);
  expect(services.printer.printPdf).toHaveBeenCalledWith(
    expect.stringContaining('src="data:image/jpeg;base64,Y2FwdHVyZWQgaW1hZ2U="'),
    expect.objectContaining({ width: 595, height: 842 }),
  );
  expect(getPrintedText(services)).toBe(
    'Three Cards Date 9 January 2027 For Anna Read by Marie Question What about the new post? ' +
      '1 Book Subject 2 Birds Detail 3 Ship Outcome Notes Good news travels.',
  );
});

test('keeps private notes out of the document and its picture', async () => {
  const { printer } = await openExportSheet();

  await pressButton(/Export PDF/);
  expect(getExportTexts()).toEqual(['1', '2', '3']);
  await loadExportImages();

  expect(printer.printPdf.mock.lastCall[0]).not.toContain('anxious');
});

test('omits the headings of empty fields', async () => {
  const services = await openExportSheet(buildReading({ spreadId: 'single-card', notes: ' \n' }));

  await exportPdf();

  expect(getPrintedText(services)).toBe('Single Card Date 9 January 2027 1 Book Theme');
});

test('escapes markup in every text that the reader typed', async () => {
  const markup = '"><script>&';
  const positions = READING.spread.positions.map((position) => ({ ...position, label: markup }));
  const spread = { ...READING.spread, name: markup, positions };
  const reading = { ...READING, spread, question: markup, clientName: markup, notes: markup };
  const { printer } = await openExportSheet(reading, { readerName: markup });

  await exportPdf();

  const [html] = printer.printPdf.mock.lastCall;
  expect(html).not.toContain('<script');
  expect(html).toContain('<h1>&#34;&#62;&#60;script&#62;&#38;</h1>');
});

test('prints on the paper size from Settings', async () => {
  const { printer } = await openExportSheet(READING, { paperSize: 'letter' });

  await exportPdf();

  expect(printer.printPdf.mock.lastCall[1]).toMatchObject({ width: 612, height: 792 });
});

test('shares once after a double tap', async () => {
  const { sharing } = await openExportSheet();

  fireEvent.press(screen.getByRole('button', { name: /Export PDF/ }));
  await exportPdf();

  expect(sharing.shareFile).toHaveBeenCalledTimes(1);
});

test('shares nothing when the sheet is closed during printing', async () => {
  const { printer, sharing } = await openExportSheet();
  let finishPrinting;
  printer.printPdf.mockReturnValue(new Promise((resolve) => (finishPrinting = resolve)));
  await exportPdf();

  await pressButton('Close');
  finishPrinting(Uint8Array.of(1));
  await flushUpdates();

  expect(sharing.shareFile).not.toHaveBeenCalled();
});

test('names a full disk and leaves no partial file', async () => {
  const { exportFiles } = await openExportSheet();
  exportFiles.writeError = new StorageFullError();

  await exportPdf();

  expect(screen.getByText('Your phone is out of space. Free some, then retry.')).toBeOnTheScreen();
  expect(exportFiles.files.size).toBe(0);
});

test('shares the PDF on Retry after printing fails', async () => {
  const { printer, sharing } = await openExportSheet();
  printer.printPdf.mockRejectedValueOnce(new Error('The web view was terminated.'));
  await exportPdf();
  expect(screen.getByText('The PDF couldn’t be made.')).toBeOnTheScreen();

  await pressButton('Retry');
  await loadExportImages();

  expect(sharing.sharedFiles).toHaveLength(1);
});

test('reports a share sheet that does not open', async () => {
  const { sharing } = await openExportSheet();
  sharing.shareFile.mockRejectedValueOnce(new Error('Another share request is being processed.'));

  await exportPdf();

  expect(screen.getByText('The share sheet didn’t open.')).toBeOnTheScreen();
});
