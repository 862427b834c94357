import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import { fitPdfPage } from '@/domain/export/fitPdfPage';
import { buildPdfHtml } from '@/features/export/services/buildPdfHtml';
import { buildExportedReading, buildScatteredSpread } from '@test/factories/buildExportedReading';

import { addPageSize } from '../../dev/stand-ins/browserPrinter';
import { printAndReadPdf } from './support/readPdf';

const MARGIN = 38;
const SENTENCE =
  'The Book beside the Birds suggests that something private is being talked about. ';
const SPREAD_IDS = { 1: 'single-card', 9: 'box-of-nine', 36: 'grand-tableau-8x4' };

function repeatToLength(text: string, length = 5000) {
  return text.repeat(Math.floor(length / text.length));
}

const LONG_NOTES = {
  prose: repeatToLength(SENTENCE),
  'one word': repeatToLength('W'),
  'short lines': repeatToLength('z\n'),
  'short lines between blank lines': repeatToLength('z\n\n'),
  'short lines and one long line': repeatToLength('z\n', 2500) + repeatToLength(SENTENCE, 2500),
  emoji: repeatToLength('🍀🔑'),
  Cyrillic: repeatToLength('Широкая дорога ждёт ЖЕНЩИНУ и мужчину. '),
  Chinese: repeatToLength('骑士带来消息，三叶草带来好运。'),
};

async function printReading(page, reading, { paperSize = 'a4', scale = 1 } = {}) {
  const image = await sharp({ create: { width: 8, height: 8, channels: 3, background: '#123128' } })
    .jpeg()
    .toBuffer();
  const pdfPage = fitPdfPage(reading, paperSize);
  const html = buildPdfHtml(reading, pdfPage, image.toString('base64'));
  return printAndReadPdf(page, addPageSize(html, pdfPage), test.info(), scale);
}

function expectOneWholePage(pdf) {
  expect(pdf.pageCount).toBe(1);
  expect(pdf.height).toBeLessThanOrEqual(14_400);
  expect(pdf.textRight).toBeLessThanOrEqual(pdf.width - MARGIN + 2);
  expect(pdf.textBottom).toBeLessThanOrEqual(pdf.height * 0.9);
}

const removeSpaces = (text: string) => text.replace(/\s/g, '');

for (const [cardCount, spreadId] of Object.entries(SPREAD_IDS)) {
  for (const [paperSize, size] of Object.entries({ a4: [595, 842], letter: [612, 792] })) {
    test(`sets ${cardCount} cards with short notes on ${paperSize}`, async ({ page }) => {
      const reading = buildExportedReading(
        { spreadId, question: 'What next?', clientName: 'Anna', notes: SENTENCE.repeat(3) },
        'Marie',
      );

      const pdf = await printReading(page, reading, { paperSize });

      expectOneWholePage(pdf);
      expect([pdf.width, pdf.height]).toEqual(size);
      for (const { cardName, label } of reading.cards) {
        expect(pdf.text).toMatch(new RegExp(`${cardName} (· )?${label}`));
      }
    });
  }

  for (const [notesKind, notes] of Object.entries(LONG_NOTES)) {
    test(`keeps ${cardCount} cards and 5,000 characters of ${notesKind} on one page`, async ({
      page,
    }) => {
      const pdf = await printReading(page, buildExportedReading({ spreadId, notes }));

      expectOneWholePage(pdf);
      expect(removeSpaces(pdf.text.split('NOTES')[1])).toBe(removeSpaces(notes));
    });
  }
}

for (const scale of [0.8, 1.33]) {
  test(`fits one page when a CSS pixel prints at ${scale} times its size`, async ({ page }) => {
    const reading = buildExportedReading({ spreadId: 'box-of-nine', notes: LONG_NOTES.prose });

    expectOneWholePage(await printReading(page, reading, { scale }));
  });
}

test('fits one page with every text at its limit in wide letters', async ({ page }) => {
  const { spread, placements } = buildScatteredSpread('W'.repeat(40));
  const reading = buildExportedReading(
    {
      spread: { ...spread, name: 'W'.repeat(40) },
      placements,
      question: 'm'.repeat(280),
      clientName: 'Щ'.repeat(60),
      notes: repeatToLength('wow mum '),
    },
    '花'.repeat(60),
  );

  expectOneWholePage(await printReading(page, reading));
});

test('prints markup in the reader’s text as text', async ({ page }) => {
  const markup = '<script>document.write(1)</script> & <b>&amp;</b>';
  const reading = buildExportedReading({ question: markup, notes: markup, clientName: '</main>' });

  const pdf = await printReading(page, reading);

  expect(pdf.text).toContain(`FOR </main> QUESTION ${markup}`);
  expect(pdf.text).toContain(`NOTES ${markup}`);
});
