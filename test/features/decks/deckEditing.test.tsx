import { fireEvent } from '@testing-library/react-native';

import {
  createServicesWithDeck,
  getStoredDeck,
  listFilledSlots,
  readSlotFile,
} from '@test/support/deckFixtures';
import { enterText, flushUpdates, pressButton, renderApp, screen } from '@test/support/renderApp';

async function renderWithDeck(url: string, cardCount = 2) {
  return renderApp(url, await createServicesWithDeck(cardCount));
}

test.each([
  ['only spaces', '   ', 'Give your deck a name.'],
  ['41 characters', 'x'.repeat(41), 'Keep this to 40 characters.'],
])('refuses a name of %s', async (_, name, expectedMessage) => {
  await renderApp('/decks/new');

  await enterText('Deck name', name);
  await pressButton('Scan');

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

test('creates one deck on a double tap', async () => {
  const { database } = await renderWithDeck('/decks/new');
  await enterText('Deck name', 'Second');
  const scanButton = screen.getByRole('button', { name: 'Scan' });

  fireEvent.press(scanButton);
  fireEvent.press(scanButton);
  await flushUpdates();

  expect(await database.runQuery(({ decks }) => decks.list())).toHaveLength(2);
});

test('asks before a typed name is lost', async () => {
  await renderApp('/decks/new');
  await enterText('Deck name', 'Attic find');

  await pressButton('Back');

  expect(screen.getByText('Discard this name?')).toBeVisible();
});

test('renames a deck and trims the name', async () => {
  const services = await renderWithDeck('/decks/deck-1');

  await pressButton('More actions');
  await pressButton('Rename');
  await enterText('Deck name', '  Mémé’s 🍀 ');
  await pressButton('Save');

  expect((await getStoredDeck(services)).name).toBe('Mémé’s 🍀');
  expect(screen.getByRole('heading', { name: 'Mémé’s 🍀' })).toBeVisible();
});

test('swaps the images of two cards', async () => {
  const services = await renderWithDeck('/decks/deck-1');

  await pressButton('Rider');
  await pressButton('Swap');
  await pressButton('Clover');

  expect(await readSlotFile(services, 1)).toBe('deck-1-2.jpg');
  expect(await readSlotFile(services, 2)).toBe('deck-1-1.jpg');
});

test('moves an image when it is swapped with an empty slot', async () => {
  const services = await renderWithDeck('/decks/deck-1');

  await pressButton('Rider');
  await pressButton('Swap');
  await pressButton('Card back, empty');

  expect(await listFilledSlots(services)).toEqual([0, 2]);
});

test('clears a slot and deletes its files after confirmation', async () => {
  const { imageStorage } = await renderWithDeck('/decks/deck-1', 1);

  await pressButton('Rider');
  await pressButton('Remove image');
  await pressButton('Remove');

  expect(screen.getByRole('button', { name: 'Rider, empty' })).toBeVisible();
  expect(imageStorage.files.size).toBe(0);
});

test('rotates an image clockwise', async () => {
  const { imaging } = await renderWithDeck('/decks/deck-1');

  await pressButton('Rider');
  await pressButton('Rotate');

  const [, [topLeft], size] = imaging.renderImage.mock.calls[0];
  expect(topLeft).toEqual({ x: 0, y: 1500 });
  expect(size).toEqual({ width: 1500, height: 1125 });
});

test('crops a stored image to a card and deletes the temporary copy', async () => {
  const services = await renderWithDeck('/decks/deck-1');

  await pressButton('Clover');
  await pressButton('Crop');
  await pressButton('Save crop');

  expect(services.imaging.renderImage.mock.calls[0][2]).toEqual({ width: 700, height: 980 });
  expect(await readSlotFile(services, 2)).toBe('file:///documents/deck-images/deck-1-2.jpg.png');
  expect([...services.temporaryPhotos.uris]).toEqual([]);
});

test('steps through the cards of a built-in deck', async () => {
  await renderApp('/decks/nocturne');

  await pressButton('Cross');
  await pressButton('Next card');

  expect(screen.getByRole('heading', { name: 'Card back' })).toBeVisible();
});

test.each(['/decks/unknown', '/decks/heirloom/scan', '/decks/deck-1/crop?slot=9'])(
  'shows the not-found screen for %s',
  async (url) => {
    await renderWithDeck(url);

    expect(screen.getByText('Nothing on this table')).toBeVisible();
  },
);
