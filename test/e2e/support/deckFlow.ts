import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { buildCustomDeck } from '@test/factories/buildCustomDeck';

import type { PreviewApp } from './PreviewApp';

export function getCardPath(cardNumber: number, deckId = 'heirloom') {
  return `assets/decks/${deckId}/${String(cardNumber).padStart(2, '0')}.webp`;
}

export function listCardPaths(cardCount: number, deckId?: string) {
  return Array.from({ length: cardCount }, (_, index) => getCardPath(index + 1, deckId));
}

/** Opens `path` with deck-1, whose first `cardCount` rows have no files, and the rights ticked. */
export function openWithDeck(app: PreviewApp, path: string, cardCount = 0, fixtures = {}) {
  const decks = [buildCustomDeck({ cardCount })];
  return app.open(path, { decks, settings: { rightsAcknowledged: true }, ...fixtures });
}

/** Presses the button that opens the picker, and chooses `files` in it. */
export async function pickFiles(page: Page, buttonName: string, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await (await fileChooser).setFiles(files);
}

export async function readSlotImage(page: Page, slot: number) {
  const bytes = await page.evaluate(async (slot) => {
    const [deck] = await previewServices.database.runQuery(({ decks }) => decks.list());
    return previewServices.imageStorage.readFile(deck.imagesBySlot[slot].fileName);
  }, slot);
  return Buffer.from(bytes);
}

/** Returns the mean difference of the colour channels, from 0 to 255, at 50 × 70 px. */
export async function getImageDifference(left: Buffer | string, right: Buffer | string) {
  const [leftPixels, rightPixels] = await Promise.all(
    // Converting to PNG first avoids the decoders' own scaling, which differs by format.
    [left, right].map(async (image) =>
      sharp(await sharp(image).png().toBuffer())
        .removeAlpha()
        .resize(50, 70, { fit: 'fill' })
        .raw()
        .toBuffer(),
    ),
  );
  const sum = leftPixels.reduce(
    (sum, value, index) => sum + Math.abs(value - rightPixels[index]),
    0,
  );
  return sum / leftPixels.length;
}
