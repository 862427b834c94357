import { Camera as ExpoCamera, CameraView, type PermissionResponse } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { Linking } from 'react-native';

import { StorageFullError } from '@/domain/errors';
import type { Camera, CameraPermission, CameraPreviewProps } from '@/services/Camera';

import { toWriteError } from '../filesystem/writeFileAtomically';

const CAPTURE_QUALITY = 0.9;
const TYPICAL_CAPTURE_BYTE_COUNT = 5_000_000;

export const deviceCamera: Camera = {
  getPermission: async () => toPermission(await ExpoCamera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermission(await ExpoCamera.requestCameraPermissionsAsync()),
  openSettings: () => Linking.openSettings(),
  Preview: CameraPreview,
};

function toPermission({ granted, status, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  if (status === 'undetermined') return 'undetermined';
  return canAskAgain ? 'requestable' : 'blocked';
}

function CameraPreview({ ref, label, isTorchOn, onReady, onError }: CameraPreviewProps) {
  const viewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const view = viewRef.current;
      if (!view) throw new Error('capturePhoto was called after CameraView unmounted.');
      // The exif and skipProcessing options would leave the pixels unrotated on Android.
      const picture = await view
        .takePictureAsync({ quality: CAPTURE_QUALITY })
        .catch((error: unknown) => {
          throw toWriteError(error, TYPICAL_CAPTURE_BYTE_COUNT);
        });
      // iOS resolves without a URI when it fails to write the file.
      if (!picture.uri) throw new StorageFullError();
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={viewRef}
      accessible
      accessibilityLabel={label}
      facing="back"
      ratio="4:3"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      style={{ flex: 1 }}
    />
  );
}
