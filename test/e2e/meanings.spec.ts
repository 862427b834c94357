import { buildCardNote } from '@test/factories/buildStudyRecords';

import { expect, test } from './support/fixtures';
import { chooseOption } from './support/readingFlow';

test('a card is found, read and combined', async ({ app, page }) => {
  await app.open('/');
  await app.pressButton(/^Meanings/);
  await app.inspectScreen('meanings');
  await page.getByRole('searchbox').fill('zebra');
  await app.inspectScreen('meanings-no-results');
  await page.getByRole('searchbox').fill(' MOON ');
  await app.pressButton(/32 · Moon/);
  await app.pressButton('Next card');
  await expect(app.getText('Card 33')).toBeVisible();
  await app.inspectScreen('meaning');

  await app.pressButton('Key in Nocturne');
  await app.inspectScreen('meaning-large-card');
  await app.pressButton('Close');
  await app.pressButton('With other cards');
  await chooseOption(page, 'Key second');

  await expect(app.getText('The news you most needed arrives, bringing the answer.')).toBeVisible();
  await app.inspectScreen('combinations');
});

test('notes and keywords survive a restart and are searchable', async ({ app, page }) => {
  await app.open('/meanings/22');
  await app.pressButton(/^Your notes/);
  await page.getByRole('textbox', { name: 'Your notes' }).fill('Came up before Zoë moved.');
  await page.getByRole('textbox', { name: 'Your keywords' }).pressSequentially('fork, two jobs');
  await app.inspectScreen('card-notes');
  await app.pressButton('Done');
  await app.getButton('Crossroads in Carnival').scrollIntoViewIfNeeded();
  await app.inspectScreen('meaning-with-notes');

  await page.goto('/meanings');
  await page.getByRole('searchbox').fill('zoe jobs');

  await expect(app.getButton(/Found in your notes.*Crossroads.*fork, two jobs/)).toBeVisible();
  await app.inspectScreen('meanings-search');
});

test('a note that cannot be stored is not left without a question', async ({ app, page }) => {
  const note = buildCardNote({ text: 'An open door. '.repeat(60), keywords: ['w'.repeat(40)] });
  await app.open('/meanings/33/notes', { cardNotes: [note] });
  await page.getByRole('textbox', { name: 'Your keywords' }).fill('w'.repeat(41));
  await app.setFault('storageFull');
  await page.getByRole('textbox', { name: 'Your notes' }).fill('A locked door.');
  await app.inspectScreen('card-notes-errors');

  await app.pressButton('Done');

  await expect(app.getText('Your latest changes aren’t saved')).toBeVisible();
  await app.inspectScreen('card-notes-leave');
});

test('the cards stay readable when the notes fail to load', async ({ app }) => {
  await app.open('/');
  await expect(app.getText('None yet')).toBeVisible();
  await app.setFault('readsFail');

  await app.pressButton(/^Meanings/);

  await expect(app.getText('Your notes and keywords didn’t load.')).toBeVisible();
  await app.inspectScreen('meanings-notes-error');
});
