import type { ComponentType, Ref } from 'react';

/** `requestable` was refused and can be asked again. `blocked` changes only in system settings. */
export type CameraPermission = 'granted' | 'undetermined' | 'requestable' | 'blocked';

export interface CameraHandle {
  /** Resolves to the URI of a temporary file. */
  capturePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  /** The accessible name of the view. */
  label: string;
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface Camera {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  openSettings(): Promise<void>;
  /** Fills its parent, which must have a 3:4 aspect ratio. */
  Preview: ComponentType<CameraPreviewProps>;
}
