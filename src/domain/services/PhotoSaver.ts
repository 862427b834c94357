export type SaveResult = 'saved' | 'denied';

export interface PhotoSaver {
  /** Adds an image file to the photo library, asking for permission where the system needs it. */
  saveImage(uri: string): Promise<SaveResult>;
  openSettings(): Promise<void>;
}
