import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { buildLibrary } from '@test/factories/buildLibrary';
import { readDeviceState } from '@test/support/deviceState';

import { expect, test } from './support/fixtures';
import type { PreviewApp } from './support/PreviewApp';

const BACKUP_URL = '/settings/backup';
const ARCHIVE = readFileSync('test/fixtures/backup-v1.zip');

async function pickFile(app: PreviewApp, page: Page, buffer: Buffer, name = 'backup.zip') {
  const fileChooser = page.waitForEvent('filechooser');
  await app.pressButton(/^(Restore from a backup|Choose another file)$/);
  await (await fileChooser).setFiles({ name, mimeType: 'application/zip', buffer });
}

function readPreviewState(page: Page) {
  return page.evaluate(`(${readDeviceState})(previewServices)`);
}

test('backup, Reset all data and restore give back identical data', async ({ app, page }) => {
  await app.open(BACKUP_URL, buildLibrary());
  await expect(app.getText('None yet')).toBeVisible();
  await page.evaluate(async () => {
    const canvas = new OffscreenCanvas(300, 420);
    canvas.getContext('2d').fillRect(20, 20, 100, 100);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
    const bytes = new Uint8Array(await blob.arrayBuffer());
    for (const stem of ['1', '1-thumbnail', '2', '2-thumbnail']) {
      await previewServices.imageStorage.writeFile(`deck-1-${stem}.jpg`, bytes);
    }
  });
  const stateBefore = await readPreviewState(page);
  await app.inspectScreen('backup');

  const downloadEvent = page.waitForEvent('download');
  await app.pressButton('Make a backup');
  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('Clover and Key backup 2027-01-10.zip');
  await expect(app.getText(/^10 January 2027 at /)).toBeVisible();
  await app.inspectScreen('backup-made');

  await page.goto('/settings/reset');
  await page.getByLabel('Type RESET to confirm').fill('RESET');
  await app.pressButton('Delete everything');
  await expect(app.getText('All data has been deleted')).toBeVisible();
  expect(await readPreviewState(page)).toMatchObject({ readings: [], decks: [] });

  await page.goto(BACKUP_URL);
  await pickFile(app, page, readFileSync(await download.path()), download.suggestedFilename());
  await expect(app.getText('What it holds')).toBeVisible();
  await app.inspectScreen('restore-summary');
  await app.pressButton('Restore');
  await expect(app.getText('Backup restored')).toBeVisible();
  await app.inspectScreen('restore-done');

  expect(await readPreviewState(page)).toEqual(stateBefore);
});

test('a refused file names its cause, and another can be chosen', async ({ app, page }) => {
  await app.open(BACKUP_URL);

  await pickFile(app, page, Buffer.from('Shopping list'));
  await expect(app.getText('This isn’t a Clover & Key backup')).toBeVisible();
  await app.inspectScreen('restore-foreign');

  await pickFile(app, page, ARCHIVE.subarray(0, 1000));
  await expect(app.getText('This file is incomplete')).toBeVisible();
});

test('a full disk fails a backup and a restore without changing data', async ({ app, page }) => {
  await app.open(BACKUP_URL);
  await app.setFault('storageFull');

  await app.pressButton('Make a backup');
  await expect(app.getText('Your phone is out of space. Free some, then retry.')).toBeVisible();
  await app.inspectScreen('backup-storage-full');

  await pickFile(app, page, ARCHIVE, `${'A very long file name '.repeat(6)}.zip`);
  await app.pressButton('Restore');
  await expect(app.getText(/Nothing on this phone was changed/)).toBeVisible();
  await app.inspectScreen('restore-storage-full');
  expect(await readPreviewState(page)).toMatchObject({ readings: [], decks: [] });
});

test('leaving during a backup asks first', async ({ app }) => {
  await app.open('/settings');
  await app.pressButton(/^Backup and restore/);
  await app.setFault('readsHang');
  await app.pressButton('Make a backup');
  await expect(app.getText('Making your backup')).toBeVisible();
  await app.inspectScreen('backup-progress');

  await app.pressButton('Back');
  await expect(app.getText('Stop and leave?')).toBeVisible();
  await app.inspectScreen('backup-leave');
  await app.pressButton('Stop and leave');

  await expect(app.getText('Default deck')).toBeVisible();
});
