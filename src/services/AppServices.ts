import type { Database } from '@/domain/repositories/Database';
import type { Clock } from '@/domain/services/Clock';
import type { DocumentPicker } from '@/domain/services/DocumentPicker';
import type { ExportFiles } from '@/domain/services/ExportFiles';
import type { Haptics } from '@/domain/services/Haptics';
import type { ImageStorage } from '@/domain/services/ImageStorage';
import type { Imaging } from '@/domain/services/Imaging';
import type { PhotoPicker } from '@/domain/services/PhotoPicker';
import type { PhotoSaver } from '@/domain/services/PhotoSaver';
import type { Printer } from '@/domain/services/Printer';
import type { RandomSource } from '@/domain/services/RandomSource';
import type { Sharing } from '@/domain/services/Sharing';
import type { TemporaryPhotos } from '@/domain/services/TemporaryPhotos';
import type { WidgetHost } from '@/domain/services/WidgetHost';

import type { Camera } from './Camera';
import type { CaptureView } from './CaptureView';

/** Everything that the app needs from the device. Each entry point supplies its own. */
export interface AppServices {
  database: Database;
  documentPicker: DocumentPicker;
  clock: Clock;
  camera: Camera;
  photoPicker: PhotoPicker;
  imaging: Imaging;
  temporaryPhotos: TemporaryPhotos;
  random: RandomSource;
  exportFiles: ExportFiles;
  captureView: CaptureView;
  printer: Printer;
  photoSaver: PhotoSaver;
  sharing: Sharing;
  haptics: Haptics;
  imageStorage: ImageStorage;
  widgetHost: WidgetHost;
}
