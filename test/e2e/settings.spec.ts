import { buildReading } from '@test/factories/buildReading';

import { expect, test } from './support/fixtures';
import { chooseOption } from './support/readingFlow';

test('an invalid default seed gets a message by its field', async ({ app, page }) => {
  await app.open('/settings');
  await app.inspectScreen('settings');
  await app.pressButton(/Shuffle defaults/);
  await chooseOption(page, 'Number');

  await page.getByLabel('Fixed seed').fill('4294967296');

  await expect(app.getText('Enter a whole number from 0 to 4294967295.')).toBeVisible();
  await app.inspectScreen('settings-shuffle-error');
});

test('Reset all data leaves no reading after a restart', async ({ app, page }) => {
  await app.open('/settings/reset', { readings: [buildReading()] });
  await page.getByLabel('Type RESET to confirm').fill('reset');
  await app.inspectScreen('settings-reset');

  await app.pressButton('Delete everything');
  await expect(app.getText('All data has been deleted')).toBeVisible();
  await page.goto('/readings/reading-1');

  await expect(app.getText('Nothing on this table')).toBeVisible();
});

test('the Dark setting overrides the system appearance', async ({ app, page }) => {
  await app.open('/settings');

  await chooseOption(page, 'Dark');

  await expect(app.getText('Settings')).toHaveCSS('color', 'rgb(241, 236, 223)');
  await app.inspectScreen('settings-dark');
});

test('a stored setting that fails to reload can be retried', async ({ app, page }) => {
  await app.open('/settings');
  await expect(app.getText('Default deck')).toBeVisible();
  await app.setFault('readsFail');
  await chooseOption(page, 'Nocturne');
  await app.inspectScreen('reload-error');

  await app.setFault('readsFail', false);
  await app.pressButton('Retry');

  await expect(page.getByRole('radio', { name: 'Nocturne' })).toBeChecked();
});
