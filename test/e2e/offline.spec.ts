import { listCardPaths, pickFiles } from './support/deckFlow';
import { downloadWithButton, openImagePreview } from './support/exportFlow';
import { expect, test } from './support/fixtures';

test('acceptance check 11: a reading, an image export and a new deck all work offline', async ({
  app,
  page,
  baseURL,
}) => {
  await app.open();
  // The preview's own files stand for the app bundle, which a phone holds without a network.
  await page.route(`${baseURL}/**`, async (route) =>
    route.fulfill({ response: await route.fetch({ timeout: 0 }) }),
  );
  await page.context().setOffline(true);
  expect(await page.evaluate(() => navigator.onLine)).toBe(false);

  for (const name of ['New Reading', 'Continue', 'Deal', 'Save']) await app.pressButton(name);
  await expect(app.getButton('Saved')).toBeVisible();

  await openImagePreview(app, page);
  const { fileName } = await downloadWithButton(app, page, 'Share');
  expect(fileName).toBe('Three Cards 2027-01-10.png');

  for (const name of ['Back', 'Back', /^Decks/, 'New Deck']) await app.pressButton(name);
  await page.getByLabel('Deck name').fill('Attic find');
  await app.pressButton('Import');
  await page.getByRole('checkbox').click();
  await pickFiles(page, 'Continue', listCardPaths(3));
  await expect(app.getText('Incomplete · 3 of 36 cards')).toBeVisible({ timeout: 60_000 });

  await page.unrouteAll({ behavior: 'wait' });
});
