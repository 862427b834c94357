import { fireEvent } from '@testing-library/react-native';

import { buildReading } from '@test/factories/buildReading';
import { getBoardCardNames, listDrafts } from '@test/support/readingQueries';
import {
  enterText,
  flushUpdates,
  pressButton,
  pressByRole,
  renderApp,
  renderAppWith,
  screen,
} from '@test/support/renderApp';

async function dealBoxOfNineWithSeed(seedText: string) {
  await pressButton('New Reading');
  await pressByRole('radio', 'Box of Nine');
  await pressButton('Continue');
  await pressByRole('radio', 'Number');
  await enterText('Fixed seed', seedText);
  await pressButton('Deal with fixed seed');
}

test('acceptance check 2: seed 12345, 7 passes and a cut deal the same nine cards twice', async () => {
  const expectedNames = ['Book', 'Birds', 'Ship', 'Sun', 'Moon', 'Clouds', 'Garden', 'Lily', 'Dog'];
  await renderApp();

  await dealBoxOfNineWithSeed('12345');
  const firstDeal = getBoardCardNames();
  await pressButton('Back');
  await pressButton('Discard');
  await dealBoxOfNineWithSeed('12345');

  expect([firstDeal, getBoardCardNames()]).toEqual([expectedNames, expectedNames]);
});

test('a seed above 4294967295 gets a message instead of a deal', async () => {
  await renderApp();

  await dealBoxOfNineWithSeed('4294967296');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 0 to 4294967295.');
  expect(screen).toHavePathname('/new-reading/shuffle');
});

test('a deal stores the setup as a draft', async () => {
  const services = await renderApp('/new-reading');
  await pressByRole('radio', 'Nocturne');
  await enterText('Question', '  Will we move? ');
  await enterText('Client', 'Anna');
  await pressButton(/Significator/);
  await pressByRole('radio', 'Woman');
  await pressButton('Continue');

  await pressButton('Deal');

  expect(await listDrafts(services)).toMatchObject([
    {
      deckId: 'nocturne',
      spreadId: 'three-cards',
      question: 'Will we move?',
      clientName: 'Anna',
      significator: 29,
    },
  ]);
});

test('a deal uses the passes and cut on screen with a new random seed', async () => {
  const services = await renderApp('/new-reading');
  await pressButton('Continue');
  fireEvent(screen.getByLabelText('Passes'), 'valueChange', 20);
  await pressByRole('switch', 'Cut the deck');

  await pressButton('Deal');

  expect(await listDrafts(services)).toMatchObject([
    { shuffle: { seed: 1001, passes: 20, cut: false } },
  ]);
});

test('a double tap on Deal makes one reading from one seed', async () => {
  const services = await renderApp('/new-reading');
  await pressButton('Continue');
  const dealButton = screen.getByRole('button', { name: 'Deal' });

  fireEvent.press(dealButton);
  fireEvent.press(dealButton);
  await flushUpdates();

  expect(await listDrafts(services)).toMatchObject([{ shuffle: { seed: 1001 } }]);
});

test('a new reading leaves an earlier draft in place', async () => {
  const services = await renderAppWith(
    { readings: [buildReading({ status: 'draft' })] },
    '/new-reading',
  );

  await pressButton('Continue');
  await pressButton('Deal');

  expect(await listDrafts(services)).toHaveLength(2);
});

test('a question of 281 characters is kept on screen with a message', async () => {
  await renderApp('/new-reading');

  await enterText('Question', 'x'.repeat(281));
  await pressButton('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent('Keep this to 280 characters.');
  expect(screen.getByLabelText('Question')).toHaveDisplayValue('x'.repeat(281));
});

test('leaving the setup with a typed question asks first', async () => {
  await renderApp('/new-reading');
  await enterText('Question', 'Will we move?');

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Leave this reading?' })).toBeVisible();
});

test('a spread chosen from the full list is selected in the row', async () => {
  await renderApp('/new-reading');

  await pressButton('See all');
  await pressByRole('radio', 'Week Ahead');

  expect(screen.getByRole('radio', { name: 'Week Ahead' })).toBeChecked();
});

test('a link to Shuffle without a setup opens New Reading', async () => {
  await renderApp('/new-reading/shuffle');

  expect(screen).toHavePathname('/new-reading');
});
