import fc from 'fast-check';

import { getPixelSize } from '@/domain/export/ExportCanvas';
import { layOutBoardImage } from '@/domain/export/layOutBoardImage';
import { buildExportedReading } from '@test/factories/buildExportedReading';

const HEADING = { title: 'Title', subtitle: '10 January 2027' };

const cardsArbitrary = fc
  .tuple(
    fc.uniqueArray(fc.nat(12 * 9 - 1), { minLength: 1, maxLength: 36, size: 'max' }),
    fc.string({ unit: 'grapheme', maxLength: 40 }),
  )
  .map(([cellIndexes, label]) =>
    cellIndexes.map((cellIndex, index) => ({
      x: cellIndex % 12,
      y: Math.floor(cellIndex / 12),
      cardNumber: index + 1,
      cardName: 'Crossroads',
      label,
    })),
  );

test.each([
  ['normal', 2],
  ['high', 3],
])('draws a Grand Tableau at %s quality at %i pixels per unit', (quality, expectedScale) => {
  const { cards } = buildExportedReading({ spreadId: 'grand-tableau-8x4' });

  expect(layOutBoardImage(cards, HEADING, quality).scale).toBe(expectedScale);
});

test('makes room for a label of several lines', () => {
  const [card] = buildExportedReading().cards;
  const getHeight = (label: string) =>
    layOutBoardImage([{ ...card, label }], HEADING, 'normal').height;

  expect(getHeight('W'.repeat(40)) - getHeight('Theme')).toBe(17);
});

test('keeps any layout inside an image of at most 4096 pixels', () => {
  fc.assert(
    fc.property(cardsArbitrary, (cards) => {
      const canvas = layOutBoardImage(cards, HEADING, 'high');

      expect(Math.max(...Object.values(getPixelSize(canvas)))).toBeLessThanOrEqual(4096);
      expect(canvas.board.width).toBeLessThan(canvas.width);
      expect(canvas.boardTop + canvas.board.height).toBeLessThan(canvas.height);
    }),
    { seed: 7 },
  );
});

test('makes high quality one and a half times normal quality for any layout', () => {
  fc.assert(
    fc.property(cardsArbitrary, (cards) => {
      const getScale = (quality) => layOutBoardImage(cards, HEADING, quality).scale;

      expect(getScale('high') / getScale('normal')).toBeCloseTo(1.5);
    }),
    { seed: 7 },
  );
});
