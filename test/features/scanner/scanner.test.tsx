import { act, fireEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { StorageFullError } from '@/domain/errors';
import { buildPickedPhotos } from '@test/factories/buildPickedPhoto';
import {
  createServicesWithDeck,
  getStoredDeck,
  listFilledSlots,
  readSlotFile,
} from '@test/support/deckFixtures';
import { flushUpdates, pressButton, pressByRole, renderApp, screen } from '@test/support/renderApp';

async function renderScanner(cardCount: number, cameraState = {}) {
  const services = await createServicesWithDeck(cardCount);
  Object.assign(services.camera, cameraState);
  return renderApp('/decks/deck-1/scan', services);
}

async function scanCard() {
  await pressButton('Take photo');
  await pressButton('Use this card');
}

test('acceptance check 6: denied camera access shows the settings link, and import works', async () => {
  const services = await renderScanner(0, { permission: 'blocked' });
  services.photoPicker.photos = buildPickedPhotos(2);
  expect(screen.getByText('Camera access is off')).toBeVisible();

  await pressButton('Open Settings');
  await pressButton('Import from library');

  expect(services.camera.openSettings).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Incomplete · 2 of 36 cards')).toBeVisible();
});

test('starts the camera after the first permission request is granted', async () => {
  await renderScanner(0, { permission: 'undetermined' });

  await pressButton('Continue');

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

test('stops offering the prompt once the system blocks it', async () => {
  await renderScanner(0, { permission: 'requestable', requestResult: 'blocked' });

  await pressButton('Allow camera');

  expect(screen.queryByRole('button', { name: 'Allow camera' })).toBeNull();
});

test('starts the camera on return from system settings', async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  const { camera } = await renderScanner(0, { permission: 'blocked' });

  camera.permission = 'granted';
  act(() => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');
  });
  await flushUpdates();

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

test('retries a camera that failed to start', async () => {
  const { camera } = await renderScanner(0, { isAvailable: false });
  expect(screen.getByText('The camera didn’t start')).toBeVisible();

  camera.isAvailable = true;
  await pressButton('Retry');

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

test('shows the rights reminder instead of the camera when a link opens the scanner', async () => {
  const services = await createServicesWithDeck(0, { settings: { rightsAcknowledged: false } });

  await renderApp('/decks/deck-1/scan', services);

  expect(screen.getByText('Before you add images')).toBeVisible();
  expect(screen.queryByText('1 · Rider', { includeHiddenElements: true })).toBeNull();
});

test('stores a confirmed card as scanned and moves to the next empty slot', async () => {
  const services = await renderScanner(14);

  await scanCard();

  expect((await getStoredDeck(services)).imagesBySlot[15].source).toBe('scanned');
  expect(screen.getByRole('heading', { name: '16 · Stars' })).toBeVisible();
});

test('ends on the card back and returns to the deck', async () => {
  await renderScanner(35);
  await scanCard();
  expect(screen.getByRole('heading', { name: 'Card back' })).toBeVisible();

  await scanCard();

  expect(screen).toHavePathname('/decks/deck-1');
});

test('leaves a skipped slot empty', async () => {
  const services = await renderScanner(0);

  await pressButton('Skip');
  await scanCard();

  expect(await listFilledSlots(services)).toEqual([2]);
});

test('stores the second photo after a retake and leaves no temporary file', async () => {
  const services = await renderScanner(0);
  await pressButton('Take photo');

  await pressButton('Retake');
  await scanCard();

  expect(await readSlotFile(services, 1)).toBe('file:///cache/Camera/2.jpg.png');
  expect([...services.temporaryPhotos.uris]).toEqual([]);
});

test('deletes an unconfirmed photo when the scanner closes', async () => {
  const { temporaryPhotos } = await renderScanner(0);
  await pressButton('Take photo');

  await pressButton('Back');

  expect([...temporaryPhotos.uris]).toEqual([]);
});

test('scans the previous card again and then continues', async () => {
  const services = await renderScanner(3);

  await pressButton('Scan Ship again');
  await scanCard();

  expect(await readSlotFile(services, 3)).toBe('file:///cache/Camera/1.jpg.png');
  expect(screen.getByRole('heading', { name: '4 · House' })).toBeVisible();
});

test('turns the torch on', async () => {
  await renderScanner(0);

  await pressByRole('switch', 'Torch');

  expect(screen.getByTestId('torch-on')).toBeOnTheScreen();
});

test('moves a corner with buttons', async () => {
  const { imaging } = await renderScanner(0);
  await pressButton('Take photo');

  await pressButton('Move corners with buttons');
  await pressButton('Next corner');
  await pressButton('Move top right corner up');
  await pressButton('Use this card');

  expect(imaging.renderImage.mock.calls[0][1][1]).toEqual({ x: 900, y: 242 });
});

test('asks for another rotation while the card lies sideways', async () => {
  await renderScanner(0);
  await pressButton('Take photo');

  await pressButton('Rotate');

  expect(screen.getByText('Rotate until the card stands upright')).toBeVisible();
});

test('keeps the photo for a retry when the disk is full', async () => {
  const services = await renderScanner(0);
  services.imageStorage.writeError = new StorageFullError();
  await scanCard();
  expect(screen.getByText('Not enough space to save image')).toBeVisible();

  services.imageStorage.writeError = null;
  await pressButton('Retry');

  expect(await listFilledSlots(services)).toEqual([1]);
});

test('reports a failed capture', async () => {
  const { camera } = await renderScanner(0);
  camera.capturePhoto.mockRejectedValueOnce(new Error('Failed to capture image'));

  await pressButton('Take photo');

  expect(screen.getByText('That photo didn’t come out. Please take it again.')).toBeVisible();
});

test('advances one slot on a double tap', async () => {
  await renderScanner(0);
  await pressButton('Take photo');
  const confirmButton = screen.getByRole('button', { name: 'Use this card' });

  fireEvent.press(confirmButton);
  fireEvent.press(confirmButton);
  await flushUpdates();

  expect(screen.getByRole('heading', { name: '2 · Clover' })).toBeVisible();
});
