import { expect, test } from './support/fixtures';

test('About explains privacy and opens a licence', async ({ app }) => {
  await app.open('/settings');
  await app.pressButton('About and privacy');
  await expect(app.getText('Nothing is collected')).toBeVisible();
  await app.inspectScreen('about');

  await app.getButton(/^Figtree/).scrollIntoViewIfNeeded();
  await app.inspectScreen('about-credits');
  await app.pressButton(/^Fraunces/);

  await expect(app.getText(/^Copyright 2018 The Fraunces Project Authors/)).toBeVisible();
  await app.inspectScreen('license');
});
