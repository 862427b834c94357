import fc from 'fast-check';

import { drawPair, isSamePair, parsePair, swapPair } from '@/domain/pairing/cardPair';

const LETTER_AND_SHIP = { subjectCardNumber: 27, modifierCardNumber: 3 };

test('draws Stars + Woman from seed 1001', () => {
  expect(drawPair(1001)).toEqual({ subjectCardNumber: 16, modifierCardNumber: 29 });
});

test('draws two different cards that were not in the previous pair', () => {
  fc.assert(
    fc.property(fc.nat(), (seed) => {
      const cardNumbers = Object.values(drawPair(seed, LETTER_AND_SHIP));

      expect(new Set([...cardNumbers, 27, 3]).size).toBe(4);
    }),
    { seed: 1 },
  );
});

test('treats the swapped pair as another pair', () => {
  expect(isSamePair(LETTER_AND_SHIP, swapPair(LETTER_AND_SHIP))).toBe(false);
});

test('parses two card numbers', () => {
  expect(parsePair('27', '3')).toEqual(LETTER_AND_SHIP);
});

test.each([
  ['3', '3'],
  ['0', '3'],
  ['3', '37'],
  ['3.5', '4'],
  ['3', undefined],
])('rejects the pair %j and %j', (subjectText, modifierText) => {
  expect(parsePair(subjectText, modifierText)).toBeNull();
});
