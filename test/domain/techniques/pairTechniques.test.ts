import { applyTechnique } from '@/domain/techniques/techniques';

import {
  createGridInput,
  createLineInput,
  formatPairs,
  getHighlightedPositions,
} from './createTechniqueInput';

test('a line lists its consecutive pairs, then its outer pairs', () => {
  expect(formatPairs(applyTechnique('pairs', createLineInput(5)))).toEqual([
    '1+2',
    '2+3',
    '3+4',
    '4+5',
    '1+5',
    '2+4',
  ]);
});

test('an even line does not repeat its middle pair as an outer pair', () => {
  expect(formatPairs(applyTechnique('pairs', createLineInput(4)), 'outerPairs')).toEqual(['1+4']);
});

test('the pairs of a line continue across its wrap', () => {
  expect(formatPairs(applyTechnique('pairs', createLineInput(13)))).toContain('12+13');
});

test('a free layout lists only consecutive pairs', () => {
  const input = { ...createLineInput(3), layoutType: 'free' };

  expect(formatPairs(applyTechnique('pairs', input))).toEqual(['1+2', '2+3']);
});

test('a grid lists neighbours in rows, then in columns', () => {
  expect(formatPairs(applyTechnique('pairs', createGridInput(4, 2)))).toEqual([
    '1+2',
    '3+4',
    '1+3',
    '2+4',
  ]);
});

test('a chosen card narrows the pairs to its own', () => {
  expect(formatPairs(applyTechnique('pairs', createGridInput(9, 3, 3)))).toEqual(['2+3', '3+6']);
});

test('the significator is found by card number, not by position', () => {
  const input = { ...createLineInput(3), placements: [29, 1, 2], significator: 2 };

  expect(applyTechnique('significator', input).originIndex).toBe(2);
});

test('the significator of a grid highlights the cards that touch it', () => {
  const input = { ...createGridInput(9, 3), significator: 1 };

  expect(getHighlightedPositions(applyTechnique('significator', input))).toEqual([2, 4, 5]);
});

test('a significator outside the spread has no position', () => {
  const input = { ...createLineInput(3), significator: 29 };

  expect(applyTechnique('significator', input).originIndex).toBeNull();
});
