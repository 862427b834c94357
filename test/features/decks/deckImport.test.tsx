import { fireEvent } from '@testing-library/react-native';

import { StorageFullError } from '@/domain/errors';
import { buildPickedPhoto, buildPickedPhotos } from '@test/factories/buildPickedPhoto';
import { createServicesWithDeck, listFilledSlots, readSlotFile } from '@test/support/deckFixtures';
import {
  enterText,
  flushUpdates,
  pressButton,
  pressByRole,
  renderApp,
  screen,
} from '@test/support/renderApp';

async function renderEditor(cardCount: number, photos = []) {
  const services = await createServicesWithDeck(cardCount);
  services.photoPicker.photos = photos;
  return renderApp('/decks/deck-1', services);
}

/** Holds the import at the photo with `fileName` until the returned function is called. */
function pauseImportAt({ imaging }, fileName: string) {
  const normalizePhoto = imaging.normalizePhoto.getMockImplementation();
  let resumeImport;
  const resumption = new Promise((resolve) => (resumeImport = resolve));
  imaging.normalizePhoto.mockImplementation(async (uri) => {
    if (uri.endsWith(`/${fileName}`)) await resumption;
    return normalizePhoto(uri);
  });
  return resumeImport;
}

test('acceptance check 5: a deck of 35 images is saved and cannot be chosen for a reading', async () => {
  const services = await renderApp('/decks');
  services.photoPicker.photos = buildPickedPhotos(35);

  await pressButton('New Deck');
  await enterText('Deck name', 'Attic find');
  await pressButton('Import');
  await pressByRole('checkbox', 'I have permission for the images I add');
  await pressButton('Continue');
  expect(screen.getByText('Incomplete · 35 of 36 cards')).toBeVisible();
  screen.unmount();
  await renderApp('/new-reading', services);

  expect(screen.getByRole('radio', { name: 'Attic find' })).toBeDisabled();
  expect(screen.getByText('35 of 36')).toBeVisible();
});

test('opens no picker until the rights reminder is ticked', async () => {
  const services = await createServicesWithDeck(0, { settings: { rightsAcknowledged: false } });
  await renderApp('/decks/deck-1', services);

  await pressButton('Import');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  expect(services.photoPicker.pickPhotos).not.toHaveBeenCalled();
});

test('fills the empty slots in order and the back last', async () => {
  const services = await renderEditor(34, buildPickedPhotos(3));

  await pressButton('Import');

  expect(await readSlotFile(services, 35)).toBe('file:///cache/ImagePicker/1.jpg.png');
  expect(await readSlotFile(services, 36)).toBe('file:///cache/ImagePicker/2.jpg.png');
  expect(await readSlotFile(services, 0)).toBe('file:///cache/ImagePicker/3.jpg.png');
});

test('names each rejected file with its cause and imports the rest', async () => {
  const services = await renderEditor(0, [
    buildPickedPhoto('tiny.png', 299, 420),
    buildPickedPhoto('corrupt.jpg'),
    buildPickedPhoto('poster.jpg', 9000, 9000),
    buildPickedPhoto('house.jpg'),
  ]);

  await pressButton('Import');

  expect(screen.getByText('tiny.png for Rider')).toBeVisible();
  expect(screen.getByText('Too small. Its shorter side needs at least 300 pixels.')).toBeVisible();
  expect(screen.getByText('It couldn’t be opened as an image.')).toBeVisible();
  expect(screen.getByText('Too large. The limit is 64 megapixels.')).toBeVisible();
  expect(await listFilledSlots(services)).toEqual([4]);
});

test('never decodes a photo over 64 megapixels', async () => {
  const { imaging } = await renderEditor(0, [buildPickedPhoto('poster.jpg', 9000, 9000)]);

  await pressButton('Import');

  expect(imaging.normalizePhoto).not.toHaveBeenCalled();
});

test('stops after the current photo when cancelled, and deletes the temporary files', async () => {
  const services = await renderEditor(0, buildPickedPhotos(10));
  const resumeImport = pauseImportAt(services, '3.jpg');
  await pressButton('Import');
  expect(screen.getByText('Importing 3 of 10')).toBeVisible();

  await pressButton('Cancel');
  resumeImport();
  await flushUpdates();

  expect(await listFilledSlots(services)).toEqual([1, 2, 3]);
  expect([...services.temporaryPhotos.uris]).toEqual([]);
});

test('ignores a tap on a slot while an import runs', async () => {
  const services = await renderEditor(1, buildPickedPhotos(1));
  pauseImportAt(services, '1.jpg');
  await pressButton('Import');

  await pressButton('Rider');

  expect(screen.queryByRole('button', { name: 'Swap' })).toBeNull();
});

test('keeps 19 cards when the app is killed at card 20', async () => {
  const services = await renderEditor(0, buildPickedPhotos(36));
  pauseImportAt(services, '20.jpg');
  await pressButton('Import');

  screen.unmount();
  await renderApp('/decks/deck-1', services);

  expect(screen.getByText('Incomplete · 19 of 36 cards')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Import' })).toBeEnabled();
});

test('keeps the previous image and names the cause when the disk is full', async () => {
  const services = await renderEditor(1, buildPickedPhotos(1));
  services.imageStorage.writeError = new StorageFullError();

  await pressButton('Rider');
  await pressButton('Replace from library');

  expect(screen.getByText('Not enough space to save image')).toBeVisible();
  expect(await readSlotFile(services, 1)).toBe('deck-1-1.jpg');
});

test('says what to do when the picker cannot deliver the photos', async () => {
  const { photoPicker } = await renderEditor(0);
  photoPicker.pickPhotos.mockRejectedValueOnce(new Error('Cannot load representation'));

  await pressButton('Import');

  expect(screen.getByText(/^Those photos didn’t open/)).toBeVisible();
});

test('opens one picker on a double tap', async () => {
  const { photoPicker } = await renderEditor(0);
  const importButton = screen.getByRole('button', { name: 'Import' });

  fireEvent.press(importButton);
  fireEvent.press(importButton);
  await flushUpdates();

  expect(photoPicker.pickPhotos).toHaveBeenCalledTimes(1);
});

test('resumes a selection that was made after Android destroyed the activity', async () => {
  const services = await createServicesWithDeck(0);
  const target = { deckId: 'deck-1', slots: [7] };
  services.photoPicker.pendingSelection = { target, photos: buildPickedPhotos(1) };

  await renderApp('/', services);

  expect(screen.getByText('Incomplete · 1 of 36 cards')).toBeVisible();
  expect(await listFilledSlots(services)).toEqual([7]);
});

test('deletes unreferenced and temporary files at start-up', async () => {
  const services = await createServicesWithDeck(1);
  services.imageStorage.files.set('orphan.jpg.tmp', Uint8Array.of(1));
  services.temporaryPhotos.uris.add('file:///cache/Camera/1.jpg');

  await renderApp('/', services);

  expect([...services.imageStorage.files.keys()]).toEqual([
    'deck-1-1.jpg',
    'deck-1-1-thumbnail.jpg',
  ]);
  expect([...services.temporaryPhotos.uris]).toEqual([]);
});
