import { NewerDatabaseError } from '@/domain/errors';
import { buildReading } from '@test/factories/buildReading';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { pressButton, renderApp, renderAppWith, screen } from '@test/support/renderApp';

function renderWithReadError(error: Error) {
  const services = createFakeServices();
  services.database.readError = error;
  return renderApp('/', services);
}

test('Retry opens the app once the database opens', async () => {
  const { database } = await renderWithReadError(new Error('unable to open database file'));

  database.readError = null;
  await pressButton('Retry');

  expect(screen.queryByText('Your readings didn’t open')).toBeNull();
});

test('a database from a newer version asks for an update', async () => {
  await renderWithReadError(new NewerDatabaseError(2, 1));

  expect(screen.getByText(/Update the app to open them/)).toBeVisible();
});

test('a screen that crashes offers a way back to Home', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await renderAppWith(
    { readings: [buildReading({ spread: { ...buildReading().spread, allowedTechniques: null } })] },
    '/readings/reading-1',
  );

  await pressButton('Go to Home');

  expect(screen.getByRole('button', { name: 'New Reading' })).toBeVisible();
  consoleError.mockRestore();
});
