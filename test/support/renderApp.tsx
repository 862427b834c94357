import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { ServicesProvider } from '@/features/shell/components/ServicesProvider';
import { clearReadingEdits } from '@/state/readingEditStore';
import { resetReadingFlow } from '@/state/readingFlowStore';
import { hideToast } from '@/state/toastStore';
import { useTourStore } from '@/state/tourStore';
import { createFakeServices } from '@test/fakes/createFakeServices';

import { storeFixtures, type Fixtures } from './storeFixtures';

export { screen };

/**
 * Starts the real routes at `initialUrl` and waits for the first screen's data. Timers are fake.
 * The first-run tour starts dismissed, with no change to the stored settings, unless `allowsTour`.
 * To restart the app, call `screen.unmount()` and render again with the same services.
 */
export async function renderApp(
  initialUrl = '/',
  services = createFakeServices(),
  { allowsTour = false } = {},
) {
  clearReadingEdits();
  resetReadingFlow();
  hideToast();
  useTourStore.setState({ isDismissed: !allowsTour });
  renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  await flushUpdates();
  return services;
}

/** Stores `fixtures` in new fake services, then starts the app. */
export async function renderAppWith(fixtures: Fixtures, initialUrl = '/') {
  const services = createFakeServices();
  await storeFixtures(services.database, fixtures);
  return renderApp(initialUrl, services);
}

/** Runs the promises, query notifications and renders that follow an action. */
export async function flushUpdates(elapsedMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(elapsedMs));
  for (let round = 0; round < 4; round++) await act(() => jest.advanceTimersByTimeAsync(1));
}

export async function pressByRole(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp) {
  return pressByRole('button', name);
}

export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}
