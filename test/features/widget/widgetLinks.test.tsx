import { act } from '@testing-library/react-native';
import fc from 'fast-check';
import { Linking } from 'react-native';

import { flushUpdates, pressButton, renderApp, screen } from '@test/support/renderApp';

const NOT_FOUND = 'Nothing on this table';
const HOME_DRAW = { name: /^Today’s cards/ };

// The router's testing library installs its own mock of this module, which these spies extend.
const ExpoLinking = require('expo-linking');

/** Starts the app as the system does for `url`: with no router location, only a launch URL. */
async function launchWithLink(url: string) {
  jest.spyOn(ExpoLinking, 'getLinkingURL').mockReturnValue(url);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  const addEventListener = jest.spyOn(ExpoLinking, 'addEventListener');
  await renderApp(null);
  await flushUpdates();

  return async function openLink(nextUrl: string) {
    await act(() => addEventListener.mock.lastCall[1]({ url: nextUrl }));
    await flushUpdates();
  };
}

function listBoardCards() {
  return screen
    .queryAllByRole('button', { name: /^Position \d/ })
    .map(({ props }) => /Cross|Rider|Child|Scythe|House|Tree/.exec(props.accessibilityLabel)?.[0]);
}

test('opens the linked draw from a cold start, even on a later day', async () => {
  await launchWithLink('cloverkey://daily/20270111');

  expect(listBoardCards()).toEqual(['Scythe', 'House', 'Tree']);
});

test('goes back to Home after a cold start', async () => {
  await launchWithLink('cloverkey://daily/20270110');

  await pressButton('Back');

  expect(screen.getByRole('button', HOME_DRAW)).toBeVisible();
});

test('opens the linked draw in a running app, with Home behind it', async () => {
  const openLink = await launchWithLink('cloverkey:///');

  await openLink('cloverkey://daily/20270110');
  expect(listBoardCards()).toEqual(['Cross', 'Rider', 'Child']);

  await pressButton('Back');
  expect(screen.getByRole('button', HOME_DRAW)).toBeVisible();
});

test('shows the new draw when yesterday’s is still open', async () => {
  const openLink = await launchWithLink('cloverkey://daily/20270110');

  await openLink('cloverkey://daily/20270111');

  expect(listBoardCards()).toEqual(['Scythe', 'House', 'Tree']);
});

test.each(['20270229', '20271301', '2027011', '2027-01-10', '00000000', '%', '20270110/notes'])(
  'shows the not-found screen for the date %s',
  async (date) => {
    await launchWithLink(`cloverkey://daily/${date}`);

    expect(screen.getByText(NOT_FOUND)).toBeVisible();
  },
);

test('shows three cards or the not-found screen for any link under daily/', async () => {
  const date = fc.oneof(
    fc.stringMatching(/^\d{4}[01]\d[0-3]\d$/),
    fc.string({ minLength: 1 }),
    fc.string({ unit: 'grapheme', minLength: 1 }).map(encodeURIComponent),
  );
  const query = fc.constantFrom('', '?a=%', '?deal=true', '#top');

  await fc.assert(
    fc.asyncProperty(date, query, async (dateText, queryText) => {
      await launchWithLink(`cloverkey://daily/${dateText}${queryText}`);
      const cardCount = listBoardCards().length;
      const isNotFound = screen.queryByText(NOT_FOUND) !== null;
      screen.unmount();

      expect(cardCount).toBe(isNotFound ? 0 : 3);
    }),
    { seed: 20270110, numRuns: 40 },
  );
});
