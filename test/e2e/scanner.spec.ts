import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { buildCustomDeck } from '@test/factories/buildCustomDeck';

import {
  getCardPath,
  getImageDifference,
  listCardPaths,
  openWithDeck,
  pickFiles,
  readSlotImage,
} from './support/deckFlow';
import { expect, test } from './support/fixtures';
import { chooseOption } from './support/readingFlow';

const CANVASKIT_TIMEOUT = { timeout: 120_000 };

async function getHandleCenter(page: Page, cornerIndex: number) {
  const { x, y, width, height } = await page
    .getByTestId(`corner-handle-${cornerIndex}`)
    .boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Leaves the mouse button down. */
async function dragHandle(page: Page, cornerIndex: number, offsetX: number, offsetY: number) {
  const { x, y } = await getHandleCenter(page, cornerIndex);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + offsetX, y + offsetY, { steps: 12 });
}

test('acceptance check 6: with the camera denied, import still works', async ({ app, page }) => {
  await openWithDeck(app, '/decks/deck-1');
  await app.setFault('cameraDenied');
  await app.pressButton('Scan');
  await expect(app.getText('Camera access is off')).toBeVisible();
  await expect(app.getButton('Open Settings')).toBeVisible();
  await app.inspectScreen('scanner-denied');

  await pickFiles(page, 'Import from library', listCardPaths(2));

  await expect(app.getText('Incomplete · 2 of 36 cards')).toBeVisible(CANVASKIT_TIMEOUT);
});

test('a camera that does not start can be retried', async ({ app }) => {
  await openWithDeck(app, '/decks/deck-1/scan');
  await app.setFault('cameraUnavailable');
  await app.inspectScreen('scanner-permission');
  await app.pressButton('Continue');
  await expect(app.getText('The camera didn’t start')).toBeVisible();
  await app.inspectScreen('scanner-unavailable');

  await app.setFault('cameraUnavailable', false);
  await app.pressButton('Retry');

  await expect(app.getButton('Take photo')).toBeEnabled(CANVASKIT_TIMEOUT);
});

test('a tilted photograph becomes a straight card that is then dealt', async ({ app, page }) => {
  const deck = buildCustomDeck();
  deck.imagesBySlot[26] = undefined;
  await openWithDeck(app, '/decks/deck-1/scan', 0, {
    decks: [deck],
    settings: { rightsAcknowledged: true, shuffle: { passes: 7, cut: true, fixedSeed: 12345 } },
  });
  await app.pressButton('Continue');
  await expect(app.getButton('Take photo')).toBeEnabled(CANVASKIT_TIMEOUT);
  await app.pressButton('Take photo');
  await app.pressButton('Use this card');
  await app.pressButton('Skip');

  const image = await readSlotImage(page, 26);
  const { width, height } = await sharp(image).metadata();
  expect(width / height).toBeCloseTo(2.5 / 3.5, 2);
  expect(await getImageDifference(image, getCardPath(26))).toBeLessThan(8);

  await page.goto('/new-reading');
  await chooseOption(page, 'Grandmother’s deck');
  await app.pressButton('Continue');
  await app.pressButton('Deal with fixed seed');
  const dealtImage = app.getButton(/^Position 1, Book/).locator('img[src^="blob:"]');
  await expect.poll(() => dealtImage.evaluate((element) => element.naturalWidth)).toBe(width);
});

test('a dragged corner is magnified, and a crossed outline cannot be confirmed', async ({
  app,
  page,
}) => {
  await openWithDeck(app, '/decks/deck-1/scan');
  await app.pressButton('Continue');
  await expect(app.getButton('Take photo')).toBeEnabled(CANVASKIT_TIMEOUT);
  for (const nextTitle of ['2 · Clover', '3 · Ship']) {
    await app.pressButton('Take photo');
    await app.pressButton('Use this card');
    await expect(app.getText(nextTitle)).toBeVisible();
  }
  await app.inspectScreen('scanner-camera');
  await app.pressButton('Take photo');
  await expect(app.getButton('Use this card')).toBeVisible();
  await app.inspectScreen('scanner-corners');
  await app.pressButton('Move corners with buttons');
  await app.inspectScreen('scanner-corner-buttons');
  await app.pressButton('Done');
  await expect(page.getByTestId('magnifier')).toHaveCSS('opacity', '0');

  await dragHandle(page, 0, 280, 200);
  await expect(page.getByTestId('magnifier')).toHaveCSS('opacity', '1');
  await page.mouse.up();

  await expect(app.getButton('Use this card')).toBeDisabled();
  await app.inspectScreen('scanner-crossed');
});
