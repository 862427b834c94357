import { fireEvent } from '@testing-library/react-native';

import { StorageFullError } from '@/domain/errors';
import { buildSavedPair } from '@test/factories/buildStudyRecords';
import { pressButton, renderApp, renderAppWith, screen } from '@test/support/renderApp';

const LETTER_AND_SHIP_URL = '/pairing?subject=27&modifier=3';

function listPairs({ database }) {
  return database.runQuery(({ savedPairs }) => savedPairs.list());
}

test('draws a random pair from Home', async () => {
  await renderApp();

  await pressButton(/^Pairing/);

  expect(screen.getByText('Stars + Woman')).toBeVisible();
});

test('draws another pair', async () => {
  await renderApp('/pairing');

  await pressButton('Another pair');

  expect(screen.getByText('Book + Tower')).toBeVisible();
});

test('draws a random pair when a link names the same card twice', async () => {
  await renderApp('/pairing?subject=3&modifier=3');

  expect(screen.getByText('Stars + Woman')).toBeVisible();
});

test('shows a hint from both cards’ keywords, and the written combination', async () => {
  await renderApp(LETTER_AND_SHIP_URL);

  expect(screen.getByText('Start with a message, then colour it with travel.')).toBeVisible();
  expect(screen.getByText('A message from abroad; travel papers.')).toBeVisible();
});

test('reads the pair the other way round after a swap', async () => {
  await renderApp(LETTER_AND_SHIP_URL);

  await pressButton('Swap the order');

  expect(
    screen.getByText('A trip that cannot start until the tickets and visas come.'),
  ).toBeVisible();
});

test('stores one pair after a double tap on Save', async () => {
  const services = await renderApp(LETTER_AND_SHIP_URL);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await pressButton('Save');

  expect(await listPairs(services)).toMatchObject([
    { subjectCardNumber: 27, modifierCardNumber: 3 },
  ]);
  expect(screen.getByRole('button', { name: 'Saved' })).toBeDisabled();
});

test('offers to save the swapped order of a saved pair', async () => {
  await renderAppWith({ savedPairs: [buildSavedPair()] }, LETTER_AND_SHIP_URL);

  await pressButton('Swap the order');

  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('saves on Retry after a failed write', async () => {
  const services = await renderApp(LETTER_AND_SHIP_URL);
  services.database.writeError = new StorageFullError();
  await pressButton('Save');
  services.database.writeError = null;

  await pressButton('Retry');

  expect(await listPairs(services)).toHaveLength(1);
});

test('lists saved pairs newest first', async () => {
  const newerPair = buildSavedPair({ id: 'pair-2', subjectCardNumber: 1, createdAt: 2 });

  await renderAppWith({ savedPairs: [buildSavedPair(), newerPair] }, '/pairing/saved');

  const titles = screen.getAllByText(/ \+ /).map((title) => title.props.children);
  expect(titles).toEqual(['Rider + Ship', 'Letter + Ship']);
});

test('opens a saved pair on the table', async () => {
  await renderAppWith({ savedPairs: [buildSavedPair()] }, '/pairing');
  await pressButton('Saved pairs');

  await pressButton(/^Letter \+ Ship/);

  expect(screen.getByRole('button', { name: 'Letter: the subject' })).toBeVisible();
});

test('shows the empty state after the last pair is deleted', async () => {
  await renderAppWith({ savedPairs: [buildSavedPair()] }, '/pairing/saved');

  await pressButton('Delete Letter + Ship');
  await pressButton('Delete');

  expect(screen.getByText('No saved pairs yet')).toBeVisible();
});

test('keeps a pair whose deletion is cancelled', async () => {
  const services = await renderAppWith({ savedPairs: [buildSavedPair()] }, '/pairing/saved');

  await pressButton('Delete Letter + Ship');
  await pressButton('Cancel');

  expect(await listPairs(services)).toHaveLength(1);
});
