import { ImageManipulator } from 'expo-image-manipulator';

import { StorageFullError, UnreadableImageError } from '@/domain/errors';
import { normalizePhoto } from '@/infrastructure/imaging/normalizePhoto';
import {
  fileSystem,
  listFileUris,
  resetFileSystem,
  storeFile,
} from '@test/support/fileSystemDouble';

jest.mock('expo-file-system', () => require('@test/support/fileSystemDouble'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: 'png' },
}));
beforeEach(resetFileSystem);

const PNG_BYTES = Buffer.from('89504e470d0a1a0a0000000049454e44ae426082', 'hex');

/** Models one manipulation. Returns the native objects that have not been released. */
function mockManipulator({ size, savedBytes = PNG_BYTES, renderError, saveError }) {
  const liveObjects = new Set();
  function track(nativeObject) {
    liveObjects.add(nativeObject);
    return Object.assign(nativeObject, { release: () => liveObjects.delete(nativeObject) });
  }
  async function saveAsync({ format }) {
    if (saveError) throw saveError;
    const { uri } = storeFile(`file:///cache/ImageManipulator/1.${format}`, savedBytes);
    return { uri, width: this.width, height: this.height };
  }
  const context = track({
    resize(requestedSize) {
      size = requestedSize;
      return context;
    },
    async renderAsync() {
      if (renderError) throw renderError;
      return track({ ...size, saveAsync });
    },
  });
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return liveObjects;
}

test('saves a large photo as a PNG with a long edge of 1500 px', async () => {
  mockManipulator({ size: { width: 3024, height: 4032 } });

  expect(await normalizePhoto('file:///photo.heic')).toEqual({
    uri: 'file:///cache/ImageManipulator/1.png',
    width: 1125,
    height: 1500,
  });
});

test('does not enlarge a small photo', async () => {
  mockManipulator({ size: { width: 300, height: 420 } });

  expect(await normalizePhoto('file:///photo.jpg')).toMatchObject({ width: 300, height: 420 });
});

test('releases the context and both images when saving fails', async () => {
  const liveObjects = mockManipulator({
    size: { width: 3024, height: 4032 },
    saveError: new Error('Cannot write'),
  });

  await expect(normalizePhoto('file:///photo.jpg')).rejects.toThrow('Cannot write');

  expect(liveObjects.size).toBe(0);
});

test('rejects a file that the system cannot decode', async () => {
  mockManipulator({ renderError: new Error('Loading bitmap failed') });

  await expect(normalizePhoto('file:///notes.jpg')).rejects.toThrow(UnreadableImageError);
});

test('reports a full disk when saving fails without free space', async () => {
  mockManipulator({ size: { width: 500, height: 700 }, saveError: new Error('Cannot write') });
  fileSystem.capacity = 1000;

  await expect(normalizePhoto('file:///photo.jpg')).rejects.toThrow(StorageFullError);
});

test('reports a full disk and deletes the file when Android truncates it', async () => {
  mockManipulator({ size: { width: 500, height: 700 }, savedBytes: PNG_BYTES.subarray(0, 14) });

  await expect(normalizePhoto('file:///photo.jpg')).rejects.toThrow(StorageFullError);

  expect(listFileUris()).toEqual([]);
});
