import { createFakeServices } from '@test/fakes/createFakeServices';
import { enterText, pressButton, pressByRole, renderApp, screen } from '@test/support/renderApp';

async function openExportSettings() {
  const services = await renderApp('/settings');
  await pressButton(/Exports/);
  return services;
}

function getStoredSettings({ database }) {
  return database.runQuery(({ settings }) => settings.get());
}

test('stores the trimmed name, the quality and the paper size', async () => {
  const services = await openExportSettings();

  await enterText('Your name', ' Marie Lenoir ');
  await pressByRole('radio', 'High (3×)');
  await pressByRole('radio', 'US Letter');
  await pressButton('Save');

  expect(await getStoredSettings(services)).toMatchObject({
    readerName: 'Marie Lenoir',
    exportQuality: 'high',
    paperSize: 'letter',
  });
  expect(screen).toHavePathname('/settings');
});

test('refuses a name of 61 characters', async () => {
  const services = await openExportSettings();

  await enterText('Your name', 'a'.repeat(61));
  await pressButton('Save');

  expect(screen.getByText('Keep this to 60 characters.')).toBeOnTheScreen();
  expect((await getStoredSettings(services)).readerName).toBe('');
});

test('asks before discarding a typed name', async () => {
  await openExportSettings();
  await enterText('Your name', 'Marie');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe('export files', () => {
  test('are deleted at launch', async () => {
    const services = createFakeServices();
    await services.exportFiles.createFile('Three Cards 2027-01-09.pdf');

    await renderApp('/', services);

    expect(services.exportFiles.files.size).toBe(0);
  });

  test('are deleted by Reset all data', async () => {
    const { exportFiles } = await renderApp('/settings/reset');
    await exportFiles.createFile('Three Cards 2027-01-09.pdf');

    await enterText('Type RESET to confirm', 'RESET');
    await pressButton('Delete everything');

    expect(exportFiles.files.size).toBe(0);
  });
});
