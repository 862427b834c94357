import { buildReading } from '@test/factories/buildReading';

import { expect, test } from './support/fixtures';
import { chooseOption, getBoardCardNames } from './support/readingFlow';

const BOARD_PATH = '/readings/reading-1';
const buildFixtures = (overrides) => ({ readings: [buildReading(overrides)] });
const TABLEAU = buildFixtures({
  spreadId: 'grand-tableau-8x4',
  clientName: 'Anna',
  significator: 29,
});

for (const [spreadId, expectedPositions] of [
  ['grand-tableau-9x4', ['Position 12', 'Position 20']],
  ['grand-tableau-8x4', ['Position 11', 'Position 18']],
]) {
  test(`acceptance check 4: Knighting from position 1 of ${spreadId}`, async ({ app, page }) => {
    await app.open(BOARD_PATH, buildFixtures({ spreadId }));
    await chooseOption(page, 'Knighting');

    await app.pressButton(/^Position 1, /);

    const names = await getBoardCardNames(page, /, highlighted$/);
    expect(names.map((name) => name.split(', ')[0])).toEqual(expectedPositions);
  });
}

test('a tableau can be worked through with techniques', async ({ app, page }) => {
  await app.open(BOARD_PATH, TABLEAU);
  await app.inspectScreen('board-tableau');

  for (const [technique, title] of [
    ['Knighting', /^Woman knights to/],
    ['Mirroring', 'The mirror of Woman'],
    ['Houses', 'Cards in their houses'],
    ['Significator', 'Around Woman'],
    ['Row and column', 'The lines through Woman'],
  ]) {
    await chooseOption(page, technique);
    await expect(app.getText(title)).toBeVisible();
    await app.inspectScreen(`board-${technique.toLowerCase().replaceAll(' ', '-')}`);
  }
});

test('a tap on a card opens its meaning', async ({ app, page }) => {
  await app.open(BOARD_PATH, TABLEAU);

  await app.pressButton(/^Position 2, /);

  await expect(page.getByRole('dialog', { name: 'Birds' })).toBeVisible();
  await app.inspectScreen('board-meaning');
});

test('a double tap zooms the board instead of opening a meaning', async ({ app, page }) => {
  await app.open(BOARD_PATH, TABLEAU);
  const card = app.getButton(/^Position 20, /);

  await card.dblclick({ delay: 20 });

  await expect.poll(async () => (await card.boundingBox()).width).toBeGreaterThan(90);
  await app.inspectScreen('board-zoomed');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the whole tableau fits in landscape', async ({ app, page }) => {
  await page.setViewportSize({ width: 844, height: 390 });

  await app.open(BOARD_PATH, buildFixtures({ spreadId: 'grand-tableau-9x4', deckId: 'nocturne' }));

  await expect(app.getButton(/^Position 36, /)).toBeInViewport({ ratio: 1 });
  await app.inspectScreen('board-landscape');
});

test('the table can fill the screen in landscape', async ({ app, page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await app.open(BOARD_PATH, buildFixtures({ spreadId: 'grand-tableau-9x4' }));

  await app.pressButton('Fill the screen with the table');

  await app.inspectScreen('board-landscape-expanded');
  expect((await app.getButton(/^Position 1, /).boundingBox()).width).toBeGreaterThan(55);
});

for (const [spreadId, deckId] of [
  ['single-card', 'nocturne'],
  ['seven-cards', 'heirloom'],
  ['two-paths', 'carnival'],
  ['fifteen', 'carnival'],
]) {
  test(`every card of ${spreadId} is on screen`, async ({ app, page }) => {
    await app.open(
      BOARD_PATH,
      buildFixtures({ spreadId, deckId, question: 'Is the flat on Mill Road right for us?' }),
    );
    await app.inspectScreen(`board-${spreadId}`);

    await expect(page.getByRole('button', { name: /^Position \d+, / }).last()).toBeInViewport({
      ratio: 1,
    });
  });
}

test('the menu leads to the significator and to deletion', async ({ app, page }) => {
  await app.open(BOARD_PATH, TABLEAU);
  await app.pressButton('More actions');
  await app.inspectScreen('board-menu');
  await app.pressButton(/^Significator/);
  await app.inspectScreen('board-significator-sheet');
  await chooseOption(page, 'Man');
  await app.pressButton('More actions');
  await app.pressButton('Delete reading');
  await app.inspectScreen('board-delete');

  await app.pressButton('Delete');

  await expect(app.getText('None yet')).toBeVisible();
});

test('notes that failed to store are kept through Retry and a restart', async ({ app, page }) => {
  await app.open(BOARD_PATH, buildFixtures({ question: 'What should I know? '.repeat(14).trim() }));
  await app.pressButton('Notes');
  await app.setFault('storageFull');
  await page
    .getByLabel('Notes', { exact: true })
    .and(page.getByRole('textbox'))
    .fill('A letter is on its way.');
  await app.inspectScreen('notes-write-error');

  await app.setFault('storageFull', false);
  await app.pressButton('Retry');
  await app.inspectScreen('notes');
  await page.goto(BOARD_PATH);

  await expect(app.getText('A letter is on its way.')).toBeAttached();
  await app.inspectScreen('board-long-question');
});

test('a board that crashes shows the recovery screen', async ({ app, page }) => {
  await app.open(
    '/',
    buildFixtures({
      spread: { ...buildReading().spread, allowedTechniques: null },
      status: 'draft',
    }),
  );
  // React reports the error that the boundary catches.
  await page.evaluate(() => void (console.error = () => undefined));

  await app.pressButton(/Continue your draft/);

  await expect(app.getText('Something went wrong')).toBeVisible();
  await app.inspectScreen('recovery');
});
