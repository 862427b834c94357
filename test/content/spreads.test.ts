import cards from '@assets/content/cards.json';
import spreads from '@assets/content/spreads.json';

const BASIC_TECHNIQUES = ['pairs', 'significator'];
const GRID_TECHNIQUES = [
  ...BASIC_TECHNIQUES,
  'knighting',
  'mirroring',
  'diagonals',
  'rowAndColumn',
  'nearAndFar',
  'corners',
];
const TABLEAU_TECHNIQUES = [...GRID_TECHNIQUES, 'houses', 'houseChain', 'counting'];

function getSpread(id) {
  return spreads.find((spread) => spread.id === id);
}

function getCells(spread) {
  return spread.positions.map(({ x, y }) => [x, y]);
}

function createGridCells(rowCount, columnCount) {
  return Array.from({ length: rowCount * columnCount }, (_, index) => [
    index % columnCount,
    Math.floor(index / columnCount),
  ]);
}

describe('spreads.json', () => {
  it('lists 12 spreads in display order with their layout and card count', () => {
    expect(
      spreads.map(({ id, layoutType, rows, cols, positions }) => [
        id,
        layoutType,
        rows,
        cols,
        positions.length,
      ]),
    ).toEqual([
      ['three-cards', 'line', null, null, 3],
      ['box-of-nine', 'grid', 3, 3, 9],
      ['grand-tableau-8x4', 'grid', 5, 8, 36],
      ['grand-tableau-9x4', 'grid', 4, 9, 36],
      ['single-card', 'line', null, null, 1],
      ['past-present-future', 'line', null, null, 3],
      ['five-cards', 'line', null, null, 5],
      ['seven-cards', 'line', null, null, 7],
      ['fifteen', 'grid', 3, 5, 15],
      ['two-paths', 'free', null, null, 7],
      ['relationship', 'free', null, null, 7],
      ['week-ahead', 'line', null, null, 7],
    ]);
  });

  it.each(['name', 'tagline', 'purpose'] as const)('has 12 distinct values of %s', (field) => {
    expect(new Set(spreads.map((spread) => spread[field])).size).toBe(12);
  });

  it('uses each prompt once across all spreads', () => {
    const prompts = spreads.flatMap((spread) => spread.positions.map(({ prompt }) => prompt));

    expect(prompts).toEqual([...new Set(prompts)]);
  });

  describe.each(spreads)('$id', (spread) => {
    it('has a tagline of at most 18 characters', () => {
      expect(spread.tagline).toMatch(/^.{1,18}$/);
    });

    it('has a purpose of 2 or 3 sentences within 280 characters', () => {
      expect(spread.purpose).toMatch(/^([^.]+\.){2,3}$/);
      expect(spread.purpose.length).toBeLessThanOrEqual(280);
    });

    it('has distinct labels of at most 24 characters', () => {
      const labels = spread.positions.map(({ label }) => label);

      expect(labels).toEqual([...new Set(labels)]);
      expect(labels.filter((label) => !/^.{1,24}$/.test(label))).toEqual([]);
    });

    it('has one question of at most 160 characters for each position', () => {
      expect(spread.positions.filter(({ prompt }) => !/^[^?]{1,159}\?$/.test(prompt))).toEqual([]);
    });
  });

  it.each([
    ['single-card', 1, 1],
    ['three-cards', 1, 3],
    ['past-present-future', 1, 3],
    ['five-cards', 1, 5],
    ['seven-cards', 1, 7],
    ['week-ahead', 1, 7],
    ['box-of-nine', 3, 3],
    ['fifteen', 3, 5],
    ['grand-tableau-9x4', 4, 9],
  ])('fills %s row by row as %i×%i', (id, rowCount, columnCount) => {
    expect(getCells(getSpread(id))).toEqual(createGridCells(rowCount, columnCount));
  });

  it('centres the last four positions of grand-tableau-8x4 under the full rows', () => {
    expect(getCells(getSpread('grand-tableau-8x4'))).toEqual([
      ...createGridCells(4, 8),
      [2, 4],
      [3, 4],
      [4, 4],
      [5, 4],
    ]);
  });

  describe.each(['two-paths', 'relationship'])('free layout %s', (id) => {
    const spread = getSpread(id);

    it('uses 7 distinct cells within 5 columns and 4 rows', () => {
      const cellKeys = getCells(spread).map((cell) => cell.join(','));

      expect(new Set(cellKeys).size).toBe(7);
      expect(cellKeys.filter((cellKey) => !/^[0-4],[0-3]$/.test(cellKey))).toEqual([]);
    });

    it('touches x = 0 and y = 0', () => {
      expect(spread.positions.map(({ x }) => x)).toContain(0);
      expect(spread.positions.map(({ y }) => y)).toContain(0);
    });
  });

  it.each(['grand-tableau-8x4', 'grand-tableau-9x4'])('labels %s by house', (id) => {
    expect(getSpread(id).positions.map(({ label }) => label)).toEqual(
      cards.map((card) => `House of ${card.name}`),
    );
  });

  it.each([
    ['single-card', []],
    ['three-cards', BASIC_TECHNIQUES],
    ['past-present-future', BASIC_TECHNIQUES],
    ['five-cards', BASIC_TECHNIQUES],
    ['seven-cards', BASIC_TECHNIQUES],
    ['week-ahead', BASIC_TECHNIQUES],
    ['two-paths', BASIC_TECHNIQUES],
    ['relationship', BASIC_TECHNIQUES],
    ['box-of-nine', GRID_TECHNIQUES],
    ['fifteen', GRID_TECHNIQUES],
    ['grand-tableau-8x4', TABLEAU_TECHNIQUES],
    ['grand-tableau-9x4', TABLEAU_TECHNIQUES],
  ])('allows every technique that the layout of %s supports', (id, expectedTechniques) => {
    expect(getSpread(id).allowedTechniques.toSorted()).toEqual(expectedTechniques.toSorted());
  });
});
