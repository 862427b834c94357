import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { devicePhotoPicker } from '@/infrastructure/picker/devicePhotoPicker';
import { listFileUris, resetFileSystem } from '@test/support/fileSystemDouble';

jest.mock('expo-file-system', () => require('@test/support/fileSystemDouble'));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
beforeEach(() => {
  resetFileSystem();
  launchImageLibraryAsync.mockReset();
});

const TARGET = { deckId: 'deck-1', slots: [35, 36] };
const PHOTO = {
  uri: 'file:///cache/ImagePicker/1.heic',
  width: 30,
  height: 40,
  fileName: 'a.heic',
};
const RESULT = { canceled: false, assets: [{ ...PHOTO, type: 'image' }] };

/** Opens a picker that never resolves, as when Android destroys the activity behind it. */
function interruptPicker() {
  return new Promise((resolve) => {
    launchImageLibraryAsync.mockImplementation(() => new Promise(() => resolve()));
    void devicePhotoPicker.pickPhotos(TARGET);
  });
}

test('asks for an ordered selection of one original for each slot', async () => {
  launchImageLibraryAsync.mockResolvedValue(RESULT);

  expect(await devicePhotoPicker.pickPhotos(TARGET)).toEqual([PHOTO]);
  expect(launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: 2,
    quality: 1,
  });
});

test('skips the picker when no slot is empty', async () => {
  expect(await devicePhotoPicker.pickPhotos({ deckId: 'deck-1', slots: [] })).toEqual([]);
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

test('returns no photo and forgets the target when cancelled', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await devicePhotoPicker.pickPhotos(TARGET)).toEqual([]);
  expect(listFileUris()).toEqual([]);
});

test('returns a pending result with its target once', async () => {
  await interruptPicker();
  getPendingResultAsync.mockResolvedValue(RESULT);

  expect(await devicePhotoPicker.takePendingSelection()).toEqual({
    target: TARGET,
    photos: [PHOTO],
  });
  expect(await devicePhotoPicker.takePendingSelection()).toBeNull();
});

test.each([
  ['no result', null],
  ['an error', { code: 'ERR_FAILED', message: 'Failed to pick' }],
])('returns no selection when an interrupted picker left %s', async (_, pendingResult) => {
  await interruptPicker();
  getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await devicePhotoPicker.takePendingSelection()).toBeNull();
});
