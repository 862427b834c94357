import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

const ASSET_DIRECTORY = path.join(__dirname, '../../assets');
const DECK_DIRECTORY = path.join(ASSET_DIRECTORY, 'decks');
const FILE_NAMES = [
  ...Array.from({ length: 36 }, (_, index) => `${String(index + 1).padStart(2, '0')}.webp`),
  'back.webp',
];

function listDeckFiles() {
  return readdirSync(DECK_DIRECTORY, { recursive: true })
    .map((relativePath) => path.join(DECK_DIRECTORY, relativePath))
    .filter((filePath) => filePath.endsWith('.webp'));
}

describe.each([
  ['heirloom', 750, 1050],
  ['nocturne', 750, 1050],
  ['carnival', 750, 1050],
  ['heirloom/thumbnails', 240, 336],
  ['nocturne/thumbnails', 240, 336],
  ['carnival/thumbnails', 240, 336],
])('%s', (directory, width, height) => {
  test(`has 36 cards and a back as ${width}x${height} WebP`, async () => {
    for (const fileName of FILE_NAMES) {
      const metadata = await sharp(path.join(DECK_DIRECTORY, directory, fileName)).metadata();
      expect(metadata).toMatchObject({ format: 'webp', width, height });
    }
  });
});

describe('the built-in decks together', () => {
  test('hold 222 images, no two alike', () => {
    const hashes = listDeckFiles().map((filePath) =>
      createHash('sha256').update(readFileSync(filePath)).digest('hex'),
    );
    expect([hashes.length, new Set(hashes).size]).toEqual([222, 222]);
  });

  test('total at most 12 MB', () => {
    const totalBytes = listDeckFiles().reduce((sum, filePath) => sum + statSync(filePath).size, 0);
    expect(totalBytes).toBeLessThanOrEqual(12_000_000);
  });
});

test.each([
  ['icon.png', false],
  ['adaptive-icon.png', true],
  ['monochrome-icon.png', true],
  ['splash-light.png', true],
  ['splash-dark.png', true],
])('%s is 1024 pixels square with hasAlpha %s', async (fileName, hasAlpha) => {
  const metadata = await sharp(path.join(ASSET_DIRECTORY, fileName)).metadata();
  expect(metadata).toMatchObject({ width: 1024, height: 1024, hasAlpha });
});
