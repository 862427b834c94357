import { expect, test } from './support/fixtures';
import { chooseOption, getBoardCardNames } from './support/readingFlow';

test('acceptance check 1: a guided reading reveals one card at a time and is saved', async ({
  app,
  page,
}) => {
  await app.open();
  await app.pressButton('New Reading');
  await page.getByLabel('Question').fill('What should I know about the new post?');
  await app.inspectScreen('new-reading');
  await chooseOption(page, 'Guided');
  await app.pressButton('Continue');
  await app.inspectScreen('shuffle');
  await app.pressButton('Deal');

  await expect(page.getByRole('img', { name: /face down/ })).toHaveCount(2);
  await expect(app.getText('Ask yourself')).toBeVisible();
  await app.pressButton('Next');
  await expect(page.getByRole('img', { name: /face down/ })).toHaveCount(1);
  await app.inspectScreen('guided');
  await app.pressButton('Next');
  await app.pressButton('Save');
  await expect(app.getButton('Saved')).toBeVisible();
  await app.inspectScreen('board-three-cards');

  await page.goto('/');
  await expect(app.getText('1 reading')).toBeVisible();
});

test('acceptance check 2: seed 12345 deals the same nine cards twice', async ({ app, page }) => {
  await app.open();

  for (const isFirstDeal of [true, false]) {
    await app.pressButton('New Reading');
    await chooseOption(page, 'Box of Nine');
    await app.pressButton('Continue');
    await chooseOption(page, 'Number');
    await page.getByLabel('Fixed seed', { exact: true }).fill('12345');
    await app.pressButton('Deal with fixed seed');

    const cardNames = (await getBoardCardNames(page)).map((name) => name.split(', ')[1]);
    expect(cardNames.join(' ')).toBe('Book Birds Ship Sun Moon Clouds Garden Lily Dog');

    if (isFirstDeal) await app.inspectScreen('board-box-of-nine');
    await app.pressButton('Back');
    if (isFirstDeal) await app.inspectScreen('board-leave-draft');
    await app.pressButton('Discard');
  }
});

test('acceptance check 3: Manual Pick ignores a card that is already placed', async ({
  app,
  page,
}) => {
  await app.open('/new-reading?spreadId=box-of-nine&mode=manual');
  await app.pressButton('Continue');
  for (const name of ['Rider', 'Birds', 'Ship', 'Sun']) await app.pressButton(name);

  await app.pressButton('Rider, already placed');

  await expect(page.getByText('Position 5 of 9')).toBeVisible();
  await app.inspectScreen('pick');
});

test('an unfinished tableau can be kept for later and survives a restart', async ({
  app,
  page,
}) => {
  await app.open('/new-reading');
  await app.pressButton('See all');
  await app.inspectScreen('new-reading-spreads');
  await chooseOption(page, 'Grand Tableau 8×4+4');
  await chooseOption(page, 'Manual');
  await app.pressButton('Continue');
  for (const name of ['Rider', 'Birds', 'Ship']) await app.pressButton(name);
  await app.pressButton('Position 2, Birds');
  await app.inspectScreen('pick-replace');
  await app.pressButton('Back');
  await app.inspectScreen('pick-leave');

  await app.pressButton('Keep for later');
  await expect(app.getButton(/3 of 36 placed/)).toBeVisible();
  await page.reload();

  await expect(app.getButton(/3 of 36 placed/)).toBeVisible();
});

test('a guided tableau skips to its last card', async ({ app }) => {
  await app.open('/new-reading?spreadId=grand-tableau-9x4&mode=guided');
  await app.pressButton('Continue');
  await app.pressButton('Deal');
  await app.inspectScreen('guided-tableau');

  await app.pressButton('Skip to end');

  await expect(app.getButton('Save')).toBeVisible();
});
