import { buildReading } from '@test/factories/buildReading';
import { findReading } from '@test/support/readingQueries';
import { enterText, pressButton, renderAppWith, screen } from '@test/support/renderApp';

async function renderNotes() {
  const services = await renderAppWith(
    { readings: [buildReading({ notes: 'First' })] },
    '/readings/reading-1',
  );
  await pressButton('Notes');
  return services;
}

test('notes are stored as they are typed', async () => {
  const services = await renderNotes();

  await enterText('Notes', 'A letter is coming 🔑');

  expect(await findReading(services)).toMatchObject({ notes: 'A letter is coming 🔑' });
});

test('editing the notes of a saved reading updates updatedAt', async () => {
  const services = await renderNotes();

  await enterText('Notes', 'Edited');

  expect((await findReading(services)).updatedAt).toBe(new Date(2027, 0, 10, 10).getTime());
});

test('the board shows the notes after Done', async () => {
  await renderNotes();

  await enterText('Private notes', 'Ask about her sister');
  await pressButton('Done');

  expect(screen.getByText('Ask about her sister')).toBeVisible();
});

test('notes of 5,001 characters stay on screen and leave the stored notes unchanged', async () => {
  const services = await renderNotes();

  await enterText('Notes', 'x'.repeat(5001));

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('x'.repeat(5001));
  expect(await findReading(services)).toMatchObject({ notes: 'First' });
});

test('leaving with notes that are too long asks first', async () => {
  await renderNotes();
  await enterText('Notes', 'x'.repeat(5001));

  await pressButton('Done');

  expect(screen.getByRole('heading', { name: 'Too long to keep' })).toBeVisible();
});

test('a failed write keeps the text, and Retry stores it', async () => {
  const services = await renderNotes();
  services.database.writeError = new Error('disk I/O error');
  await enterText('Notes', 'Second');

  services.database.writeError = null;
  await pressButton('Retry');

  expect(await findReading(services)).toMatchObject({ notes: 'Second' });
});
