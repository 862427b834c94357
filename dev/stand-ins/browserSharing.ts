import type { Sharing } from '@/domain/services/Sharing';

import { getExportFile } from './browserExportFiles';
import { openPrintDialog } from './browserPrinter';

export function downloadExportFile(uri: string): void {
  const link = document.createElement('a');
  link.href = uri;
  link.download = getExportFile(uri).name;
  link.click();
}

/** Prints a PDF and downloads any other file, in place of opening a share sheet. */
export const browserSharing: Sharing = {
  async shareFile(uri, mimeType) {
    if (mimeType === 'application/pdf') await openPrintDialog(getExportFile(uri));
    else downloadExportFile(uri);
  },
};
