import sharp from 'sharp';

import { buildCustomDeck } from '@test/factories/buildCustomDeck';
import { buildReading } from '@test/factories/buildReading';

import {
  getCardPath,
  getImageDifference,
  listCardPaths,
  openWithDeck,
  pickFiles,
  readSlotImage,
} from './support/deckFlow';
import { expect, test } from './support/fixtures';

const toFile = (name: string, buffer: Buffer) => ({ name, mimeType: 'image/jpeg', buffer });

test('a built-in deck can be browsed and made the default', async ({ app }) => {
  await app.open('/decks');
  await expect(app.getButton('Heirloom, Traditional art, Default')).toBeVisible();
  await app.inspectScreen('decks');

  await app.pressButton('Nocturne, Modern art');
  await app.inspectScreen('deck-browser');
  await app.pressButton('Moon');
  await app.inspectScreen('deck-browser-card');
  await app.pressButton('Close');
  await app.pressButton('Use as default deck');
  await app.pressButton('Back');

  await expect(app.getButton('Nocturne, Modern art, Default')).toBeVisible();
});

test('acceptance check 5: a deck of 35 images cannot be chosen for a reading', async ({
  app,
  page,
}) => {
  await app.open('/decks');
  await app.pressButton('New Deck');
  await page.getByLabel('Deck name').fill('Attic find');
  await app.inspectScreen('deck-new');
  await app.pressButton('Import');
  await page.getByRole('checkbox').click();
  await app.inspectScreen('deck-rights');

  await pickFiles(page, 'Continue', listCardPaths(35, 'carnival'));
  await expect(app.getText('Incomplete · 35 of 36 cards')).toBeVisible({ timeout: 180_000 });
  await page.goto('/new-reading');

  await expect(page.getByRole('radio', { name: 'Attic find' })).toBeDisabled();
  await expect(app.getText('35 of 36')).toBeVisible();
});

test('acceptance check 8: a deck in use is deleted only with its readings', async ({ app }) => {
  const readings = ['a', 'b'].map((id) => buildReading({ id, deckId: 'deck-1' }));
  await openWithDeck(app, '/decks', 36, { readings });
  await app.pressButton('Actions for Grandmother’s deck');
  await app.inspectScreen('deck-menu');

  await app.pressButton('Delete deck');
  await expect(app.getText(/is used by 2 readings/)).toBeVisible();
  await app.inspectScreen('deck-in-use');
  await app.pressButton('Move readings to another deck');
  await app.inspectScreen('deck-move-readings');
  await app.pressButton('Cancel');
  await app.pressButton('Actions for Grandmother’s deck');
  await app.pressButton('Delete deck');
  await app.pressButton('Delete readings too');

  await expect(app.getText('Deck deleted')).toBeVisible();
  await expect(app.getText('Grandmother’s deck')).toBeHidden();
});

test('imported cards can be swapped, rotated and cropped', async ({ app, page }) => {
  await openWithDeck(app, '/decks/deck-1');
  await pickFiles(page, 'Import', listCardPaths(14));
  await expect(app.getText('14 images added')).toBeVisible({ timeout: 120_000 });
  await expect(app.getText('14 images added')).toBeHidden();
  await app.inspectScreen('deck-editor');

  await app.pressButton('Rider');
  await app.inspectScreen('deck-slot');
  await app.pressButton('Swap');
  await app.inspectScreen('deck-swap');
  await app.pressButton('Clover');
  await expect(app.getText('Swapped Rider and Clover')).toBeVisible();
  await app.pressButton('Clover');
  await app.pressButton('Rotate');
  await expect
    .poll(async () => (await sharp(await readSlotImage(page, 2)).metadata()).width)
    .toBe(1050);
  await app.pressButton('Rotate');
  await expect
    .poll(async () => (await sharp(await readSlotImage(page, 2)).metadata()).width)
    .toBe(750);
  await app.pressButton('Crop');
  await expect(app.getButton('Save crop')).toBeEnabled();
  await app.inspectScreen('deck-crop');
  await app.pressButton('Save crop');
  await expect(app.getButton('Import')).toBeVisible();

  const invertedRider = await sharp(getCardPath(1)).rotate(180).toBuffer();
  expect(await getImageDifference(await readSlotImage(page, 2), invertedRider)).toBeLessThan(3);
});

