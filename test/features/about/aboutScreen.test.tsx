import { Platform } from 'react-native';

import { pressButton, renderApp, screen } from '@test/support/renderApp';

import { version } from '../../../package.json';

test('shows the version of the package', async () => {
  await renderApp('/settings/about');

  expect(screen.getByText(`Version ${version}`)).toBeVisible();
});

test('says what this platform’s own backup includes', async () => {
  await renderApp('/settings/about');

  const text = Platform.select({
    ios: /that backup includes this app’s data/,
    android: /Android’s backup leaves this app out/,
  });
  expect(screen.getByText(text)).toBeVisible();
});

test('reminds the reader about image rights', async () => {
  await renderApp('/settings/about');

  expect(screen.getByText(/copyright and intellectual property permissions/)).toBeVisible();
});

test('opens the licence text of a credit', async () => {
  await renderApp('/settings/about');

  await pressButton(/^Fraunces/);

  expect(screen.getByText(/Copyright 2018 The Fraunces Project Authors/)).toBeVisible();
});

test('shows the not-found screen for an unknown licence', async () => {
  await renderApp('/settings/licenses/constructor');

  expect(screen.getByText('Nothing on this table')).toBeVisible();
});
