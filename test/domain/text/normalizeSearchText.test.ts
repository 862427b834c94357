import { normalizeSearchText } from '@/domain/text/normalizeSearchText';

test.each([
  ['  Zoë\n MÜLLER ', 'zoe muller'],
  ['Zoe\u0308', 'zoe'],
  ['İSTANBUL', 'istanbul'],
  ['Straße', 'strasse'],
  ['Łódź', 'lodz'],
  ['ΟΔΌΣ', 'οδοσ'],
  ['Ёлка', 'елка'],
  ['שָׁלוֹם', 'שלום'],
  ['Anna’s', "anna's"],
  ['３３', '33'],
  ['❤️', '❤'],
])('folds %j to %j', (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});

test.each(['50%_^`', '钥匙', 'कुंजी'])('keeps the symbols and letters of %j', (text) => {
  expect(normalizeSearchText(text)).toBe(text);
});
