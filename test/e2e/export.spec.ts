import { writeFile } from 'node:fs/promises';

import sharp from 'sharp';

import { buildCustomDeck } from '@test/factories/buildCustomDeck';
import { buildScatteredSpread } from '@test/factories/buildExportedReading';
import { buildReading } from '@test/factories/buildReading';

import { downloadWithButton, exportPdfDocument, openImagePreview } from './support/exportFlow';
import { expect, test } from './support/fixtures';
import { chooseOption } from './support/readingFlow';
import { printAndReadPdf } from './support/readPdf';

const BOARD_PATH = '/readings/reading-1';
const TEXTS = {
  question: 'What should I know about the new post?',
  clientName: 'Anna Müller',
  notes:
    'The Moon at the heart of the matter points to work that gets you noticed.\n\nBook + Birds: a secret being talked about. Ask what has not been said yet.',
  privateNotes: 'She seemed anxious.',
};

async function shareImage(app, page) {
  const file = await downloadWithButton(app, page, 'Share');
  await writeFile(test.info().outputPath('board.png'), file.bytes);
  const { format, width, height } = await sharp(file.bytes).metadata();
  return { ...file, format, size: [width, height] };
}

for (const [spreadId, deckId, spreadName, firstEntry] of [
  ['single-card', 'nocturne', 'Single Card', '1 Book Theme'],
  ['box-of-nine', 'carnival', 'Box of Nine', '1 Book Earlier thoughts'],
  ['grand-tableau-8x4', 'heirloom', 'Grand Tableau 8×4+4', '1 Book · House of Rider'],
]) {
  test(`acceptance check 9: Export PDF shares ${spreadName} as one page`, async ({ app, page }) => {
    const readings = [buildReading({ spreadId, deckId, ...TEXTS })];
    await app.open(BOARD_PATH, { readings, settings: { readerName: 'Marie Lenoir' } });

    const { fileName, html } = await exportPdfDocument(app, page);
    const pdf = await printAndReadPdf(await page.context().newPage(), html, test.info());

    expect(fileName).toBe(`${spreadName} 2027-01-09.pdf`);
    expect(pdf).toMatchObject({ pageCount: 1, width: 595, height: 842 });
    expect(pdf.text).toContain('DATE 9 January 2027 FOR Anna Müller READ BY Marie Lenoir');
    expect(pdf.text).toContain(`${TEXTS.question} ${firstEntry}`);
    expect(pdf.text).toContain('Ask what has not been said yet.');
    expect(html).not.toContain('anxious');
  });
}

test('previews and shares a Grand Tableau at high quality', async ({ app, page }) => {
  const readings = [buildReading({ spreadId: 'grand-tableau-8x4', ...TEXTS })];
  const settings = { readerName: 'Marie Lenoir', exportQuality: 'high' };
  await app.open(BOARD_PATH, { readings, settings });
  await app.pressButton('Export');
  await app.inspectScreen('export-sheet');
  await app.pressButton('Close');
  await openImagePreview(app, page);
  await app.inspectScreen('export-image');

  const image = await shareImage(app, page);

  expect(image).toMatchObject({ fileName: 'Grand Tableau 8×4+4 2027-01-09.png', format: 'png' });
  expect(image.size).toEqual([3660, 4074]);
});

test('exports the same pixels in the light and dark themes', async ({ app, page }) => {
  const readings = [buildReading({ spreadId: 'box-of-nine', deckId: 'carnival' })];
  const images = [];
  for (const appearance of ['light', 'dark']) {
    await app.open(BOARD_PATH, { readings, settings: { appearance } });
    await openImagePreview(app, page);
    images.push(await shareImage(app, page));
  }

  expect(images[0].bytes.equals(images[1].bytes)).toBe(true);
});

test('exports the largest layout, with long labels and missing images', async ({ app, page }) => {
  const spread = buildScatteredSpread('What Women Want Most From Tomorrow 🍀');
  const readings = [buildReading({ ...spread, deckId: 'deck-1' })];
  const settings = { exportQuality: 'high' };
  await app.open(BOARD_PATH, { decks: [buildCustomDeck({ cardCount: 30 })], readings, settings });
  await openImagePreview(app, page);
  await app.inspectScreen('export-image-placeholders');

  expect((await shareImage(app, page)).size[1]).toBe(4096);
});

test('saves the image of the daily cards to Photos', async ({ app, page }) => {
  await app.open('/daily/20270110');
  await openImagePreview(app, page);

  const { fileName } = await downloadWithButton(app, page, 'Save to Photos');

  expect(fileName).toBe('Daily cards 2027-01-10.png');
  await expect(app.getButton('Saved to Photos')).toBeVisible();
  await app.inspectScreen('export-image-saved');
});

test('still shares the image when Photos access is denied', async ({ app, page }) => {
  const readings = [buildReading({ spreadId: 'single-card', deckId: 'nocturne' })];
  await app.open(BOARD_PATH, { readings });
  await app.setFault('photosDenied');
  await openImagePreview(app, page);

  await app.pressButton('Save to Photos');

  await expect(app.getText('Photos access is off')).toBeVisible();
  await app.inspectScreen('export-image-denied');
  expect((await shareImage(app, page)).fileName).toBe('Single Card 2027-01-09.png');
});

test('names a full disk in both exports, and retries', async ({ app, page }) => {
  const message = 'Your phone is out of space. Free some, then retry.';
  await app.open(BOARD_PATH, { readings: [buildReading()] });
  await app.setFault('storageFull');
  await app.pressButton('Export');
  await app.pressButton(/^Export PDF/);
  await expect(page.getByRole('alert')).toContainText(message);
  await app.inspectScreen('export-sheet-error');
  await app.pressButton(/^Export Image/);
  await expect(app.getText('The image couldn’t be made')).toBeVisible();
  await app.inspectScreen('export-image-error');

  await app.setFault('storageFull', false);
  await app.pressButton('Retry');

  await expect(page.getByRole('img', { name: 'Preview of Three Cards' })).toBeVisible();
});

test('keeps the export settings after a restart', async ({ app, page }) => {
  await app.open('/settings/exports');
  await page.getByLabel('Your name').fill('Marie Lenoir');
  await chooseOption(page, 'US Letter');
  await app.inspectScreen('export-settings');
  await app.pressButton('Save');
  await expect(page.getByLabel('Your name')).toBeHidden();

  await page.goto('/settings/exports');

  await expect(page.getByLabel('Your name')).toHaveValue('Marie Lenoir');
  await expect(page.getByRole('radio', { name: 'US Letter' })).toBeChecked();
});
