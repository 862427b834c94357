import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

import * as cardGrid from '@/components/cards/CardGrid';
import { buildReading } from '@test/factories/buildReading';
import { flushUpdates, pressButton, renderAppWith, screen } from '@test/support/renderApp';

async function openBoardMenu() {
  await renderAppWith({ readings: [buildReading()] }, '/readings/reading-1');
  await pressButton('More actions');
}

afterEach(() => jest.restoreAllMocks());

test('a sheet closes when a link opens another screen', async () => {
  await openBoardMenu();

  act(() => router.navigate('/daily/20270110'));
  await flushUpdates();

  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});

test('Retry brings the app back after the content of a sheet crashes', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(cardGrid, 'CardGrid').mockImplementation(() => {
    throw new Error('CardGrid failed to render.');
  });
  await openBoardMenu();
  await pressButton(/Significator/);

  await pressButton('Retry');

  expect(screen.getByRole('button', { name: 'New Reading' })).toBeVisible();
});
