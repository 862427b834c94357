import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';

import { CARDS } from '@/content/cards';
import { BACK_SLOT } from '@/domain/entities/Deck';
import type { Camera, CameraPermission, CameraPreviewProps } from '@/services/Camera';

import { isFaultEnabled, setFaultEnabled } from '../faults';
import { createTemporaryPhoto } from './browserTemporaryPhotos';
import { composeTablePhoto } from './composeTablePhoto';

const PERMISSION_KEY = 'cameraPermissionRequested';

export const simulatedCamera: Camera = {
  getPermission,

  requestPermission() {
    localStorage.setItem(PERMISSION_KEY, 'true');
    return getPermission();
  },

  /** Acts as a visit to system settings that allows the camera and returns to the app. */
  async openSettings() {
    setFaultEnabled('cameraDenied', false);
    localStorage.setItem(PERMISSION_KEY, 'true');
    document.dispatchEvent(new Event('visibilitychange'));
  },

  Preview: SimulatedPreview,
};

async function getPermission(): Promise<CameraPermission> {
  if (isFaultEnabled('cameraDenied')) return 'blocked';
  return localStorage.getItem(PERMISSION_KEY) ? 'granted' : 'undetermined';
}

/** Shows the built-in card that `label` names, lying on a table. */
function SimulatedPreview({ ref, label, isTorchOn, onReady, onError }: CameraPreviewProps) {
  const slot = CARDS.find(({ name }) => label.endsWith(name))?.number ?? BACK_SLOT;
  const [uri, setUri] = useState<string>();
  const reportError = useEffectEvent(onError);

  useImperativeHandle(ref, () => ({
    capturePhoto: async () => createTemporaryPhoto(await composeTablePhoto(slot)),
  }));

  useEffect(() => {
    if (isFaultEnabled('cameraUnavailable')) return reportError();
    const pendingUri = composeTablePhoto(slot).then(URL.createObjectURL);
    pendingUri.then(setUri, () => reportError());
    // The delay lets the element finish loading a photo that it has just been given.
    return () =>
      void pendingUri.then((staleUri) => setTimeout(URL.revokeObjectURL, 5000, staleUri));
  }, [slot]);

  const style = { width: '100%', height: '100%', filter: isTorchOn ? 'brightness(1.2)' : 'none' };
  return uri && <img src={uri} alt={label} onLoad={onReady} style={style} />;
}
