import { StorageFullError } from '@/domain/errors';
import type { ExportFiles } from '@/domain/services/ExportFiles';

import { isFaultEnabled } from '../faults';

const filesByUri = new Map<string, File>();

export function getExportFile(uri: string): File {
  const file = filesByUri.get(uri);
  if (!file) throw new Error(`Export file ${uri} does not exist.`);
  return file;
}

/** Keeps export files in memory, and serves them through object URLs. */
export const browserExportFiles: ExportFiles = {
  async createFile(fileName) {
    let chunks: Blob[] = [];
    return {
      async append(bytes) {
        if (isFaultEnabled('storageFull')) throw new StorageFullError();
        chunks.push(new Blob([bytes.slice()]));
      },
      async finish() {
        const file = new File(chunks, fileName);
        const uri = URL.createObjectURL(file);
        filesByUri.set(uri, file);
        return uri;
      },
      async discard() {
        chunks = [];
      },
    };
  },

  async deleteAll() {
    for (const uri of filesByUri.keys()) URL.revokeObjectURL(uri);
    filesByUri.clear();
  },
};
