import fc from 'fast-check';

import { BUILT_IN_SPREADS } from '@/content/spreads';
import { fitPdfPage } from '@/domain/export/fitPdfPage';
import { buildExportedReading } from '@test/factories/buildExportedReading';

const SENTENCE =
  'The Book beside the Birds suggests that something private is being talked about. ';

function fitBoxOfNine(sentenceCount: number) {
  const notes = SENTENCE.repeat(sentenceCount);
  return fitPdfPage(buildExportedReading({ spreadId: 'box-of-nine', notes }), 'a4');
}

test.each(BUILT_IN_SPREADS.map(({ id }) => id))(
  'fits %s with a question and short notes on US Letter',
  (spreadId) => {
    const reading = buildExportedReading({
      spreadId,
      question: 'What next?',
      notes: SENTENCE.repeat(3),
    });

    expect(fitPdfPage(reading, 'letter')).toMatchObject({ width: 612, height: 792 });
  },
);

test('sets short notes at 11 points on A4', () => {
  expect(fitBoxOfNine(3)).toMatchObject({ width: 595, height: 842, fontSize: 11 });
});

test('reduces the text to 9 points before it leaves A4', () => {
  expect(fitBoxOfNine(25)).toMatchObject({ width: 595, height: 842, fontSize: 9 });
});

test('keeps the width and grows taller when 9 points do not fit', () => {
  const page = fitBoxOfNine(61);

  expect(page).toMatchObject({ width: 595, fontSize: 10 });
  expect(page.height).toBeGreaterThan(842);
});

test('returns a whole page height of at least the paper for any notes', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...BUILT_IN_SPREADS),
      fc.string({ unit: 'grapheme', maxLength: 2000, size: 'max' }),
      ({ id }, notes) => {
        const page = fitPdfPage(buildExportedReading({ spreadId: id, notes }), 'a4');

        expect(Number.isInteger(page.height)).toBe(true);
        expect(page.height).toBeGreaterThanOrEqual(842);
      },
    ),
    { seed: 7, numRuns: 40 },
  );
});
