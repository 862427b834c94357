import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import { UnreadableImageError } from '@/domain/errors';
import type { PhotoSelection, PickedPhoto } from '@/domain/services/PhotoPicker';
import type { CameraPermission } from '@/services/Camera';

const PHOTO_SIZE = { width: 1125, height: 1500 };

/** The picker, camera and imaging fakes, which share one set of temporary files. */
export function createFakePhotoServices() {
  const temporaryPhotos = createFakeTemporaryPhotos();
  return {
    temporaryPhotos,
    photoPicker: createFakePhotoPicker(temporaryPhotos.uris),
    imaging: createFakeImaging(temporaryPhotos.uris),
    camera: createFakeCamera(temporaryPhotos.uris),
  };
}

function createFakeTemporaryPhotos() {
  const uris = new Set<string>();
  return {
    uris,
    deleteFile: (uri: string) => void uris.delete(uri),
    deleteAll: async () => uris.clear(),
  };
}

function createFakePhotoPicker(temporaryUris: Set<string>) {
  const picker = {
    /** What the user chooses in the picker. */
    photos: [] as PickedPhoto[],
    pendingSelection: null as PhotoSelection | null,
    pickPhotos: jest.fn(async ({ slots }) => {
      const photos = picker.photos.slice(0, slots.length);
      for (const { uri } of photos) temporaryUris.add(uri);
      return photos;
    }),
    async takePendingSelection() {
      const selection = picker.pendingSelection;
      picker.pendingSelection = null;
      return selection;
    },
  };
  return picker;
}

/** A URI that contains "corrupt" is unreadable. A rendered image holds its photo's URI as text. */
function createFakeImaging(temporaryUris: Set<string>) {
  return {
    normalizePhoto: jest.fn(async (sourceUri: string) => {
      if (sourceUri.includes('corrupt')) throw new UnreadableImageError(sourceUri);
      const uri = `${sourceUri}.png`;
      temporaryUris.add(uri);
      return { uri, ...PHOTO_SIZE };
    }),
    detectCorners: jest.fn(async () => [
      { x: 200, y: 250 },
      { x: 900, y: 250 },
      { x: 900, y: 1230 },
      { x: 200, y: 1230 },
    ]),
    renderImage: jest.fn(async ({ uri }) => ({
      imageBytes: Buffer.from(uri),
      thumbnailBytes: Buffer.from(uri),
    })),
  };
}

function createFakeCamera(temporaryUris: Set<string>) {
  let captureCount = 0;
  const camera = {
    permission: 'granted' as CameraPermission,
    /** What the user answers in the system prompt. */
    requestResult: 'granted' as CameraPermission,
    isAvailable: true,
    getPermission: async () => camera.permission,
    requestPermission: async () => (camera.permission = camera.requestResult),
    openSettings: jest.fn(async () => undefined),
    capturePhoto: jest.fn(async () => {
      const uri = `file:///cache/Camera/${++captureCount}.jpg`;
      temporaryUris.add(uri);
      return uri;
    }),
    Preview: function FakePreview({ ref, label, isTorchOn, onReady, onError }) {
      useImperativeHandle(ref, () => ({ capturePhoto: camera.capturePhoto }));
      useEffect(() => (camera.isAvailable ? onReady() : onError()), [onReady, onError]);
      return <View accessible aria-label={label} testID={isTorchOn ? 'torch-on' : 'torch-off'} />;
    },
  };
  return camera;
}
