import { CARDS } from '@/content/cards';
import { createSearchIndex, searchCards } from '@/domain/meanings/searchCards';
import { buildCardNote } from '@test/factories/buildStudyRecords';

function findCardNames(query: string, notes = []) {
  return searchCards(createSearchIndex(CARDS, notes), query).map(({ card }) => card.name);
}

test.each(['', '   '])('lists all cards in number order for the blank query %j', (query) => {
  const names = findCardNames(query);

  expect([names.length, names[0], names[35]]).toEqual([36, 'Rider', 'Cross']);
});

test.each(['Scythe', 'SCYTHE', '  scythe ', 'scýthé', 'scy'])(
  'finds a name typed as %j',
  (query) => {
    expect(findCardNames(query)).toEqual(['Scythe']);
  },
);

test.each(['3', '03', '#3', '３'])('finds only card 3 for the number %j', (query) => {
  expect(findCardNames(query)).toEqual(['Ship']);
});

test('finds an alias', () => {
  expect(findCardNames('birch rod')).toEqual(['Whip']);
});

test('finds a keyword', () => {
  expect(findCardNames('gossip')).toEqual(['Birds']);
});

test('requires every term, in any order', () => {
  expect(findCardNames('partner, woman')).toEqual(['Woman']);
});

test('ranks a whole name above part of a name, an alias and a keyword', () => {
  expect(findCardNames('man')).toEqual(['Man', 'Woman', 'Rider', 'Heart']);
});

test('finds a personal keyword without its accent', () => {
  const note = buildCardNote({ keywords: ['Clé'] });

  expect(findCardNames('cle', [note])).toContain('Key');
});

test.each(['grandmother', '🗝️', '钥匙'])('finds %j in a note', (query) => {
  const note = buildCardNote({ text: 'My Grandmother’s card 🗝️ 一把钥匙' });

  expect(searchCards(createSearchIndex(CARDS, [note]), query)).toMatchObject([
    { card: { name: 'Key' }, field: 'note' },
  ]);
});

test.each(['0', '37', '.*', '(', 'zebra'])('finds nothing for %j', (query) => {
  expect(findCardNames(query)).toEqual([]);
});
