import { createFakeServices } from '@test/fakes/createFakeServices';
import { pressButton, renderApp, screen } from '@test/support/renderApp';

const FIRST_PAGE_TITLE = 'A reading table in your pocket';

function launchApp(initialUrl = '/', services = createFakeServices()) {
  return renderApp(initialUrl, services, { allowsTour: true });
}

test('leads through three pages to Home on the first run', async () => {
  await launchApp();
  expect(screen.getByRole('heading', { name: FIRST_PAGE_TITLE })).toBeVisible();

  await pressButton('Next');
  await pressButton('Next');
  expect(screen.getByRole('progressbar', { name: 'Page 3 of 3' })).toBeVisible();
  await pressButton('Get started');

  expect(screen.getByRole('button', { name: 'New Reading' })).toBeVisible();
});

test('does not return after it was skipped', async () => {
  const services = await launchApp();
  await pressButton('Skip');
  screen.unmount();

  await launchApp('/', services);

  expect(screen.getByRole('button', { name: 'New Reading' })).toBeVisible();
});

test('closes even when the setting cannot be stored', async () => {
  const { database } = await launchApp();
  database.writeError = new Error('disk I/O error');

  await pressButton('Skip');

  expect(screen.getByRole('button', { name: 'New Reading' })).toBeVisible();
});

test('does not cover a daily draw that a link opens on the first run', async () => {
  await launchApp('/daily/20270110');

  expect(screen.getByRole('button', { name: /^Position 1, Cross/ })).toBeVisible();
  expect(screen.queryByText(FIRST_PAGE_TITLE)).toBeNull();
});
