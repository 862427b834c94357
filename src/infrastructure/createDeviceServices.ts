import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import type { AppServices } from '@/services/AppServices';

import { deviceDocumentPicker } from './backup/deviceDocumentPicker';
import { deviceCamera } from './camera/deviceCamera';
import { createSqliteDatabase } from './database/createSqliteDatabase';
import { deviceHaptics } from './device/deviceHaptics';
import { deviceRandomSource } from './device/deviceRandomSource';
import { createImageStorage } from './filesystem/createImageStorage';
import { deviceImaging } from './imaging/deviceImaging';
import { deviceTemporaryPhotos } from './imaging/deviceTemporaryPhotos';
import { devicePhotoPicker } from './picker/devicePhotoPicker';
import { captureView } from './sharing/captureView';
import { createExportFiles } from './sharing/createExportFiles';
import { devicePhotoSaver } from './sharing/devicePhotoSaver';
import { devicePrinter } from './sharing/devicePrinter';
import { deviceSharing } from './sharing/deviceSharing';
import { androidWidgetHost } from './widget/androidWidgetHost';
import { iosWidgetHost } from './widget/iosWidgetHost';

export function createDeviceServices(): AppServices {
  return {
    database: createSqliteDatabase(() => openDatabaseAsync('clover-and-key.db')),
    documentPicker: deviceDocumentPicker,
    clock: { getNow: () => new Date() },
    camera: deviceCamera,
    photoPicker: devicePhotoPicker,
    imaging: deviceImaging,
    temporaryPhotos: deviceTemporaryPhotos,
    random: deviceRandomSource,
    exportFiles: createExportFiles(deviceRandomSource.createId),
    captureView,
    printer: devicePrinter,
    photoSaver: devicePhotoSaver,
    sharing: deviceSharing,
    haptics: deviceHaptics,
    imageStorage: createImageStorage(),
    widgetHost: Platform.OS === 'ios' ? iosWidgetHost : androidWidgetHost,
  };
}
