import { buildCustomDeck } from '@test/factories/buildCustomDeck';
import {
  enterText,
  pressButton,
  pressByRole,
  renderApp,
  renderAppWith,
  screen,
} from '@test/support/renderApp';

const SEARCH_LABEL = 'Name, number or keyword';

test('lists the 36 cards from Home', async () => {
  await renderApp();

  await pressButton(/^Meanings/);

  expect(screen.getAllByText(/^\d+ · /)).toHaveLength(36);
});

test('says which alias a search matched', async () => {
  await renderApp('/meanings');

  await enterText(SEARCH_LABEL, ' SÉRPENT ');

  expect(screen.getByText('7 · Snake')).toBeVisible();
  expect(screen.getByText('Also called Serpent')).toBeVisible();
});

test('leads from a search with no results back to all cards', async () => {
  await renderApp('/meanings');
  await enterText(SEARCH_LABEL, 'zebra');
  expect(screen.getByText('No card matches')).toBeVisible();

  await pressButton('Show all cards');

  expect(screen.getByText('36 cards')).toBeVisible();
});

test('still lists the cards when the notes fail to load', async () => {
  const { database } = await renderApp();
  database.readError = new Error('disk I/O error');

  await pressButton(/^Meanings/);

  expect(screen.getByText('Your notes and keywords didn’t load.')).toBeVisible();
  expect(screen.getByText('1 · Rider')).toBeVisible();
});

test('shows the number, name, keywords, meaning, inset and timing of a card', async () => {
  await renderApp('/meanings');

  await pressButton(/33 · Key/);

  for (const text of ['Card 33', 'Key', 'solution', /^Something opens\./, 'Now']) {
    expect(screen.getByText(text)).toBeVisible();
  }
  expect(screen.getByLabelText('Playing card: 8♦')).toBeVisible();
});

test.each([
  ['/meanings/33', 'Next card', 'Fish'],
  ['/meanings/36', 'Next card', 'Rider'],
  ['/meanings/1', 'Previous card', 'Cross'],
])('moves from %s with %s to %s', async (url, buttonName, expectedName) => {
  await renderApp(url);

  await pressButton(buttonName);

  expect(screen.getByRole('heading', { name: expectedName })).toBeVisible();
});

test('leaves a deck without an image of the card out of the gallery', async () => {
  await renderAppWith({ decks: [buildCustomDeck({ imagesBySlot: {} })] }, '/meanings/33');

  const deckButtons = screen.getAllByRole('button', { name: /^Key in / });

  expect(deckButtons.map((button) => button.props.accessibilityLabel)).toEqual([
    'Key in Heirloom',
    'Key in Nocturne',
    'Key in Carnival',
  ]);
});

test('enlarges the card in the chosen deck', async () => {
  await renderApp('/meanings/33');

  await pressButton('Key in Nocturne');

  expect(screen.getByRole('heading', { name: 'Key in Nocturne' })).toBeVisible();
});

test('lists the 35 combinations with the card first', async () => {
  await renderApp('/meanings/27');

  await pressButton(/With other cards/);

  expect(screen.getAllByText(/^Letter \+ /)).toHaveLength(35);
  expect(screen.getByText('A message from abroad; travel papers.')).toBeVisible();
});

test('lists the 35 combinations with the card second', async () => {
  await renderApp('/meanings/27/combinations');

  await pressByRole('radio', 'Letter second');

  expect(screen.getAllByText(/ \+ Letter$/)).toHaveLength(35);
  expect(
    screen.getByText('A trip that cannot start until the tickets and visas come.'),
  ).toBeVisible();
});

test.each(['/meanings/37', '/meanings/key/notes', '/meanings/0/combinations'])(
  'shows the not-found screen at %s',
  async (url) => {
    await renderApp(url);

    expect(screen.getByText('Nothing on this table')).toBeVisible();
  },
);
