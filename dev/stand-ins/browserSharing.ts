import type { Sharing } from '@/domain/services/Sharing';

import { getExportFile } from './browserExportFiles';

export function downloadExportFile(uri: string): void {
  const link = document.createElement('a');
  link.href = uri;
  link.download = getExportFile(uri).name;
  link.click();
}

/** Downloads the file in place of opening a share sheet. */
export const browserSharing: Sharing = {
  shareFile: async (uri) => downloadExportFile(uri),
};
