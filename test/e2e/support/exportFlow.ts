import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import type { PreviewApp } from './PreviewApp';

/** From the board, opens the image preview and waits for the picture. */
export async function openImagePreview(app: PreviewApp, page: Page) {
  await app.pressButton('Export');
  await app.pressButton(/^Export Image/);
  await page.getByRole('img', { name: /^Preview of / }).waitFor({ timeout: 60_000 });
}

export async function downloadWithButton(app: PreviewApp, page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.pressButton(buttonName),
  ]);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** From the board, exports the PDF and returns the document that the preview sent to print. */
export async function exportPdfDocument(app: PreviewApp, page: Page) {
  await app.pressButton('Export');
  await app.pressButton(/^Export PDF/);
  const frame = page.locator('#print-frame');
  await frame.waitFor({ state: 'attached', timeout: 60_000 });
  return { fileName: await frame.getAttribute('title'), html: await frame.getAttribute('srcdoc') };
}
