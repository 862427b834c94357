import { StorageFullError } from '@/domain/errors';
import { buildReading } from '@test/factories/buildReading';
import { buildCardNote } from '@test/factories/buildStudyRecords';
import { enterText, pressButton, renderApp, renderAppWith, screen } from '@test/support/renderApp';

function listNotes({ database }) {
  return database.runQuery(({ cardNotes }) => cardNotes.list());
}

test('stores notes and keywords as they are typed', async () => {
  const services = await renderApp('/meanings/33/notes');

  await enterText('Your notes', 'Gran’s card 🗝️ ');
  await enterText('Your keywords', 'yes,  fate , YES,');

  expect(await listNotes(services)).toMatchObject([
    { cardNumber: 33, text: 'Gran’s card 🗝️', keywords: ['yes', 'fate'] },
  ]);
});

test('keeps the stored text when only the keywords change', async () => {
  const cardNotes = [buildCardNote({ text: 'Gran’s card' })];
  const services = await renderAppWith({ cardNotes }, '/meanings/33/notes');

  await enterText('Your keywords', 'fate');

  expect(await listNotes(services)).toMatchObject([{ text: 'Gran’s card', keywords: ['fate'] }]);
});

test('finds a new note in the list after going back to it', async () => {
  await renderApp('/meanings');
  await pressButton(/33 · Key/);
  await pressButton(/Your notes/);
  await enterText('Your notes', 'Zoë’s flat');
  await pressButton('Done');
  expect(screen.getByText('Zoë’s flat')).toBeVisible();
  await pressButton('Back');

  await enterText('Name, number or keyword', "zoe's");

  expect(screen.getByRole('button', { name: '33 · Key' })).toHaveTextContent(/Found in your notes/);
});

test('shows notes and keywords in the sheet of a board', async () => {
  const readings = [buildReading({ id: 'reading-1', placements: [33, 1, 2] })];
  const cardNotes = [buildCardNote({ text: 'Gran’s card', keywords: ['fate'] })];
  await renderAppWith({ readings, cardNotes }, '/readings/reading-1');

  await pressButton('Key');

  expect(screen.getByText('Gran’s card')).toBeVisible();
  expect(screen.getByText('fate')).toBeVisible();
});

test.each([
  ['Your notes', 'a'.repeat(5001), 'Keep this to 5,000 characters.'],
  [
    'Your keywords',
    'a'.repeat(41),
    'Keep each keyword to 40 characters, with a comma between them.',
  ],
  ['Your keywords', [...'abcdefghijklmnopqrstu'].join(), 'Keep this to 20 keywords.'],
])('keeps input past a limit in %s without storing it (%#)', async (label, text, expectedError) => {
  const services = await renderApp('/meanings/33/notes');

  await enterText(label, text);

  expect(screen.getByText(expectedError)).toBeVisible();
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  expect(await listNotes(services)).toEqual([]);
});

test('asks before leaving a note that is too long', async () => {
  await renderApp('/meanings/33/notes');
  await enterText('Your notes', 'a'.repeat(5001));

  await pressButton('Done');

  expect(screen.getByText('Your latest changes aren’t saved')).toBeVisible();
});

test('asks before leaving a note that failed to be stored', async () => {
  const { database } = await renderApp('/meanings/33/notes');
  database.writeError = new StorageFullError();
  await enterText('Your notes', 'Gran’s card');

  await pressButton('Back');

  expect(screen.getByText('Your latest changes aren’t saved')).toBeVisible();
});

test('stores both fields on Retry after failed writes', async () => {
  const services = await renderApp('/meanings/33/notes');
  services.database.writeError = new StorageFullError();
  await enterText('Your notes', 'Gran’s card');
  await enterText('Your keywords', 'fate');
  services.database.writeError = null;

  await pressButton('Retry');

  expect(await listNotes(services)).toMatchObject([{ text: 'Gran’s card', keywords: ['fate'] }]);
});

test('offers no editor while the stored notes fail to load', async () => {
  const { database } = await renderApp();
  database.readError = new Error('disk I/O error');
  await pressButton(/^Meanings/);
  await pressButton(/33 · Key/);

  await pressButton(/Your notes/);

  expect(screen.getByText('This didn’t load')).toBeVisible();
  expect(screen.queryByLabelText('Your keywords')).toBeNull();
});
