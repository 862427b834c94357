import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface CaptureOptions {
  /** The size of the view in physical pixels. */
  width: number;
  height: number;
  format: 'png' | 'jpg';
}

/** A temporary image file. */
export interface CapturedImage {
  readBytes(): Promise<Uint8Array>;
  readBase64(): Promise<string>;
  release(): void;
}

/** Captures a mounted view. Rejects with `StorageFullError` when the disk is full. */
export type CaptureView = (
  ref: RefObject<View | null>,
  options: CaptureOptions,
) => Promise<CapturedImage>;
