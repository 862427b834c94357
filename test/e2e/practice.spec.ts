import { expect, test } from './support/fixtures';

const QUESTION_SCREEN_NAMES = ['practice-card', 'practice-keywords', 'practice-pair'];

test('a round of ten questions is answered and its progress stored', async ({ app, page }) => {
  await app.open('/course');
  await app.pressButton(/Ten quick questions/);
  await app.inspectScreen('practice');
  await app.pressButton('Start a round');

  for (let index = 0; index < 10; index++) {
    const screenName = QUESTION_SCREEN_NAMES[index];
    await expect(app.getText(`Question ${index + 1} of 10`)).toBeVisible();
    if (screenName) await app.inspectScreen(screenName);
    await page.getByRole('group', { name: 'Answers' }).getByRole('button').first().click();
    if (screenName) await app.inspectScreen(`${screenName}-answered`);
    await app.pressButton(index === 9 ? 'See how you did' : 'Next');
  }
  await expect(app.getText(/^\d+ of 10 right$/)).toBeVisible();
  await app.inspectScreen('practice-summary');

  await page.goto('/practice');
  await expect(app.getText('10 of 36')).toBeVisible();
  await app.inspectScreen('practice-progress');
});

test('progress that failed to load can be retried', async ({ app }) => {
  await app.open('/course');
  await expect(app.getText('0 of 12 lessons done')).toBeVisible();
  await app.setFault('readsFail');
  await app.pressButton(/Ten quick questions/);
  await expect(app.getText('This didn’t load')).toBeVisible();

  await app.setFault('readsFail', false);
  await app.pressButton('Retry');

  await expect(app.getText('0 of 36 cards learnt')).toBeVisible();
});
