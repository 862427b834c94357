import type { AppServices } from '@/services/AppServices';

import { browserDocumentPicker } from './stand-ins/browserDocumentPicker';
import { browserExportFiles } from './stand-ins/browserExportFiles';
import { browserImaging } from './stand-ins/browserImaging';
import { browserPhotoPicker } from './stand-ins/browserPhotoPicker';
import { browserPhotoSaver } from './stand-ins/browserPhotoSaver';
import { browserPrinter } from './stand-ins/browserPrinter';
import { browserRandomSource } from './stand-ins/browserRandomSource';
import { browserSharing } from './stand-ins/browserSharing';
import { browserTemporaryPhotos } from './stand-ins/browserTemporaryPhotos';
import { browserWidgetHost } from './stand-ins/browserWidgetHost';
import { captureBrowserView } from './stand-ins/captureBrowserView';
import { createPreviewDatabase } from './stand-ins/createPreviewDatabase';
import { loadImageStorage } from './stand-ins/loadImageStorage';
import { simulatedCamera } from './stand-ins/simulatedCamera';
import { simulatedClock } from './stand-ins/simulatedClock';

export async function loadPreviewServices(): Promise<AppServices> {
  const imageStorage = await loadImageStorage();
  return {
    database: createPreviewDatabase(),
    documentPicker: browserDocumentPicker,
    clock: simulatedClock,
    camera: simulatedCamera,
    photoPicker: browserPhotoPicker,
    imaging: browserImaging,
    temporaryPhotos: browserTemporaryPhotos,
    random: browserRandomSource,
    exportFiles: browserExportFiles,
    captureView: captureBrowserView,
    printer: browserPrinter,
    photoSaver: browserPhotoSaver,
    sharing: browserSharing,
    haptics: { play: () => undefined },
    imageStorage,
    widgetHost: browserWidgetHost,
  };
}
