import { buildCustomSpread } from '@test/factories/buildCustomSpread';
import { buildReading } from '@test/factories/buildReading';
import { pressButton, renderApp, renderAppWith, screen } from '@test/support/renderApp';

const SPREAD_IN_USE = {
  spreads: [buildCustomSpread()],
  readings: [
    buildReading({ id: 'first', spreadId: 'spread-1' }),
    buildReading({ id: 'second', spreadId: 'spread-1' }),
    buildReading({ id: 'unrelated' }),
  ],
};

function countRecords(database) {
  return database.runQuery(async ({ spreads, readings }) => ({
    spreadCount: (await spreads.list()).length,
    readingCount: await readings.countSaved(),
  }));
}

test('lists custom spreads before the 12 built-in ones', async () => {
  await renderAppWith({ spreads: [buildCustomSpread()] }, '/spreads');

  const rows = screen.getAllByRole('button', { name: /\d+ cards? · / });
  expect(rows).toHaveLength(13);
  expect(rows[0]).toHaveTextContent(/Stay or go/);
});

test('shows the purpose and prompts of a spread', async () => {
  await renderAppWith({ spreads: [buildCustomSpread()] }, '/spreads');

  await pressButton(/Stay or go/);

  expect(screen.getByText('For weighing up a move.')).toBeVisible();
  expect(screen.getByText('What calls you away?')).toBeVisible();
});

test('starts a reading with the spread selected', async () => {
  await renderApp('/spreads/box-of-nine');

  await pressButton('Start reading');

  expect(screen.getByRole('radio', { name: 'Box of Nine' })).toBeChecked();
});

test('offers neither Edit nor Delete for a built-in spread', async () => {
  await renderApp('/spreads/box-of-nine');

  expect(screen.queryByRole('button', { name: /Edit|Delete/ })).toBeNull();
});

test.each(['/spreads/unknown', '/spreads/unknown/duplicate', '/spreads/box-of-nine/edit'])(
  'shows the not-found screen at %s',
  async (url) => {
    await renderApp(url);

    expect(screen.getByText('Nothing on this table')).toBeVisible();
  },
);

test('deletes an unused spread after confirmation', async () => {
  await renderAppWith({ spreads: [buildCustomSpread()] }, '/spreads/spread-1');

  await pressButton('Delete spread');
  await pressButton('Delete');

  expect(screen).toHavePathname('/spreads');
  expect(screen.queryByText('Stay or go')).toBeNull();
});

test('blocks the deletion of a spread in use and names the reading count', async () => {
  await renderAppWith(SPREAD_IN_USE, '/spreads/spread-1');

  await pressButton('Delete spread');

  expect(screen.getByText(/is used by 2 readings/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test('deletes a spread together with only its own readings', async () => {
  const { database } = await renderAppWith(SPREAD_IN_USE, '/spreads/spread-1');

  await pressButton('Delete spread');
  await pressButton('Delete readings too');

  expect(await countRecords(database)).toEqual({ spreadCount: 0, readingCount: 1 });
});

test('keeps the spread and its readings when the deletion fails', async () => {
  const { database } = await renderAppWith(SPREAD_IN_USE, '/spreads/spread-1');
  await pressButton('Delete spread');
  database.writeError = new Error('disk I/O error');

  await pressButton('Delete readings too');

  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
  expect(await countRecords(database)).toEqual({ spreadCount: 1, readingCount: 3 });
});
