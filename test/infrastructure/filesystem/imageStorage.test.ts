import { StorageFullError } from '@/domain/errors';
import { createImageStorage } from '@/infrastructure/filesystem/createImageStorage';
import { fileSystem, listFileUris, resetFileSystem } from '@test/support/fileSystemDouble';

jest.mock('expo-file-system', () => require('@test/support/fileSystemDouble'));
beforeEach(resetFileSystem);

const BYTES = Uint8Array.of(1, 2, 3, 4);

test('resolves a file name against the document directory', () => {
  expect(createImageStorage().getUri('a.jpg')).toBe('file:///documents/deck-images/a.jpg');
});

test('reads back a written file and leaves no temporary file', async () => {
  const storage = createImageStorage();

  await storage.writeFile('a.jpg', BYTES);

  expect(await storage.listFileNames()).toEqual(['a.jpg']);
  expect([...(await storage.readFile('a.jpg'))]).toEqual([1, 2, 3, 4]);
});

test('lists no files before the directory exists', async () => {
  expect(await createImageStorage().listFileNames()).toEqual([]);
});

test.each([
  ['throws a localized error', true],
  ['truncates the file silently', false],
])('keeps the previous file when a full disk %s', async (_, throwsWhenFull) => {
  const storage = createImageStorage();
  await storage.writeFile('a.jpg', BYTES);
  Object.assign(fileSystem, { capacity: 6, throwsWhenFull });

  await expect(storage.writeFile('a.jpg', Uint8Array.of(9, 9, 9))).rejects.toThrow(
    StorageFullError,
  );

  expect(listFileUris()).toEqual(['file:///documents/deck-images/a.jpg']);
  expect([...(await storage.readFile('a.jpg'))]).toEqual([1, 2, 3, 4]);
});

test('ignores the deletion of a missing file', async () => {
  await expect(createImageStorage().deleteFile('missing.jpg')).resolves.toBeUndefined();
});

test('writes again after the directory was deleted', async () => {
  const storage = createImageStorage();
  await storage.writeFile('a.jpg', BYTES);

  await storage.deleteAll();
  await storage.writeFile('b.jpg', BYTES);

  expect(await storage.listFileNames()).toEqual(['b.jpg']);
});
