import { applyTechnique } from '@/domain/techniques/techniques';

import { createGridInput, formatPairs, getHighlightedPositions } from './createTechniqueInput';

// Mirrors are listed as opposite, row, column.
// prettier-ignore
const TABLEAU_VECTORS = [
  { columnCount: 9, position: 1, knights: [12, 20], diagonals: [11, 21, 31], touching: [2, 10, 11], mirrors: [[36], [9], [28]] },
  { columnCount: 9, position: 12, knights: [1, 5, 19, 23, 29, 31], diagonals: [2, 4, 20, 22, 28, 32], touching: [2, 3, 4, 11, 13, 20, 21, 22], mirrors: [[25], [16], [21]] },
  { columnCount: 9, position: 36, knights: [17, 25], diagonals: [6, 16, 26], touching: [26, 27, 35], mirrors: [[1], [28], [9]] },
  { columnCount: 8, position: 1, knights: [11, 18], diagonals: [10, 19, 28, 35], touching: [2, 9, 10], mirrors: [[32], [8], [25]] },
  { columnCount: 8, position: 20, knights: [3, 5, 10, 14, 26, 30, 33, 35], diagonals: [2, 6, 11, 13, 27, 29, 36], touching: [11, 12, 13, 19, 21, 27, 28, 29], mirrors: [[13], [21], [12]] },
  { columnCount: 8, position: 27, knights: [10, 12, 17, 21, 35], diagonals: [6, 9, 13, 18, 20, 34], touching: [18, 19, 20, 26, 28, 33, 34], mirrors: [[6], [30], [3]] },
  { columnCount: 8, position: 33, knights: [18, 20, 25, 29], diagonals: [7, 14, 17, 21, 26, 28], touching: [26, 27, 28, 34], mirrors: [[], [36], []] },
];

describe.each(TABLEAU_VECTORS)(
  'position $position of a tableau with $columnCount columns',
  (vector) => {
    const input = createGridInput(36, vector.columnCount, vector.position);

    test('knights', () => {
      expect(getHighlightedPositions(applyTechnique('knighting', input))).toEqual(vector.knights);
    });

    test('diagonals', () => {
      expect(getHighlightedPositions(applyTechnique('diagonals', input))).toEqual(vector.diagonals);
    });

    test('touching cards', () => {
      const { entries } = applyTechnique('nearAndFar', input);

      const touchingEntries = entries.filter((entry) => entry.group === 'touching');

      expect(touchingEntries.map((entry) => entry.modifierIndex + 1)).toEqual(vector.touching);
    });

    test('mirrors', () => {
      const results = ['opposite', 'row', 'column'].map((option) =>
        applyTechnique('mirroring', { ...input, option }),
      );

      expect(results.map(getHighlightedPositions)).toEqual(vector.mirrors);
    });
  },
);

test('the centre of a 3×3 grid has no knight', () => {
  expect(applyTechnique('knighting', createGridInput(9, 3, 5)).entries).toEqual([]);
});

test('the centre of a 3×3 grid has no mirror', () => {
  expect(applyTechnique('mirroring', createGridInput(9, 3, 5)).entries).toEqual([]);
});

test('a technique that needs a card is empty until one is chosen', () => {
  expect(applyTechnique('knighting', createGridInput(36, 9)).entries).toEqual([]);
});

test('row and column groups the cards by direction', () => {
  const { entries } = applyTechnique('rowAndColumn', createGridInput(9, 3, 5));

  expect(entries.map((entry) => [entry.group, entry.modifierIndex + 1])).toEqual([
    ['left', 4],
    ['right', 6],
    ['above', 2],
    ['below', 8],
  ]);
});

test('near and far lists distant cards without highlighting them', () => {
  const result = applyTechnique('nearAndFar', createGridInput(5, 5, 1));

  expect(formatPairs(result, 'far')).toEqual(['1+4', '1+5']);
  expect(getHighlightedPositions(result)).toEqual([2, 3]);
});

test.each([
  { cardCount: 36, columnCount: 9, expectedPairs: ['1+36', '9+28'] },
  { cardCount: 36, columnCount: 8, expectedPairs: ['1+32', '8+25'] },
  { cardCount: 4, columnCount: 4, expectedPairs: ['1+4'] },
  { cardCount: 4, columnCount: 1, expectedPairs: ['1+4'] },
  { cardCount: 1, columnCount: 1, expectedPairs: [] },
])(
  'pairs the corners of $cardCount cards in $columnCount columns',
  ({ cardCount, columnCount, expectedPairs }) => {
    expect(formatPairs(applyTechnique('corners', createGridInput(cardCount, columnCount)))).toEqual(
      expectedPairs,
    );
  },
);
