import { clear, createStore, del, entries, get, set } from 'idb-keyval';

import { StorageFullError } from '@/domain/errors';
import type { ImageStorage } from '@/domain/services/ImageStorage';

import { isFaultEnabled } from '../faults';

/** Decodes to no image, as the URI of a missing file does on a phone. */
const MISSING_FILE_URI = 'data:image/jpeg;base64,AA==';

/** Keeps deck images in IndexedDB, and serves them through object URLs. */
export async function loadImageStorage(): Promise<ImageStorage> {
  const store = createStore('deck-images', 'files');
  const storedFiles = await entries<string, Blob>(store);
  const urisByFileName = new Map(
    storedFiles.map(([fileName, blob]) => [fileName, URL.createObjectURL(blob)]),
  );

  return {
    getUri: (fileName) => urisByFileName.get(fileName) ?? MISSING_FILE_URI,

    listFileNames: async () => [...urisByFileName.keys()],

    async readFile(fileName) {
      const blob = await get<Blob>(fileName, store);
      if (!blob) throw new Error(`File ${fileName} does not exist.`);
      return new Uint8Array(await blob.arrayBuffer());
    },

    async writeFile(fileName, bytes) {
      if (isFaultEnabled('storageFull')) throw new StorageFullError();
      const blob = new Blob([bytes.slice()], { type: 'image/jpeg' });
      await set(fileName, blob, store);
      urisByFileName.set(fileName, URL.createObjectURL(blob));
    },

    async deleteFile(fileName) {
      await del(fileName, store);
      urisByFileName.delete(fileName);
    },

    async deleteAll() {
      await clear(store);
      urisByFileName.clear();
    },
  };
}
