import { buildReading } from '@test/factories/buildReading';
import { createServicesWithDeck, getStoredDeck } from '@test/support/deckFixtures';
import { pressButton, pressByRole, renderApp, screen } from '@test/support/renderApp';

const READINGS = ['reading-1', 'reading-2'].map((id) => buildReading({ id, deckId: 'deck-1' }));

async function openDeckMenu(cardCount: number, fixtures = {}) {
  const services = await renderApp('/decks', await createServicesWithDeck(cardCount, fixtures));
  await pressButton('Actions for Grandmother’s deck');
  return services;
}

function countReadings({ database }, deckId: string) {
  return database.runQuery(({ readings }) => readings.countDependents({ deckId }));
}

test('marks the default deck', async () => {
  await renderApp('/decks');

  expect(screen.getByRole('button', { name: 'Heirloom, Traditional art, Default' })).toBeVisible();
});

test('makes a complete deck the default', async () => {
  await openDeckMenu(36);

  await pressButton('Use as default deck');

  expect(screen.getByRole('button', { name: /^Grandmother’s deck, .*Default$/ })).toBeVisible();
});

test('does not offer an incomplete deck as the default', async () => {
  await openDeckMenu(35);

  expect(screen.getByText('Add all 36 cards to read with this deck.')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Use as default deck/ })).toBeNull();
});

test('does not offer to delete a built-in deck', async () => {
  await renderApp('/decks');

  await pressButton('Actions for Nocturne');

  expect(screen.queryByRole('button', { name: 'Delete deck' })).toBeNull();
});

test('acceptance check 8: a deck in use is kept unless its readings are deleted too', async () => {
  const services = await openDeckMenu(36, { readings: READINGS });

  await pressButton('Delete deck');
  expect(screen.getByText(/is used by 2 readings/)).toBeVisible();
  await pressButton('Cancel');
  expect((await getStoredDeck(services)).id).toBe('deck-1');

  await pressButton('Actions for Grandmother’s deck');
  await pressButton('Delete deck');
  await pressButton('Delete readings too');

  expect(screen.queryByText('Grandmother’s deck')).toBeNull();
  expect(await countReadings(services, 'deck-1')).toBe(0);
  expect(services.imageStorage.files.size).toBe(0);
});

test('moves readings to another deck and deletes nothing', async () => {
  const services = await openDeckMenu(36, { readings: READINGS });

  await pressButton('Move readings to another deck');
  await pressByRole('radio', 'Carnival');
  await pressButton('Move 2 readings');

  expect(await countReadings(services, 'carnival')).toBe(2);
  expect((await getStoredDeck(services)).id).toBe('deck-1');
});

test('resets the default and widget decks to Heirloom when their deck is deleted', async () => {
  const { database } = await openDeckMenu(36, {
    settings: { defaultDeckId: 'deck-1', widgetDeckId: 'deck-1' },
  });

  await pressButton('Delete deck');
  await pressButton('Delete');

  expect(await database.runQuery(({ settings }) => settings.get())).toMatchObject({
    defaultDeckId: 'heirloom',
    widgetDeckId: 'heirloom',
  });
});

test('offers no deletion while the reading count cannot be read', async () => {
  const services = await renderApp('/decks', await createServicesWithDeck(36));
  services.database.readError = new Error('disk I/O error');

  await pressButton('Actions for Grandmother’s deck');
  await pressButton('Delete deck');

  expect(screen.getByText('This didn’t load')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test('returns to the list after deleting a deck from its editor', async () => {
  await renderApp('/decks', await createServicesWithDeck(3));
  await pressButton(/^Grandmother’s deck, /);

  await pressButton('More actions');
  await pressButton('Delete deck');
  await pressButton('Delete');

  expect(screen).toHavePathname('/decks');
});