test('a deck can be renamed', async ({ app, page }) => {
  await openWithDeck(app, '/decks/deck-1');
  await app.pressButton('More actions');
  await app.pressButton('Rename');
  await page.getByLabel('Deck name').fill('');
  await app.pressButton('Save');
  await expect(app.getText('Give your deck a name.')).toBeVisible();
  await app.inspectScreen('deck-rename');

  await page.getByLabel('Deck name').fill('Blue Owl');
  await app.pressButton('Save');

  await expect(page.getByRole('heading', { name: 'Blue Owl' })).toBeVisible();
});

test('a running import shows its progress and can be cancelled', async ({ app, page }) => {
  await openWithDeck(app, '/decks/deck-1');
  await page.waitForFunction(() => 'previewServices' in window);
  await page.evaluate(() => {
    const { imaging } = previewServices;
    const { normalizePhoto } = imaging;
    let callCount = 0;
    imaging.normalizePhoto = async (uri) => {
      if (++callCount === 3) await new Promise((resolve) => (window.resumeImport = resolve));
      return normalizePhoto(uri);
    };
  });
  await pickFiles(page, 'Import', listCardPaths(6));
  await expect(app.getText('Importing 3 of 6')).toBeVisible({ timeout: 120_000 });
  await app.inspectScreen('deck-importing');

  await app.pressButton('Cancel');
  await page.evaluate(() => window.resumeImport());

  await expect(app.getButton('Import')).toBeVisible();
  await expect(app.getText('Incomplete · 3 of 36 cards')).toBeVisible();
});

test('a rotated photo is stored upright, scaled and without metadata', async ({ app, page }) => {
  const photo = await sharp(getCardPath(3))
    .rotate(270)
    .resize(2100, 1500)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
  await openWithDeck(app, '/decks/deck-1');

  await pickFiles(page, 'Import', [toFile('sideways.jpg', photo)]);
  await expect(app.getButton('Rider')).toBeVisible({ timeout: 120_000 });

  const image = await readSlotImage(page, 1);
  const { format, width, height, exif } = await sharp(image).metadata();
  expect([format, width, height, exif]).toEqual(['jpeg', 1071, 1500, undefined]);
  expect(await getImageDifference(image, getCardPath(3))).toBeLessThan(3);
});

test('rejected files are named and the rest are imported', async ({ app, page }) => {
  await openWithDeck(app, '/decks/deck-1');

  await pickFiles(page, 'Import', [
    toFile('thumbnail.jpg', await sharp(getCardPath(1)).resize(200).jpeg().toBuffer()),
    toFile('clover.jpg', await sharp(getCardPath(2)).jpeg().toBuffer()),
    toFile('shopping-list.jpg', Buffer.from('not an image')),
  ]);

  await expect(app.getText('thumbnail.jpg for Rider')).toBeVisible({ timeout: 120_000 });
  await expect(app.getText('shopping-list.jpg for Ship')).toBeVisible();
  await app.inspectScreen('deck-rejections');
  await app.pressButton('Done');
  await expect(app.getButton('Clover')).toBeVisible();
});

test('a full disk is reported under a deck with a long name and missing files', async ({
  app,
  page,
}) => {
  const name = 'Great-great-grandmother’s Dondorf deck 1';
  await openWithDeck(app, '/decks', 0, { decks: [buildCustomDeck({ cardCount: 3, name })] });
  await app.inspectScreen('decks-custom');
  await app.pressButton(/^Great-great/);
  await app.setFault('storageFull');

  await pickFiles(page, 'Import', [getCardPath(4)]);

  await expect(app.getText('Not enough space to save image')).toBeVisible({ timeout: 120_000 });
  await app.inspectScreen('deck-storage-full');
});
