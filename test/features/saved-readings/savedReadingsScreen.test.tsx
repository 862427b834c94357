import { FlashList } from '@shopify/flash-list';
import { fireEvent } from '@testing-library/react-native';

import { buildReading } from '@test/factories/buildReading';
import {
  enterText,
  flushUpdates,
  pressButton,
  pressByRole,
  renderApp,
  renderAppWith,
  screen,
} from '@test/support/renderApp';

const SEARCH_LABEL = 'Search questions, names, notes';
const READINGS = [
  buildReading({
    id: 'flat',
    question: 'Is the flat right?',
    clientName: 'Zoë',
    spreadId: 'box-of-nine',
    createdAt: new Date(2027, 0, 8).getTime(),
  }),
  buildReading({
    id: 'job',
    question: 'Is the job right?',
    deckId: 'nocturne',
    privateNotes: 'Prefers Lisbon',
    createdAt: new Date(2026, 11, 31, 23, 59).getTime(),
  }),
];

const renderList = (readings = READINGS) => renderAppWith({ readings }, '/readings');
const getQuestions = () => screen.queryAllByText(/^Is the/).map((text) => text.props.children);

async function requestDeletion(name: RegExp) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await flushUpdates();
}

async function scrollToEnd() {
  fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached');
  await flushUpdates();
}

function buildReadings(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildReading({ id: `id-${index}`, question: `Is the ${index}`, createdAt: 9000 - index }),
  );
}

test('offers a new reading when none is saved', async () => {
  await renderApp('/readings');

  expect(screen.getByText('No readings yet')).toBeVisible();
  await pressButton('New Reading');
  expect(screen).toHavePathname('/new-reading');
});

test('lists readings newest first under month headings', async () => {
  await renderList();

  const texts = screen.getAllByText(/^Is the|202\d$| · /).map((text) => text.props.children);
  expect(texts).toEqual([
    'January 2027',
    'Is the flat right?',
    'Box of Nine · Zoë · 8 Jan',
    'December 2026',
    'Is the job right?',
    'Three Cards · 31 Dec',
  ]);
});

test('titles a saved daily draw "Daily cards"', async () => {
  await renderList([buildReading({ id: 'daily-20270109' })]);

  expect(screen.getByText('Daily cards')).toBeVisible();
});

test('opens a reading as a board', async () => {
  await renderList();

  await pressButton(/Is the job right/);

  expect(screen).toHavePathname('/readings/job');
});

test('searches private notes', async () => {
  await renderList();

  await enterText(SEARCH_LABEL, 'LISBON');

  expect(getQuestions()).toEqual(['Is the job right?']);
});

test.each([
  ['All spreads', 'Box of Nine', 'Is the flat right?'],
  ['All decks', 'Nocturne', 'Is the job right?'],
  ['All clients', 'Zoë', 'Is the flat right?'],
])('narrows %s to %s', async (chipName, optionName, expectedQuestion) => {
  await renderList();

  await pressButton(chipName);
  await pressByRole('radio', optionName);

  expect(getQuestions()).toEqual([expectedQuestion]);
});

test('clears a search and filters that match nothing', async () => {
  await renderList();
  await pressButton('All decks');
  await pressByRole('radio', 'Nocturne');
  await enterText(SEARCH_LABEL, 'flat');
  expect(screen.getByText('No readings match')).toBeVisible();

  await pressButton('Show all readings');

  expect(getQuestions()).toHaveLength(2);
});

test('loads the next page at the end of the list', async () => {
  await renderList(buildReadings(35));

  await scrollToEnd();

  expect(getQuestions()).toHaveLength(35);
});

test('deletes a reading after confirmation', async () => {
  await renderList();

  await requestDeletion(/Is the flat right/);
  await pressButton('Delete');

  expect(getQuestions()).toEqual(['Is the job right?']);
  expect(screen.getByText('1 reading')).toBeVisible();
});

test('keeps the client filter visible after that client’s last reading is deleted', async () => {
  await renderList();
  await pressButton('All clients');
  await pressByRole('radio', 'Zoë');

  await requestDeletion(/Is the flat right/);
  await pressButton('Delete');

  expect(screen.getByRole('button', { name: 'Zoë' })).toBeVisible();
});

test('keeps a reading when the deletion is cancelled', async () => {
  await renderList();

  await requestDeletion(/Is the flat right/);
  await pressButton('Cancel');

  expect(getQuestions()).toHaveLength(2);
});

test('retries a search that failed to load', async () => {
  const { database } = await renderList();
  database.readError = new Error('disk I/O error');
  await enterText(SEARCH_LABEL, 'flat');
  expect(screen.getByText('This didn’t load')).toBeVisible();

  database.readError = null;
  await pressButton('Retry');

  expect(getQuestions()).toEqual(['Is the flat right?']);
});

test('suggests earlier clients that match the typed name at setup', async () => {
  const readings = [...READINGS, buildReading({ clientName: 'Tom' })];
  await renderAppWith({ readings }, '/new-reading');

  await enterText('Client', 'zoe');
  expect(screen.queryByRole('button', { name: 'Tom' })).toBeNull();
  await pressButton('Zoë');

  expect(screen.getByLabelText('Client')).toHaveDisplayValue('Zoë');
});
