import { fireEvent } from '@testing-library/react-native';

import { StorageFullError } from '@/domain/errors';
import { buildLibrary } from '@test/factories/buildLibrary';
import { createFakeDocument } from '@test/fakes/createFakeDocumentPicker';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { createDevice, editJsonEntry, writeArchive } from '@test/support/backupArchives';
import { readDeviceState, storeFixturesWithImages } from '@test/support/deviceState';
import {
  enterText,
  flushUpdates,
  pressButton,
  renderApp,
  renderAppWith,
  screen,
} from '@test/support/renderApp';

const BACKUP_URL = '/settings/backup';

async function createServicesWithLibrary() {
  const services = createFakeServices();
  await storeFixturesWithImages(services, buildLibrary());
  return services;
}

async function createLibraryArchive() {
  return writeArchive(await createServicesWithLibrary());
}

async function pickArchive(services, bytes: Uint8Array) {
  const pickedDocument = createFakeDocument(bytes);
  services.documentPicker.pickZipFile.mockResolvedValueOnce(pickedDocument);
  await pressButton('Restore from a backup');
  return pickedDocument;
}

/** Holds every call of `owner[methodName]` until the returned function is called. */
function suspendMethod(owner, methodName: string) {
  const method = owner[methodName];
  let resumeCalls;
  const resumption = new Promise((resolve) => (resumeCalls = resolve));
  owner[methodName] = (...parameters) => resumption.then(() => method(...parameters));
  return () => {
    resumeCalls();
    return flushUpdates();
  };
}

test('backup, Reset all data and restore give back identical data on SQLite', async () => {
  const services = { ...createFakeServices(), ...(await createDevice(buildLibrary())) };
  const stateBefore = await readDeviceState(services);
  await renderApp('/settings/reset', services);
  await pressButton('Make a backup first');
  await pressButton('Make a backup');
  await pressButton('Back');
  await enterText('Type RESET to confirm', 'RESET');
  await pressButton('Delete everything');
  expect(await readDeviceState(services)).toMatchObject({ readings: [], decks: [] });

  screen.unmount();
  await renderApp(BACKUP_URL, services);
  await pickArchive(services, services.sharing.sharedFiles[0].bytes);
  await pressButton('Restore');

  expect(screen.getByText('Backup restored')).toBeVisible();
  expect(await readDeviceState(services)).toEqual(stateBefore);
});

describe('making a backup', () => {
  test('shares a dated zip and shows its time', async () => {
    const services = await renderApp(BACKUP_URL);
    expect(screen.getByText('None yet')).toBeVisible();

    await pressButton('Make a backup');

    expect(services.sharing.sharedFiles).toMatchObject([
      { fileName: 'Clover and Key backup 2027-01-10.zip', mimeType: 'application/zip' },
    ]);
    expect(screen.getByText('10 January 2027 at 10:00')).toBeVisible();
  });

  test('a double tap shares one file', async () => {
    const services = await renderApp(BACKUP_URL);

    fireEvent.press(screen.getByRole('button', { name: 'Make a backup' }));
    await pressButton('Make a backup');

    expect(services.sharing.shareFile).toHaveBeenCalledTimes(1);
  });

  test('a full disk leaves no partial file and no backup time', async () => {
    const services = await renderApp(BACKUP_URL);
    services.exportFiles.writeError = new StorageFullError();

    await pressButton('Make a backup');

    expect(screen.getByText('Your phone is out of space. Free some, then retry.')).toBeVisible();
    expect(screen.getByText('None yet')).toBeVisible();
    expect(services.exportFiles.files.size).toBe(0);
  });

  test('Retry follows a share sheet that failed to open', async () => {
    const services = await renderApp(BACKUP_URL);
    services.sharing.shareFile.mockRejectedValueOnce(new Error('no activity'));
    await pressButton('Make a backup');
    expect(screen.getByText('The backup couldn’t be made.')).toBeVisible();

    await pressButton('Retry');

    expect(services.sharing.sharedFiles).toHaveLength(1);
  });

  test('Stop discards the file and shares nothing', async () => {
    const services = await renderApp(BACKUP_URL, await createServicesWithLibrary());
    const resumeReads = suspendMethod(services.imageStorage, 'readFile');
    await pressButton('Make a backup');
    expect(screen.getByRole('progressbar', { name: 'Making your backup' })).toBeVisible();

    await pressButton('Stop');
    await resumeReads();

    expect(screen.getByText('None yet')).toBeVisible();
    expect(screen.queryByText('The backup couldn’t be made.')).toBeNull();
    expect(services.exportFiles.files.size).toBe(0);
  });
});

