import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '@/domain/services/DocumentPicker';

/** Opens a real file through the picker's web build, and reads it in slices. */
export const browserDocumentPicker: DocumentPicker = {
  async pickZipFile() {
    const result = await getDocumentAsync({ type: 'application/zip', base64: false });
    const asset = result.assets?.[0];
    if (!asset?.file) return null;

    const { file, uri } = asset;
    return {
      name: file.name,
      size: file.size,
      readBytes: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      release: () => URL.revokeObjectURL(uri),
    };
  },
};
