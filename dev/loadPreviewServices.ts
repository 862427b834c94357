import type { AppServices } from '@/services/AppServices';

import { browserDocumentPicker } from './stand-ins/browserDocumentPicker';
import { browserExportFiles } from './stand-ins/browserExportFiles';
import { browserRandomSource } from './stand-ins/browserRandomSource';
import { browserSharing } from './stand-ins/browserSharing';
import { createPreviewDatabase } from './stand-ins/createPreviewDatabase';
import { loadImageStorage } from './stand-ins/loadImageStorage';
import { simulatedClock } from './stand-ins/simulatedClock';

export async function loadPreviewServices(): Promise<AppServices> {
  const imageStorage = await loadImageStorage();
  return {
    database: createPreviewDatabase(),
    documentPicker: browserDocumentPicker,
    clock: simulatedClock,
    random: browserRandomSource,
    exportFiles: browserExportFiles,
    sharing: browserSharing,
    haptics: { play: () => undefined },
    imageStorage,
  };
}