describe('restoring', () => {
  let archive: Uint8Array;
  beforeAll(async () => {
    archive = await createLibraryArchive();
  });

  const countReadings = ({ database }) => database.runQuery(({ readings }) => readings.countAll());

  test('cancelling the picker returns to the overview', async () => {
    await renderApp(BACKUP_URL);

    await pressButton('Restore from a backup');

    expect(screen.getByRole('button', { name: 'Make a backup' })).toBeEnabled();
  });

  test('shows what the backup holds before it changes anything', async () => {
    const services = await renderApp(BACKUP_URL);

    await pickArchive(services, archive);

    expect(screen.getByText('3 January 2027 at 18:30')).toBeVisible();
    expect(screen.getByText('Readings')).toBeVisible();
    expect(screen.getByText('3')).toBeVisible();
    expect(await countReadings(services)).toBe(0);
  });

  test('says how many images were already missing', async () => {
    const source = await createServicesWithLibrary();
    await source.imageStorage.deleteFile('deck-1-1.jpg');
    const bytes = await writeArchive(source);

    await pickArchive(await renderApp(BACKUP_URL), bytes);

    expect(screen.getByText(/^1 image had already gone missing/)).toBeVisible();
  });

  test('Home shows the restored readings', async () => {
    const services = await renderAppWith({ settings: { tourCompleted: true } });
    await pressButton('Settings');
    await pressButton(/Backup and restore/);
    await pickArchive(services, archive);
    await pressButton('Restore');

    await pressButton('Done');

    expect(screen.getByText('2 readings')).toBeVisible();
  });

  test('says so when the phone already has everything', async () => {
    await pickArchive(await renderApp(BACKUP_URL, await createServicesWithLibrary()), archive);

    await pressButton('Restore');

    expect(screen.getByText('Already up to date')).toBeVisible();
  });

  test('names the cause of a truncated file', async () => {
    await pickArchive(await renderApp(BACKUP_URL), archive.slice(0, 500));

    expect(screen.getByText('This file is incomplete')).toBeVisible();
  });

  test('names the cause of a repeated card', async () => {
    const bytes = editJsonEntry(archive, 'readings/0001.json', ({ readings }) => {
      readings[0].placements = [1, 1, 2];
    });

    await pickArchive(await renderApp(BACKUP_URL), bytes);

    expect(screen.getByText('A reading has the same card twice')).toBeVisible();
  });

  test('says so when the picker cannot open the file', async () => {
    const services = await renderApp(BACKUP_URL);
    services.documentPicker.pickZipFile.mockRejectedValueOnce(new Error('offline'));

    await pressButton('Restore from a backup');

    expect(screen.getByText('This file didn’t open')).toBeVisible();
  });

  test('a failed commit leaves no files, and Retry completes the restore', async () => {
    const services = await renderApp(BACKUP_URL);
    await pickArchive(services, archive);
    services.database.writeError = new StorageFullError();
    await pressButton('Restore');
    expect(screen.getByText(/out of space.*Nothing on this phone was changed/)).toBeVisible();
    expect(services.imageStorage.files.size).toBe(0);

    services.database.writeError = null;
    await pressButton('Retry');

    expect(await countReadings(services)).toBe(3);
  });

  test('leaving midway asks first, then rolls back', async () => {
    const services = await renderApp('/settings');
    await pressButton(/Backup and restore/);
    await pickArchive(services, archive);
    const resumeWrites = suspendMethod(services.imageStorage, 'writeFile');
    await pressButton('Restore');

    await pressButton('Back');
    await pressButton('Stop and leave');
    await resumeWrites();

    expect(screen).toHavePathname('/settings');
    expect(await countReadings(services)).toBe(0);
    expect(services.imageStorage.files.size).toBe(0);
  });

  test('choosing another file deletes the copy of the first', async () => {
    const services = await renderApp(BACKUP_URL);
    const firstDocument = await pickArchive(services, archive);
    services.documentPicker.pickZipFile.mockResolvedValueOnce(createFakeDocument(archive, 'b.zip'));

    await pressButton('Choose another file');

    expect(screen.getByText('b.zip')).toBeVisible();
    expect(firstDocument.release).toHaveBeenCalledTimes(1);
  });

  test('closing the screen deletes the copy of the picked file', async () => {
    const pickedDocument = await pickArchive(await renderApp(BACKUP_URL), archive);

    screen.unmount();

    expect(pickedDocument.release).toHaveBeenCalledTimes(1);
  });
});
