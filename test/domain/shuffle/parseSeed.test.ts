import { parseSeed } from '@/domain/shuffle/parseSeed';

test.each([
  ['0', 0],
  ['4294967295', 4294967295],
  [' 12 345 ', 12345],
  ['007', 7],
  ['１２３', 123],
])('parses %j as %d', (text, expectedSeed) => {
  expect(parseSeed(text)).toBe(expectedSeed);
});

test.each(['', ' ', '-1', '4294967296', '1.5', '1e3', '0x10', 'seven'])('rejects %j', (text) => {
  expect(parseSeed(text)).toBeNull();
});
