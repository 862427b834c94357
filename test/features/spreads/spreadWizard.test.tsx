import { act, fireEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildCustomSpread } from '@test/factories/buildCustomSpread';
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

async function advanceSteps(stepCount: number) {
  for (let index = 0; index < stepCount; index++) await pressButton('Next');
}

async function openLayoutStep(layoutName = 'Line') {
  const services = await renderApp('/spreads');
  await pressButton('New Spread');
  await enterText('Name', 'Crossroads');
  await pressButton('Next');
  await pressByRole('radio', layoutName);
  return services;
}

const listSpreads = (database) => database.runQuery(({ spreads }) => spreads.list());

test('acceptance check 7: a five-card line from the wizard is listed and deals its labels', async () => {
  const labels = ['Root', 'Help', 'Heart', 'Hurdle', 'Way on'];
  await openLayoutStep();
  await enterText('Cards', '5');
  await pressButton('Next');
  for (const [index, label] of labels.entries()) await enterText(`Label ${index + 1}`, label);
  await advanceSteps(2);
  await pressButton('Save spread');

  await pressButton(/Crossroads/);
  await pressButton('Start reading');
  await pressButton('Continue');
  await pressButton('Deal');
  await flushUpdates(1000);

  const cards = screen.getAllByLabelText(/^Position \d+, /);
  expect(cards.map(({ props }) => props.accessibilityLabel.split(', ')[2])).toEqual(labels);
});

test('requires a name', async () => {
  await renderApp('/spreads/new');
  await enterText('Name', '   ');

  await pressButton('Next');

  expect(screen.getByText('Give your spread a name.')).toBeVisible();
  expect(screen.getByText('Step 1 of 5 · Name')).toBeVisible();
});

test('previews the layout as the count changes', async () => {
  await openLayoutStep();

  await pressButton('More cards');

  expect(screen.getByRole('img', { name: 'Layout of 4 cards' })).toBeVisible();
});

test.each([
  ['Cards', '10', '3 × 3 holds only 9 cards. Add rows or columns to fit 10.'],
  ['Rows', '10', 'Enter a number from 1 to 9.'],
  ['Columns', '13', 'Enter a number from 1 to 12.'],
])('rejects a grid with %s set to %s', async (label, text, expectedMessage) => {
  await openLayoutStep('Grid');

  await enterText(label, text);
  expect(screen.getByText(expectedMessage)).toBeVisible();

  await pressButton('Next');
  expect(screen.getByText('Step 2 of 5 · Layout')).toBeVisible();
});

test('clears the grid message when another row makes room', async () => {
  await openLayoutStep('Grid');
  await enterText('Cards', '10');

  await pressButton('More rows');

  expect(screen.queryByText(/holds only/)).toBeNull();
});

test('chooses a grid that holds the cards', async () => {
  await openLayoutStep();
  await enterText('Cards', '20');

  await pressByRole('radio', 'Grid');

  expect(screen.getByLabelText('Rows')).toHaveDisplayValue('4');
  expect(screen.getByLabelText('Columns')).toHaveDisplayValue('5');
});

test('stores a freeform layout that was arranged with the buttons', async () => {
  const { database } = await openLayoutStep('Freeform');

  await pressButton('Move right');
  await pressButton('Next card');
  await pressButton('Move up');
  await advanceSteps(3);
  await pressButton('Save spread');

  const [{ positions }] = await listSpreads(database);
  expect(positions).toMatchObject([
    { x: 7, y: 4 },
    { x: 5, y: 3 },
    { x: 6, y: 4 },
  ]);
});

test('keeps a label when the count is lowered and raised again', async () => {
  await openLayoutStep();
  await pressButton('Next');
  await enterText('Label 3', 'Outcome');

  for (const cardCount of ['1', '3']) {
    await pressButton('Back');
    await enterText('Cards', cardCount);
    await pressButton('Next');
  }

  expect(screen.getByLabelText('Label 3')).toHaveDisplayValue('Outcome');
});

test('does not advance past an overlong label', async () => {
  await openLayoutStep();
  await pressButton('Next');
  await enterText('Label 2', 'x'.repeat(25));

  await pressButton('Next');

  expect(screen.getByText('Keep this to 24 characters.')).toBeVisible();
});

test('stores only the supported techniques that are switched on', async () => {
  const { database } = await openLayoutStep();
  await advanceSteps(2);

  await pressByRole('switch', 'Pairs');
  await pressButton('Next');
  await pressButton('Save spread');

  expect(await listSpreads(database)).toMatchObject([{ allowedTechniques: ['significator'] }]);
});

test('returns to the previous step on system back', async () => {
  await openLayoutStep();

  act(() => router.back());
  await flushUpdates();

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Crossroads');
});

test('asks before going back from the first step with changes', async () => {
  await renderApp('/spreads/new');
  await enterText('Name', 'Crossroads');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Crossroads');
});

test('discards changes when closing is confirmed', async () => {
  const { database } = await openLayoutStep();

  await pressButton('Close the wizard');
  await pressButton('Discard');

  expect(screen).toHavePathname('/spreads');
  expect(await listSpreads(database)).toEqual([]);
});

test('closes without asking when nothing changed', async () => {
  await renderAppWith({ spreads: [buildCustomSpread()] }, '/spreads/spread-1');
  await pressButton('Edit');
  await advanceSteps(3);

  await pressButton('Close the wizard');

  expect(screen).toHavePathname('/spreads/spread-1');
});

test('stores one spread on a double tap', async () => {
  const { database } = await openLayoutStep();
  await advanceSteps(3);

  const saveButton = screen.getByRole('button', { name: 'Save spread' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushUpdates();

  expect(await listSpreads(database)).toHaveLength(1);
});

test('retries a failed save with the input intact', async () => {
  const { database } = await openLayoutStep();
  await advanceSteps(3);
  database.writeError = new Error('disk I/O error');
  await pressButton('Save spread');

  database.writeError = null;
  await pressButton('Retry');

  expect(await listSpreads(database)).toMatchObject([{ name: 'Crossroads' }]);
});

test('duplicates a built-in spread', async () => {
  const { database } = await renderApp('/spreads/box-of-nine');

  await pressButton('Duplicate');
  await advanceSteps(4);
  await pressButton('Save spread');

  expect(await listSpreads(database)).toMatchObject([
    { name: 'Box of Nine copy', rows: 3, cols: 3 },
  ]);
});

test('edits a spread without changing its saved readings', async () => {
  const spread = buildCustomSpread();
  const reading = buildReading({ spreadId: spread.id, spread, placements: [1, 2] });
  const { database } = await renderAppWith(
    { spreads: [spread], readings: [reading] },
    '/spreads/spread-1',
  );

  await pressButton('Edit');
  await enterText('Name', 'Here or there');
  await advanceSteps(4);
  await pressButton('Save spread');

  expect(await listSpreads(database)).toMatchObject([
    { id: 'spread-1', name: 'Here or there', createdAt: 1000 },
  ]);
  const storedReading = await database.runQuery(({ readings }) => readings.findById(reading.id));
  expect(storedReading.spread.name).toBe('Stay or go');
});
