import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import type { CaptureView } from '@/services/CaptureView';

import { toWriteError } from '../filesystem/writeFileAtomically';

const JPEG_QUALITY = 0.9;

export const captureView: CaptureView = async (ref, { width, height, format }) => {
  // iOS would read the size as points, and multiply it by the device scale.
  const size = Platform.OS === 'android' ? { width, height } : {};
  const location = await captureRef(ref, { ...size, format, quality: JPEG_QUALITY }).catch(
    (error: unknown) => Promise.reject(toWriteError(error, width * height)),
  );
  // iOS returns a bare path, and Android a file URI.
  const file = new File(location.startsWith('file://') ? location : `file://${location}`);
  return {
    readBytes: () => file.bytes(),
    readBase64: () => file.base64(),
    release: () => releaseCapture(location),
  };
};
