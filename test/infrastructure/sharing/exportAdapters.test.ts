import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { StorageFullError } from '@/domain/errors';
import { captureView } from '@/infrastructure/sharing/captureView';
import { devicePhotoSaver } from '@/infrastructure/sharing/devicePhotoSaver';
import { devicePrinter } from '@/infrastructure/sharing/devicePrinter';
import { deviceSharing } from '@/infrastructure/sharing/deviceSharing';
import { listFileUris, resetFileSystem, storeFile } from '@test/support/fileSystemDouble';

jest.mock('expo-file-system', () => require('@test/support/fileSystemDouble'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const FILE_URI = 'file:///cache/file';
const DISK_FULL_ERROR = new Error('write failed: ENOSPC (No space left on device)');

beforeEach(() => {
  jest.clearAllMocks();
  resetFileSystem();
  storeFile(FILE_URI, Uint8Array.of(1, 2, 3));
});

describe('captureView', () => {
  const ref = { current: null };
  const options = { width: 1500, height: 1000, format: 'png' };
  const nativeLocation = Platform.select({ ios: '/cache/file', android: FILE_URI });
  beforeEach(() => captureRef.mockResolvedValue(nativeLocation));

  test('passes the pixel size on Android only', async () => {
    await captureView(ref, options);

    expect(captureRef).toHaveBeenCalledWith(
      ref,
      Platform.select({
        ios: { format: 'png', quality: 0.9 },
        android: { width: 1500, height: 1000, format: 'png', quality: 0.9 },
      }),
    );
  });

  test('reads the file from a bare path or a URI', async () => {
    const image = await captureView(ref, options);

    expect([...(await image.readBytes())]).toEqual([1, 2, 3]);
    expect(await image.readBase64()).toBe('AQID');
  });

  test('releases the location as the library returned it', async () => {
    (await captureView(ref, options)).release();

    expect(releaseCapture).toHaveBeenCalledWith(nativeLocation);
  });

  test('rejects with StorageFullError on a full disk', async () => {
    captureRef.mockRejectedValue(DISK_FULL_ERROR);

    await expect(captureView(ref, options)).rejects.toBeInstanceOf(StorageFullError);
  });
});

describe('devicePrinter', () => {
  const pageSize = { width: 595, height: 842 };
  beforeEach(() => printToFileAsync.mockResolvedValue({ uri: FILE_URI, numberOfPages: 2 }));

  test('prints at the page size, without the system text zoom', async () => {
    await devicePrinter.printPdf('<p>', pageSize);

    expect(printToFileAsync).toHaveBeenCalledWith({ html: '<p>', ...pageSize, textZoom: 100 });
  });

  test('returns the bytes and deletes the printed file', async () => {
    const bytes = await devicePrinter.printPdf('<p>', pageSize);

    expect([...bytes]).toEqual([1, 2, 3]);
    expect(listFileUris()).toEqual([]);
  });

  test('rejects with StorageFullError on a full disk', async () => {
    printToFileAsync.mockRejectedValue(DISK_FULL_ERROR);

    await expect(devicePrinter.printPdf('<p>', pageSize)).rejects.toBeInstanceOf(StorageFullError);
  });
});

describe('devicePhotoSaver', () => {
  const setSystemVersion = (version: number) =>
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  beforeEach(() => setSystemVersion(29));

  test('asks for write-only access, then creates an asset without an album', async () => {
    requestPermissionsAsync.mockResolvedValue({ granted: true });

    expect(await devicePhotoSaver.saveImage(FILE_URI)).toBe('saved');
    expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
    expect(Asset.create.mock.calls).toEqual([[FILE_URI]]);
  });

  test('creates nothing when access is denied', async () => {
    requestPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await devicePhotoSaver.saveImage(FILE_URI)).toBe('denied');
    expect(Asset.create).not.toHaveBeenCalled();
  });

  test('needs no permission from Android 11 on', async () => {
    setSystemVersion(30);
    requestPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await devicePhotoSaver.saveImage(FILE_URI)).toBe(
      Platform.select({ ios: 'denied', android: 'saved' }),
    );
  });

  test('rejects with StorageFullError on a full disk', async () => {
    requestPermissionsAsync.mockResolvedValue({ granted: true });
    Asset.create.mockRejectedValueOnce(DISK_FULL_ERROR);

    await expect(devicePhotoSaver.saveImage(FILE_URI)).rejects.toBeInstanceOf(StorageFullError);
  });
});

test('deviceSharing passes the MIME type', async () => {
  await deviceSharing.shareFile(FILE_URI, 'application/pdf');

  expect(shareAsync).toHaveBeenCalledWith(FILE_URI, { mimeType: 'application/pdf' });
});
