import fc from 'fast-check';

import { placeCard } from '@/domain/readings/placeCard';

test('appends a new card at the first empty position', () => {
  expect(placeCard([4, 9], 2, 21)).toEqual([4, 9, 21]);
});

test('ignores a placed card at an empty position', () => {
  expect(placeCard([4, 9], 2, 4)).toEqual([4, 9]);
});

test('replaces the card at a filled position', () => {
  expect(placeCard([4, 9, 21], 1, 30)).toEqual([4, 30, 21]);
});

test('swaps two placed cards', () => {
  expect(placeCard([4, 9, 21], 0, 21)).toEqual([21, 9, 4]);
});

test('never repeats a card over any sequence of picks', () => {
  const picks = fc.array(fc.tuple(fc.nat(35), fc.integer({ min: 1, max: 36 })), {
    maxLength: 200,
    size: 'max',
  });

  fc.assert(
    fc.property(picks, (sequence) => {
      const placements = sequence.reduce(
        (cards, [index, card]) => placeCard(cards, index, card),
        [],
      );
      expect(new Set(placements).size).toBe(placements.length);
    }),
    { seed: 2 },
  );
});
