import { Platform } from 'react-native';

import { createFakeServices } from '@test/fakes/createFakeServices';
import { pressButton, renderApp, screen } from '@test/support/renderApp';

function renderWithLauncher(requestPin: () => Promise<boolean>) {
  const services = createFakeServices();
  Object.assign(services.widgetHost, { requestPin });
  return renderApp('/settings/widget', services);
}

test('explains how to add the widget on this platform', async () => {
  await renderApp('/settings/widget');

  const step = Platform.select({ ios: /Tap Edit, then Add Widget/, android: /Tap Widgets/ });
  expect(screen.getByText(step)).toBeVisible();
});

test('has no add button where an app cannot add a widget', async () => {
  await renderApp('/settings/widget');

  expect(screen.queryByRole('button', { name: 'Add to Home Screen' })).toBeNull();
});

test('asks the launcher to add the widget', async () => {
  const requestPin = jest.fn(async () => true);
  await renderWithLauncher(requestPin);

  await pressButton('Add to Home Screen');

  expect(requestPin).toHaveBeenCalledTimes(1);
});

test('points to the steps when the launcher cannot add the widget', async () => {
  await renderWithLauncher(async () => false);

  await pressButton('Add to Home Screen');

  expect(screen.getByText(/Follow the steps above/)).toBeVisible();
});
