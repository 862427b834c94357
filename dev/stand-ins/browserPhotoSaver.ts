import { StorageFullError } from '@/domain/errors';
import type { PhotoSaver } from '@/domain/services/PhotoSaver';

import { isFaultEnabled, setFaultEnabled } from '../faults';
import { downloadExportFile } from './browserSharing';

/** Downloads the image in place of adding it to a photo library. */
export const browserPhotoSaver: PhotoSaver = {
  async saveImage(uri) {
    if (isFaultEnabled('photosDenied')) return 'denied';
    if (isFaultEnabled('storageFull')) throw new StorageFullError();
    downloadExportFile(uri);
    return 'saved';
  },
  /** Acts as a user who allows access there. */
  openSettings: async () => setFaultEnabled('photosDenied', false),
};
