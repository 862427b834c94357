import type { TemporaryPhotos } from '@/domain/services/TemporaryPhotos';

const temporaryUris = new Set<string>();

export function createTemporaryPhoto(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  temporaryUris.add(uri);
  return uri;
}

function deleteFile(uri: string) {
  URL.revokeObjectURL(uri);
  temporaryUris.delete(uri);
}

/** Object URLs take the role of the phone's cache files. */
export const browserTemporaryPhotos: TemporaryPhotos = {
  deleteFile,
  deleteAll: async () => temporaryUris.forEach(deleteFile),
};
