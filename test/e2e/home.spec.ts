import { buildReading } from '@test/factories/buildReading';

import { expect, test } from './support/fixtures';

test('Home shows today’s cards and the draft to continue', async ({ app }) => {
  const draft = buildReading({
    spreadId: 'grand-tableau-9x4',
    status: 'draft',
    mode: 'manual',
    placements: [4, 9, 21],
  });

  await app.open('/', { readings: [draft, buildReading({ id: 'reading-2' })] });

  await expect(app.getButton('Today’s cards: Cross, Rider, Child')).toBeVisible();
  await expect(app.getButton(/Continue your draft.*3 of 36 placed/)).toBeVisible();
  await app.inspectScreen('home');
});

test('an unknown link shows the not-found screen', async ({ app }) => {
  await app.open('/no/such/screen');

  await expect(app.getText('Nothing on this table')).toBeVisible();
  await app.inspectScreen('not-found');
});

test('a database that fails to open can be retried', async ({ app, page }) => {
  await app.open('/', { readings: [buildReading()] });
  await app.setFault('databaseUnavailable');
  await page.reload();
  await expect(app.getText('Your readings didn’t open')).toBeVisible();
  await app.inspectScreen('database-error');

  await app.setFault('databaseUnavailable', false);
  await app.pressButton('Retry');

  await expect(app.getText('1 reading')).toBeVisible();
});
