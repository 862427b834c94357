import { deviceTemporaryPhotos } from '@/infrastructure/imaging/deviceTemporaryPhotos';
import { listFileUris, resetFileSystem, storeFile } from '@test/support/fileSystemDouble';

jest.mock('expo-file-system', () => require('@test/support/fileSystemDouble'));
beforeEach(resetFileSystem);

test('deletes a temporary file, also when asked twice', () => {
  const { uri } = storeFile('file:///cache/Camera/1.jpg', 'photo');

  deviceTemporaryPhotos.deleteFile(uri);
  deviceTemporaryPhotos.deleteFile(uri);

  expect(listFileUris()).toEqual([]);
});

test('never deletes an original in the photo library', () => {
  const { uri } = storeFile('content://media/1', 'photo');

  deviceTemporaryPhotos.deleteFile(uri);

  expect(listFileUris()).toEqual(['content://media/1']);
});

test('empties only the camera, manipulator and picker directories', async () => {
  for (const name of ['Camera', 'ImageManipulator', 'ImagePicker', 'exports']) {
    storeFile(`file:///cache/${name}/1.png`, 'photo');
  }

  await deviceTemporaryPhotos.deleteAll();

  expect(listFileUris()).toEqual(['file:///cache/exports/1.png']);
});
