import { buildLessonCompletions } from '@test/factories/buildStudyRecords';

import { expect, test } from './support/fixtures';
import { chooseOption } from './support/readingFlow';

test('a lesson is read to its end and leads into a Guided Reading', async ({ app, page }) => {
  const lessonCompletions = buildLessonCompletions(['meet-the-deck', 'know-the-cards']);
  await app.open('/', { lessonCompletions });
  await app.pressButton(/^Course/);
  await app.inspectScreen('course');
  await app.pressButton('Continue with lesson 3');
  await app.inspectScreen('lesson');
  await expect(app.getText('Lesson complete')).toBeHidden();

  await app.getButton(/^Next: /).scrollIntoViewIfNeeded();
  await expect(app.getText('Lesson complete')).toBeVisible();
  await app.inspectScreen('lesson-end');
  await app.pressButton('Guided Reading: Three Cards');
  await expect(page.getByRole('radio', { name: 'Guided' })).toBeChecked();

  await page.goto('/');
  await expect(app.getText('3 of 12 done')).toBeVisible();
});

test('a lesson that fits the window is completed without scrolling', async ({ app, page }) => {
  await page.setViewportSize({ width: 820, height: 3000 });

  await app.open('/course/meet-the-deck');

  await expect(app.getText('Lesson complete')).toBeVisible();
});

test('a miniature board switches between the three mirrors', async ({ app, page }) => {
  await app.open('/course/knighting-and-mirroring');

  await chooseOption(page, 'Row');

  await expect(app.getText('Bouquet')).toBeVisible();
  await app.inspectScreen('lesson-mirroring');
});

test('a miniature tableau follows a tapped card and returns to the example', async ({ app }) => {
  await app.open('/course/significators');

  await app
    .getButton(/^Position 24, Anchor/)
    .last()
    .click();
  await expect(app.getText('Distances from Anchor')).toBeVisible();
  await app.inspectScreen('lesson-tableau');
  await app.pressButton('Back to the example');

  await expect(app.getText('Distances from Woman')).toBeVisible();
});
