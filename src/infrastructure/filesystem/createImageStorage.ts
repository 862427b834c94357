import { Directory, File, Paths } from 'expo-file-system';

import type { ImageStorage } from '@/domain/services/ImageStorage';

import { deleteIfPresent, writeFileAtomically } from './writeFileAtomically';

export function createImageStorage(): ImageStorage {
  const directory = new Directory(Paths.document, 'deck-images');
  const getFile = (fileName: string) => new File(directory, fileName);

  return {
    getUri: (fileName) => getFile(fileName).uri,
    listFileNames: async () => (directory.exists ? directory.list().map(({ name }) => name) : []),
    readFile: (fileName) => getFile(fileName).bytes(),
    writeFile: (fileName, bytes) => writeFileAtomically(getFile(fileName), bytes),
    deleteFile: async (fileName) => deleteIfPresent(getFile(fileName)),
    deleteAll: async () => deleteIfPresent(directory),
  };
}
