import { Directory, File, Paths } from 'expo-file-system';

import type { TemporaryPhotos } from '@/domain/services/TemporaryPhotos';

import { deleteIfPresent } from '../filesystem/writeFileAtomically';

/** Where expo-camera, expo-image-manipulator and expo-image-picker write, on both platforms. */
const CACHE_DIRECTORY_NAMES = ['Camera', 'ImageManipulator', 'ImagePicker'];

export const deviceTemporaryPhotos: TemporaryPhotos = {
  deleteFile(uri) {
    // For a file of unknown type, Android's picker returns the content:// URI of the original.
    if (!uri.startsWith('file://')) return;
    try {
      deleteIfPresent(new File(uri));
    } catch {
      // deleteAll removes the file at the next start-up.
    }
  },

  async deleteAll() {
    for (const name of CACHE_DIRECTORY_NAMES) deleteIfPresent(new Directory(Paths.cache, name));
  },
};
