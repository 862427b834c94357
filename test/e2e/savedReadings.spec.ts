import { buildReading } from '@test/factories/buildReading';

import { dragBy } from './support/dragBy';
import { expect, test } from './support/fixtures';
import { chooseOption } from './support/readingFlow';

test('the empty list offers a new reading', async ({ app }) => {
  await app.open('/readings');

  await expect(app.getText('No readings yet')).toBeVisible();
  await app.inspectScreen('saved-readings-empty');
});

test('sample readings can be searched and filtered', async ({ app, page }) => {
  const phoneViewport = page.viewportSize();
  await app.open();
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.reload();
  await app.pressButton('Add sample readings');
  await expect(page.frameLocator('iframe').getByText('10 readings')).toBeVisible();
  await page.setViewportSize(phoneViewport);
  await app.open('/readings');
  await expect(app.getText('January 2027')).toBeVisible();
  await app.inspectScreen('saved-readings');

  await app.pressButton('All clients');
  await app.inspectScreen('saved-readings-client-filter');
  await chooseOption(page, 'Anna');
  await page.getByRole('searchbox').fill('LISBON');
  await expect(app.getButton(/ · Anna · /)).toHaveCount(1);

  await page.getByRole('searchbox').fill('100%');
  await expect(app.getText('No readings match')).toBeVisible();
  await app.inspectScreen('saved-readings-no-results');

  await app.pressButton('New Reading');
  await app.pressButton('Zoë');
  await expect(page.getByRole('textbox', { name: 'Client' })).toHaveValue('Zoë');
  await page.getByRole('textbox', { name: 'Client' }).clear();
  await app.inspectScreen('new-reading-client-suggestions');
});

test('a swipe deletes a reading after confirmation', async ({ app }) => {
  const longReading = buildReading({
    id: 'long',
    question: 'W'.repeat(280),
    clientName: 'Maximiliana '.repeat(5),
    spreadId: 'grand-tableau-8x4',
  });
  await app.open('/readings', { readings: [buildReading({ question: 'Move?' }), longReading] });
  await expect(app.getButton(/Move\?/)).toBeVisible();
  await app.inspectScreen('saved-readings-long-text');

  await dragBy(app.getButton(/Move\?/), -120, 0);
  await expect(app.getText('Delete this reading?')).toBeVisible();
  await app.inspectScreen('saved-readings-delete');
  await app.pressButton('Delete');

  await expect(app.getText('1 reading')).toBeVisible();
  await expect(app.getButton(/Move\?/)).toBeHidden();
});

test('scrolling loads every page', async ({ app, page }) => {
  const readings = Array.from({ length: 70 }, (_, index) =>
    buildReading({ id: `id-${index}`, question: `Question ${index + 1}`, createdAt: 9000 - index }),
  );
  await app.open('/readings', { readings });
  await app.getText('Question 1').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(app.getText('Question 70')).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test('a slow or failed load has its own state', async ({ app, page }) => {
  await app.open('/', { readings: [buildReading()] });
  await expect(app.getText('1 reading')).toBeVisible();
  await app.setFault('readsFail');
  await app.pressButton(/Saved Readings/);
  await expect(app.getText('This didn’t load')).toBeVisible();
  await app.inspectScreen('saved-readings-error');

  await app.setFault('readsFail', false);
  await app.setFault('readsHang');
  await app.pressButton('Retry');

  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await app.inspectScreen('saved-readings-loading');
});
