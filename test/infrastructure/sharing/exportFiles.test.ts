import { StorageFullError } from '@/domain/errors';
import { createExportFiles } from '@/infrastructure/sharing/createExportFiles';
import { fileSystem, listFileUris, resetFileSystem } from '@test/support/fileSystemDouble';

jest.mock('expo-file-system', () => require('@test/support/fileSystemDouble'));
beforeEach(resetFileSystem);

function createAdapter() {
  let idCount = 0;
  return createExportFiles(() => `id-${++idCount}`);
}

test('appends chunks to a named file in the cache', async () => {
  const writer = await createAdapter().createFile('a.zip');

  await writer.append(Uint8Array.of(1, 2));
  await writer.append(Uint8Array.of(3));

  const uri = await writer.finish();
  expect(uri).toBe('file:///cache/exports/id-1/a.zip');
  expect([...fileSystem.files.get(uri)]).toEqual([1, 2, 3]);
});

test('discards only its own file when two have the same name', async () => {
  const exportFiles = createAdapter();
  await exportFiles.createFile('a.pdf');
  const writer = await exportFiles.createFile('a.pdf');

  await writer.discard();

  expect(listFileUris()).toEqual(['file:///cache/exports/id-1/a.pdf']);
});

test.each([
  ['throws', true],
  ['is silently short', false],
])('rejects with StorageFullError when a write %s', async (_, throwsWhenFull) => {
  Object.assign(fileSystem, { capacity: 3, throwsWhenFull });
  const writer = await createAdapter().createFile('a.zip');
  await writer.append(Uint8Array.of(1, 2));

  await expect(writer.append(Uint8Array.of(3, 4))).rejects.toBeInstanceOf(StorageFullError);
});

test('deletes all files, and accepts a directory that is already gone', async () => {
  const exportFiles = createAdapter();
  await exportFiles.createFile('a.pdf');

  await exportFiles.deleteAll();
  await exportFiles.deleteAll();

  expect(listFileUris()).toEqual([]);
});
