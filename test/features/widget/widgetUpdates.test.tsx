import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { StorageFullError } from '@/domain/errors';
import { findWidgetDraw } from '@/domain/widget/WidgetSnapshot';
import { androidWidgetHost } from '@/infrastructure/widget/androidWidgetHost';
import { buildCustomDeck } from '@test/factories/buildCustomDeck';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { runWidgetTask } from '@test/support/androidWidget';
import {
  enterText,
  flushUpdates,
  pressButton,
  pressByRole,
  renderApp,
  renderAppWith,
  screen,
} from '@test/support/renderApp';

jest.mock('expo-file-system', () => require('@test/support/fileSystemDouble'));

const CUSTOM_WIDGET_DECK = { decks: [buildCustomDeck()], settings: { widgetDeckId: 'deck-1' } };

const waitForWidgetUpdate = () => flushUpdates(1000);

/** Returns the distinct deck ids in the names of the shared images. */
function listSharedDeckIds({ sourcesByFileName }) {
  const fileNames = [...sourcesByFileName.keys()];
  return [...new Set(fileNames.map((fileName) => /^(deck-1|[a-z]+)/.exec(fileName)[0]))];
}

function findCardNames(snapshot, now: Date) {
  return findWidgetDraw(snapshot, now).cards.map(({ name }) => name);
}

test('acceptance check 10: the widgets match Home today, and again after midnight', async () => {
  const { clock, widgetHost } = await renderApp();
  await waitForWidgetUpdate();
  // The widgets keep this snapshot, as they do when the app stays closed overnight.
  const { snapshot } = widgetHost;
  await androidWidgetHost.writeSnapshot(snapshot);

  jest.setSystemTime(new Date(2027, 0, 10, 23, 59, 59));
  expect(screen.getByRole('button', { name: 'Today’s cards: Cross, Rider, Child' })).toBeVisible();
  expect(findCardNames(snapshot, new Date())).toEqual(['Cross', 'Rider', 'Child']);
  expect((await runWidgetTask()).texts).toEqual(['SUNDAY 10 JANUARY', 'Cross', 'Rider', 'Child']);

  clock.setNow(new Date(2027, 0, 11));
  await flushUpdates(14 * 60 * 60 * 1000);

  jest.setSystemTime(new Date(2027, 0, 11));
  expect(screen.getByRole('button', { name: 'Today’s cards: Scythe, House, Tree' })).toBeVisible();
  expect(findCardNames(snapshot, new Date())).toEqual(['Scythe', 'House', 'Tree']);
  expect((await runWidgetTask()).texts).toEqual(['MONDAY 11 JANUARY', 'Scythe', 'House', 'Tree']);
});

test('shows Home before it writes the snapshot', async () => {
  const { widgetHost } = await renderApp();

  expect(screen.getByRole('button', { name: 'New Reading' })).toBeVisible();
  expect(widgetHost.snapshot).toBeNull();
});

test('extends the snapshot when the date changes', async () => {
  const { clock, widgetHost } = await renderApp();
  await waitForWidgetUpdate();

  clock.setNow(new Date(2027, 0, 11));
  await flushUpdates(14 * 60 * 60 * 1000);
  await waitForWidgetUpdate();

  expect(Object.keys(widgetHost.snapshot.daysByDateKey).at(-1)).toBe('20280111');
});

test('redraws the widgets on return to the foreground', async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  const { widgetHost } = await renderApp();
  await waitForWidgetUpdate();
  widgetHost.reloadWidgets.mockClear();

  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  await flushUpdates();

  expect(widgetHost.reloadWidgets).toHaveBeenCalledTimes(1);
});

test('shares the 36 thumbnails of a custom widget deck', async () => {
  const { widgetHost } = await renderAppWith(CUSTOM_WIDGET_DECK);
  await waitForWidgetUpdate();

  expect(widgetHost.sourcesByFileName.size).toBe(36);
  expect(widgetHost.sourcesByFileName.get(widgetHost.snapshot.cardsByNumber[1].imageFileName)).toBe(
    'file:///documents/deck-images/deck-1-1-thumbnail.jpg',
  );
});

test('replaces the shared images when another widget deck is chosen', async () => {
  const { widgetHost } = await renderAppWith(CUSTOM_WIDGET_DECK, '/settings/widget');
  await waitForWidgetUpdate();

  await pressByRole('radio', 'Nocturne');

  expect(listSharedDeckIds(widgetHost)).toEqual(['nocturne']);
});

test('falls back to Heirloom when the widget deck no longer exists', async () => {
  const { widgetHost } = await renderAppWith({ settings: { widgetDeckId: 'deck-1' } });
  await waitForWidgetUpdate();

  expect(listSharedDeckIds(widgetHost)).toEqual(['heirloom']);
});

test('falls back to Heirloom and says why when the widget deck is incomplete', async () => {
  const fixtures = { ...CUSTOM_WIDGET_DECK, decks: [buildCustomDeck({ cardCount: 35 })] };
  const { widgetHost } = await renderAppWith(fixtures, '/settings/widget');
  await waitForWidgetUpdate();

  expect(listSharedDeckIds(widgetHost)).toEqual(['heirloom']);
  expect(screen.getByText(/Grandmother’s deck is missing some cards/)).toBeVisible();
});

test('leaves nothing of a deleted deck in shared storage', async () => {
  const { widgetHost } = await renderAppWith(CUSTOM_WIDGET_DECK, '/decks');
  await waitForWidgetUpdate();

  await pressButton('Actions for Grandmother’s deck');
  await pressButton('Delete deck');
  await pressButton('Delete');

  expect(listSharedDeckIds(widgetHost)).toEqual(['heirloom']);
  expect(JSON.stringify(widgetHost.snapshot)).not.toContain('deck-1');
});

test('leaves nothing of a custom deck in shared storage after a reset', async () => {
  const { widgetHost } = await renderAppWith(CUSTOM_WIDGET_DECK, '/settings/reset');
  await waitForWidgetUpdate();

  await enterText('Type RESET to confirm', 'RESET');
  await pressButton('Delete everything');

  expect(listSharedDeckIds(widgetHost)).toEqual(['heirloom']);
  expect(JSON.stringify(widgetHost.snapshot)).not.toContain('deck-1');
});

test('keeps Home working when the snapshot cannot be written', async () => {
  const services = createFakeServices();
  services.widgetHost.writeError = new Error('No App Group');

  await renderApp('/', services);
  await waitForWidgetUpdate();

  expect(screen.getByRole('button', { name: 'Today’s cards: Cross, Rider, Child' })).toBeVisible();
});

test('shows a failed update in the widget settings until a retry succeeds', async () => {
  const services = createFakeServices();
  services.widgetHost.writeError = new StorageFullError();
  await renderApp('/settings/widget', services);
  await waitForWidgetUpdate();
  expect(screen.getByText(/couldn’t be updated: your phone is out of space/)).toBeVisible();

  services.widgetHost.writeError = null;
  await pressButton('Retry');

  expect(screen.queryByText(/couldn’t be updated/)).toBeNull();
  expect(listSharedDeckIds(services.widgetHost)).toEqual(['heirloom']);
});
