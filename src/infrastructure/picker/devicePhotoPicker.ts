import { File, Paths } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { ImportTarget, PhotoPicker, PickedPhoto } from '@/domain/services/PhotoPicker';

import {
  deleteIfPresent,
  toWriteError,
  writeFileAtomically,
} from '../filesystem/writeFileAtomically';

/** The picker copies each photo, so a failure with less free space than this is a full disk. */
const TYPICAL_PHOTO_BYTE_COUNT = 5_000_000;

/** Holds the `ImportTarget` while the picker is open, in case Android destroys the activity. */
function getTargetFile(): File {
  return new File(Paths.document, 'import-target.json');
}

// The system picker needs no permission, so none is requested.
export const devicePhotoPicker: PhotoPicker = {
  async pickPhotos(target) {
    const selectionLimit = target.slots.length;
    // The library reads a limit of 0 as unlimited.
    if (selectionLimit === 0) return [];

    await writeFileAtomically(getTargetFile(), new TextEncoder().encode(JSON.stringify(target)));
    try {
      const result = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: selectionLimit > 1,
        orderedSelection: true,
        selectionLimit,
        // At any lower quality the picker decodes each photo, before its size can be checked.
        quality: 1,
      });
      return toPickedPhotos(result);
    } catch (error) {
      throw toWriteError(error, TYPICAL_PHOTO_BYTE_COUNT);
    } finally {
      deleteIfPresent(getTargetFile());
    }
  },

  async takePendingSelection() {
    const targetFile = getTargetFile();
    if (!targetFile.exists) return null;
    const targetJson = await targetFile.text();
    targetFile.delete();

    const result = await getPendingResultAsync();
    if (!result || 'code' in result || result.canceled) return null;
    const target: ImportTarget = JSON.parse(targetJson);
    return { target, photos: toPickedPhotos(result) };
  },
};

function toPickedPhotos({ assets }: ImagePickerResult): PickedPhoto[] {
  return (assets ?? []).map(({ uri, width, height, fileName }) => ({
    uri,
    width,
    height,
    fileName: fileName ?? null,
  }));
}
