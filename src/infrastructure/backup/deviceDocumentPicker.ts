import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

import type { DocumentPicker } from '@/domain/services/DocumentPicker';

import { deleteIfPresent, toWriteError } from '../filesystem/writeFileAtomically';

/** Mail apps and cloud drives label a zip file with any of these. */
const ZIP_MIME_TYPES = [
  'application/zip',
  'application/x-zip-compressed',
  'application/x-zip',
  'application/octet-stream',
];

function readFileRange(file: File, offset: number, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export const deviceDocumentPicker: DocumentPicker = {
  async pickZipFile() {
    // An Android content URI may be a pipe, which cannot seek, so the picker copies the file.
    const result = await getDocumentAsync({
      type: ZIP_MIME_TYPES,
      copyToCacheDirectory: true,
    }).catch((error: unknown) => {
      throw toWriteError(error, 0);
    });
    const asset = result.assets?.[0];
    if (!asset) return null;

    const file = new File(asset.uri);
    return {
      name: asset.name,
      // `asset.size` comes from the Android provider, which may omit it.
      size: file.size,
      readBytes: async (offset, length) => readFileRange(file, offset, length),
      release: () => deleteIfPresent(file),
    };
  },
};
