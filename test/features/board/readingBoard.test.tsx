import { act, fireEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { StorageFullError } from '@/domain/errors';
import { buildCustomDeck } from '@test/factories/buildCustomDeck';
import { buildReading } from '@test/factories/buildReading';
import { findReading, getBoardCardLabels } from '@test/support/readingQueries';
import {
  flushUpdates,
  pressButton,
  renderApp,
  renderAppWith,
  screen,
} from '@test/support/renderApp';

function renderBoard(overrides = {}, fixtures = {}) {
  return renderAppWith({ ...fixtures, readings: [buildReading(overrides)] }, '/readings/reading-1');
}

test('announces each card with its position and label', async () => {
  await renderBoard();

  expect(getBoardCardLabels()).toEqual([
    'Position 1, Book, Subject',
    'Position 2, Birds, Detail',
    'Position 3, Ship, Outcome',
  ]);
});

test('a tap on a card opens its meaning with the reader’s own keywords', async () => {
  const cardNotes = [{ cardNumber: 12, text: '', keywords: ['the twins'], updatedAt: 1 }];
  await renderBoard({}, { cardNotes });

  await pressButton(/^Position 2, /);
  await flushUpdates(300);

  expect(screen.getByRole('heading', { name: 'Birds' })).toBeVisible();
  expect(screen.getByText('the twins')).toBeVisible();
});

test('a card without an image is drawn as a named placeholder', async () => {
  await renderBoard({ deckId: 'deck-1' }, { decks: [buildCustomDeck({ cardCount: 12 })] });

  const card = screen.getByRole('button', { name: /^Position 1, / });

  expect(card).toHaveTextContent('26Book');
});

test('the menu shows the seed and settings of the deal', async () => {
  await renderBoard();

  await pressButton('More actions');

  expect(screen.getByText('Seed 12345')).toBeVisible();
  expect(screen.getByText(/^7 passes, cut\./)).toBeVisible();
});

test('Delete removes the reading after confirmation', async () => {
  const services = await renderBoard();

  await pressButton('More actions');
  await pressButton(/Delete reading/);
  await pressButton('Delete');

  expect(await findReading(services)).toBeNull();
  expect(screen).toHavePathname('/');
});

test('an unknown id shows the not-found screen', async () => {
  await renderApp('/readings/unknown');

  expect(screen.getByText('Nothing on this table')).toBeVisible();
});

test('a saved reading is left without a question', async () => {
  await renderBoard();

  await pressButton('Back');

  expect(screen).toHavePathname('/');
});

describe('a draft', () => {
  test('is saved once by a double tap on Save', async () => {
    const { database } = await renderBoard({ status: 'draft' });
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(await database.runQuery(({ readings }) => readings.countSaved())).toBe(1);
  });

  test('asks before system navigation removes it', async () => {
    await renderBoard({ status: 'draft' });

    act(() => router.back());
    await flushUpdates();

    expect(screen.getByRole('heading', { name: 'Save this reading?' })).toBeVisible();
  });

  test('can be saved on the way out', async () => {
    await renderBoard({ status: 'draft' });

    await pressButton('Back');
    await pressButton('Save');

    expect(screen.getByText('1 reading')).toBeVisible();
  });

  test('stays open when leaving is cancelled', async () => {
    await renderBoard({ status: 'draft' });

    await pressButton('Back');
    await pressButton('Cancel');

    expect(screen).toHavePathname('/readings/reading-1');
  });

  test('is not shown as saved when the disk is full', async () => {
    const { database } = await renderBoard({ status: 'draft' });
    database.writeError = new StorageFullError();

    await pressButton('Save');

    expect(screen.getByText(/out of space/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Saved' })).toBeNull();
  });

  test('can be left although its changes cannot be stored', async () => {
    const { database } = await renderBoard({ status: 'draft' });
    database.writeError = new StorageFullError();
    await pressButton('Save');

    await pressButton('Back');
    await pressButton('Leave without them');

    expect(screen).toHavePathname('/');
  });
});
