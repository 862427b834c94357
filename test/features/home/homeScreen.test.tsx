import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildReading } from '@test/factories/buildReading';
import { flushUpdates, renderApp, renderAppWith, screen } from '@test/support/renderApp';

test('shows the three cards of 10 January 2027', async () => {
  await renderApp();

  expect(screen.getByRole('button', { name: 'Today’s cards: Cross, Rider, Child' })).toBeVisible();
});

test('draws new cards at local midnight while the app is open', async () => {
  const { clock } = await renderApp();

  clock.setNow(new Date(2027, 0, 11));
  await flushUpdates(14 * 60 * 60 * 1000);

  expect(screen.getByRole('button', { name: 'Today’s cards: Scythe, House, Tree' })).toBeVisible();
});

test('draws new cards on return to the foreground on a later day', async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  const { clock } = await renderApp();

  clock.setNow(new Date(2027, 11, 31, 8));
  act(() => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');
  });

  expect(screen.getByRole('button', { name: 'Today’s cards: Snake, Garden, Whip' })).toBeVisible();
});

test('shows how far an unfinished draft has come', async () => {
  const draft = buildReading({ spreadId: 'box-of-nine', status: 'draft', placements: [1, 2] });

  await renderAppWith({ readings: [draft] });

  expect(screen.getByText('Box of Nine · 2 of 9 placed')).toBeVisible();
});

test('counts saved readings without drafts', async () => {
  await renderAppWith({
    readings: [buildReading(), buildReading({ id: 'reading-2', status: 'draft' })],
  });

  expect(screen.getByText('1 reading')).toBeVisible();
});
