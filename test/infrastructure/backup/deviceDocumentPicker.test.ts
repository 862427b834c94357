import { getDocumentAsync } from 'expo-document-picker';

import { StorageFullError } from '@/domain/errors';
import { deviceDocumentPicker } from '@/infrastructure/backup/deviceDocumentPicker';
import { listFileUris, resetFileSystem, storeFile } from '@test/support/fileSystemDouble';

jest.mock('expo-file-system', () => require('@test/support/fileSystemDouble'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
beforeEach(resetFileSystem);

function pickFile(bytes: Uint8Array) {
  const { uri } = storeFile('file:///cache/DocumentPicker/copy.zip', bytes);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'Backup.zip' }] });
  return deviceDocumentPicker.pickZipFile();
}

test('resolves to null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceDocumentPicker.pickZipFile()).toBeNull();
});

test('measures the copy when the provider reports no size', async () => {
  expect(await pickFile(Uint8Array.of(1, 2, 3))).toMatchObject({ name: 'Backup.zip', size: 3 });
});

test('reads a range of the file', async () => {
  const pickedDocument = await pickFile(Uint8Array.of(1, 2, 3, 4, 5));

  expect([...(await pickedDocument.readBytes(2, 2))]).toEqual([3, 4]);
});

test('release deletes the copy, and can be repeated', async () => {
  const pickedDocument = await pickFile(Uint8Array.of(1));

  pickedDocument.release();
  pickedDocument.release();

  expect(listFileUris()).toEqual([]);
});

test('reports a copy that does not fit as StorageFullError', async () => {
  getDocumentAsync.mockRejectedValue(new Error('write failed: ENOSPC (No space left on device)'));

  await expect(deviceDocumentPicker.pickZipFile()).rejects.toBeInstanceOf(StorageFullError);
});
