import type { AppServices } from '@/services/AppServices';

import { createFakeClock } from './createFakeClock';
import { createFakeDatabase } from './createFakeDatabase';
import { createFakeDocumentPicker } from './createFakeDocumentPicker';
import {
  createFakeCaptureView,
  createFakePhotoSaver,
  createFakePrinter,
} from './createFakeExportDevices';
import { createFakeExportFiles } from './createFakeExportFiles';
import { createFakeImageStorage } from './createFakeImageStorage';
import { createFakePhotoServices } from './createFakePhotoServices';
import { createFakeRandomSource } from './createFakeRandomSource';
import { createFakeSharing } from './createFakeSharing';
import { createFakeWidgetHost } from './createFakeWidgetHost';

export function createFakeServices() {
  const exportFiles = createFakeExportFiles();
  const imageStorage = createFakeImageStorage();
  return {
    database: createFakeDatabase(),
    documentPicker: createFakeDocumentPicker(),
    clock: createFakeClock(),
    ...createFakePhotoServices(),
    random: createFakeRandomSource(),
    exportFiles,
    captureView: createFakeCaptureView(),
    printer: createFakePrinter(),
    photoSaver: createFakePhotoSaver(),
    sharing: createFakeSharing(exportFiles),
    haptics: { play: jest.fn() },
    imageStorage,
    widgetHost: createFakeWidgetHost(),
  } satisfies AppServices;
}
