import fc from 'fast-check';

import { shuffleDeck } from '@/domain/shuffle/shuffleDeck';

// Computed with numpy.random.RandomState.
const EXPECTED_SHUFFLES = [
  {
    seed: 12345,
    passes: 7,
    cut: true,
    order: [
      26, 12, 3, 31, 32, 6, 20, 30, 18, 33, 23, 17, 34, 19, 10, 7, 15, 11, 5, 27, 8, 13, 1, 22, 24,
      28, 25, 36, 29, 21, 14, 2, 4, 16, 9, 35,
    ],
  },
  {
    seed: 12345,
    passes: 7,
    cut: false,
    order: [
      10, 7, 15, 11, 5, 27, 8, 13, 1, 22, 24, 28, 25, 36, 29, 21, 14, 2, 4, 16, 9, 35, 26, 12, 3,
      31, 32, 6, 20, 30, 18, 33, 23, 17, 34, 19,
    ],
  },
  {
    seed: 12345,
    passes: 1,
    cut: false,
    order: [
      6, 3, 22, 26, 29, 4, 1, 5, 25, 32, 13, 9, 20, 16, 21, 8, 7, 33, 11, 14, 12, 27, 19, 17, 31,
      24, 10, 15, 28, 18, 23, 34, 36, 2, 30, 35,
    ],
  },
  {
    seed: 0,
    passes: 1,
    cut: true,
    order: [
      3, 12, 30, 28, 36, 34, 29, 33, 9, 14, 6, 18, 15, 8, 27, 2, 13, 26, 25, 7, 24, 5, 19, 22, 20,
      10, 35, 4, 1, 32, 21, 17, 31, 23, 16, 11,
    ],
  },
  {
    seed: 5489,
    passes: 3,
    cut: true,
    order: [
      36, 21, 12, 35, 26, 4, 23, 17, 16, 9, 2, 22, 25, 33, 5, 20, 13, 28, 29, 1, 32, 18, 8, 3, 30,
      6, 31, 10, 11, 14, 24, 27, 15, 34, 7, 19,
    ],
  },
  {
    seed: 4294967295,
    passes: 20,
    cut: true,
    order: [
      12, 3, 7, 27, 8, 21, 35, 29, 36, 18, 22, 30, 34, 6, 4, 10, 11, 16, 20, 28, 2, 31, 33, 15, 1,
      13, 17, 26, 25, 23, 9, 14, 5, 32, 19, 24,
    ],
  },
];

test.each(EXPECTED_SHUFFLES)(
  'matches NumPy for seed $seed, $passes passes, cut $cut',
  ({ order, ...parameters }) => {
    expect(shuffleDeck(parameters)).toEqual(order);
  },
);

test('returns 36 different cards for any seed and settings', () => {
  const parameters = fc.record({
    seed: fc.integer({ min: 0, max: 4294967295 }),
    passes: fc.integer({ min: 1, max: 20 }),
    cut: fc.boolean(),
  });

  fc.assert(
    fc.property(parameters, (value) => {
      expect(new Set(shuffleDeck(value)).size).toBe(36);
    }),
    { seed: 1 },
  );
});
