import { expect, test } from './support/fixtures';

const FIRST_RUN = { settings: { tourCompleted: false } };

test('the first run shows three pages, once', async ({ app, page }) => {
  await app.open('/', FIRST_RUN);
  await expect(app.getText('A reading table in your pocket')).toBeInViewport();
  await app.inspectScreen('tour-1');
  await app.pressButton('Next');
  await expect(app.getText('Cards speak in pairs')).toBeInViewport();
  await app.inspectScreen('tour-2');
  await app.pressButton('Next');
  await app.inspectScreen('tour-3');
  await app.pressButton('Get started');
  await app.pressButton(/^Course/);
  await expect(app.getText('0 of 12 lessons done')).toBeVisible();

  await page.goto('/');

  await expect(app.getButton('New Reading')).toBeVisible();
});

test('a widget link opens its draw on the first run', async ({ app }) => {
  await app.open('/daily/20270110', FIRST_RUN);

  await expect(app.getButton(/^Position 1, Cross/)).toBeVisible();
  await expect(app.getButton('Skip')).toBeHidden();
});
