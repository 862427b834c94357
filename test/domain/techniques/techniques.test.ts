import fc from 'fast-check';

import { shuffleDeck } from '@/domain/shuffle/shuffleDeck';
import { applyTechnique, listSupportedTechniques } from '@/domain/techniques/techniques';

import { createGridInput } from './createTechniqueInput';

/** Every position of every grid that fits the 12×9 canvas. */
function* generateGridInputs() {
  for (let columnCount = 1; columnCount <= 12; columnCount++) {
    for (let cardCount = 1; cardCount <= Math.min(36, columnCount * 9); cardCount++) {
      for (let position = 1; position <= cardCount; position++) {
        yield createGridInput(cardCount, columnCount, position);
      }
    }
  }
}

test('a line supports only pairs and the significator', () => {
  expect(listSupportedTechniques('line', 5)).toEqual(['pairs', 'significator']);
});

test('36 free positions support houses but no grid technique', () => {
  expect(listSupportedTechniques('free', 36)).toEqual([
    'pairs',
    'houses',
    'significator',
    'houseChain',
    'counting',
  ]);
});

test.each([
  ['knighting', undefined],
  ['mirroring', 'opposite'],
  ['mirroring', 'row'],
  ['mirroring', 'column'],
])('%s (%s) is symmetric on every grid', (techniqueId, option) => {
  const findTargets = (input, originIndex) =>
    applyTechnique(techniqueId, { ...input, originIndex, option }).highlightedIndexes;

  const asymmetricInputs = [...generateGridInputs()].filter((input) =>
    findTargets(input, input.originIndex).some(
      (index) => !findTargets(input, index).includes(input.originIndex),
    ),
  );

  expect(asymmetricInputs).toEqual([]);
});

test('every pair joins two different positions of the board, on every grid', () => {
  const invalidEntries = [...generateGridInputs()].flatMap((input) =>
    listSupportedTechniques('grid', input.cells.length)
      .flatMap(
        (id) => applyTechnique(id, { ...input, significator: input.originIndex + 1 }).entries,
      )
      .filter(({ kind }) => kind === 'pair')
      .filter(
        ({ subjectIndex, modifierIndex }) =>
          subjectIndex === modifierIndex ||
          !input.cells[subjectIndex] ||
          !input.cells[modifierIndex],
      ),
  );

  expect(invalidEntries).toEqual([]);
});

test('a house chain ends in the house of its first card', () => {
  fc.assert(
    fc.property(fc.nat(), fc.integer({ min: 1, max: 36 }), (seed, position) => {
      const placements = shuffleDeck({ seed, passes: 1, cut: false });

      const { entries } = applyTechnique('houseChain', {
        ...createGridInput(36, 9, position),
        placements,
      });

      expect(entries.at(-1).subjectIndex + 1).toBe(placements[position - 1]);
    }),
    { seed: 4 },
  );
});
