import { Directory, File, Paths } from 'expo-file-system';

import { StorageFullError } from '@/domain/errors';
import type { ExportFiles } from '@/domain/services/ExportFiles';

import { deleteIfPresent, toWriteError } from '../filesystem/writeFileAtomically';

function appendBytes(file: File, bytes: Uint8Array): void {
  const expectedSize = file.size + bytes.length;
  try {
    file.write(bytes, { append: true });
  } catch (error) {
    throw toWriteError(error, bytes.length);
  }
  // Android ignores a short write instead of throwing.
  if (file.size !== expectedSize) throw new StorageFullError();
}

export function createExportFiles(createId: () => string): ExportFiles {
  const rootDirectory = new Directory(Paths.cache, 'exports');

  return {
    async createFile(fileName) {
      // One directory per file, because another app may still be reading a file of the same name.
      const directory = new Directory(rootDirectory, createId());
      const file = new File(directory, fileName);
      try {
        file.create({ intermediates: true });
      } catch (error) {
        throw toWriteError(error, 0);
      }
      return {
        append: async (bytes) => appendBytes(file, bytes),
        finish: async () => file.uri,
        discard: async () => deleteIfPresent(directory),
      };
    },
    deleteAll: async () => deleteIfPresent(rootDirectory),
  };
}
