import { applyTechnique } from '@/domain/techniques/techniques';

import { createGridInput, getHighlightedPositions } from './createTechniqueInput';

test('houses highlights only the cards in their own house', () => {
  const input = createGridInput(36, 9);
  input.placements = [1, ...input.placements.slice(2), 2];

  expect(getHighlightedPositions(applyTechnique('houses', input))).toEqual([1]);
});

test('a house chain goes from a card to the card that owns its house', () => {
  const input = createGridInput(36, 9, 1);
  input.placements.splice(0, 3, 2, 3, 1);

  const { entries } = applyTechnique('houseChain', input);

  expect(entries.map((entry) => input.placements[entry.subjectIndex])).toEqual([2, 1, 3]);
});

test.each([
  ['7', [25, 31, 1, 7, 13]],
  ['9', [27, 35, 7, 15, 23, 31, 3, 11]],
  ['13', [31, 7]],
])('counting to %s from position 19 wraps until it returns', (option, expectedPositions) => {
  const result = applyTechnique('counting', { ...createGridInput(36, 9, 19), option });

  expect(getHighlightedPositions(result)).toEqual(expectedPositions);
});
