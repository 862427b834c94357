import { buildReading } from '@test/factories/buildReading';
import { findReading } from '@test/support/readingQueries';
import {
  enterText,
  pressButton,
  pressByRole,
  renderApp,
  renderAppWith,
  screen,
} from '@test/support/renderApp';

test('the appearance survives a restart', async () => {
  const services = await renderApp('/settings');
  await pressByRole('radio', 'Dark');
  screen.unmount();

  await renderApp('/settings', services);

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('New Reading starts with the default deck', async () => {
  await renderApp('/settings');
  await pressByRole('radio', 'Carnival');
  await pressButton('Back');

  await pressButton('New Reading');

  expect(screen.getByRole('radio', { name: 'Carnival' })).toBeChecked();
});

test('Shuffle starts with the shuffle defaults', async () => {
  await renderApp('/settings/shuffle');
  await pressByRole('radio', 'Number');
  await enterText('Fixed seed', '42');
  await pressButton('Save');

  await pressButton('New Reading');
  await pressButton('Continue');

  expect(screen.getByLabelText('Fixed seed')).toHaveDisplayValue('42');
});

test('a setting that failed to store can be retried', async () => {
  const { database } = await renderApp('/settings');
  database.writeError = new Error('disk I/O error');
  await pressByRole('radio', 'Nocturne');

  database.writeError = null;
  await pressButton('Retry');

  expect(screen.getByRole('radio', { name: 'Nocturne' })).toBeChecked();
});

describe('Reset all data', () => {
  test('is disabled until the word is typed', async () => {
    await renderApp('/settings/reset');

    await enterText('Type RESET to confirm', 'rese');

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  test('deletes readings after the word is typed in any case', async () => {
    const services = await renderAppWith({ readings: [buildReading()] }, '/settings/reset');

    await enterText('Type RESET to confirm', ' Reset ');
    await pressButton('Delete everything');

    expect(await findReading(services)).toBeNull();
  });

  test('deletes image files', async () => {
    const services = await renderApp('/settings/reset');
    await services.imageStorage.writeFile('card.jpg', Uint8Array.of(1));

    await enterText('Type RESET to confirm', 'RESET');
    await pressButton('Delete everything');

    expect(await services.imageStorage.listFileNames()).toEqual([]);
  });
});
