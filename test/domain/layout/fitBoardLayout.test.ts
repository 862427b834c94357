import fc from 'fast-check';

import { createGridCells } from '@/domain/layout/createCells';
import { fitBoardLayout } from '@/domain/layout/fitBoardLayout';

test('drops the empty cells around a layout', () => {
  const layout = fitBoardLayout([{ x: 7, y: 5 }], { maxWidth: 100, maxHeight: 500 });

  expect(layout).toMatchObject({ width: 100, height: 140, offsets: [{ left: 0, top: 0 }] });
});

test('uses spare width to make room for labels', () => {
  const constraints = { maxWidth: 400, maxHeight: 500, maxCardWidth: 50, labelWidth: 100 };

  const { offsets } = fitBoardLayout(createGridCells(3, 3), constraints);

  expect(offsets.map(({ left }) => left)).toEqual([0, 100, 200]);
});

test('fits any layout of 1 to 36 cards inside the constraints', () => {
  const cells = fc.array(fc.record({ x: fc.nat(11), y: fc.nat(8) }), {
    minLength: 1,
    maxLength: 36,
  });
  const size = fc.integer({ min: 200, max: 1200 });

  fc.assert(
    fc.property(cells, size, size, (layoutCells, maxWidth, maxHeight) => {
      const layout = fitBoardLayout(layoutCells, {
        maxWidth,
        maxHeight,
        labelHeight: 20,
        labelWidth: 100,
      });
      for (const { left, top } of layout.offsets) {
        expect(left + layout.cardWidth).toBeLessThan(maxWidth + 0.001);
        expect(top + layout.cardHeight + 20).toBeLessThan(maxHeight + 0.001);
      }
    }),
    { seed: 3 },
  );
});
