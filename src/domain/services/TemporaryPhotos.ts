/** The files of the picker, the camera and `Imaging`. They can hold location data. */
export interface TemporaryPhotos {
  /** Never throws: `deleteAll` removes what is left at the next start-up. */
  deleteFile(uri: string): void;
  deleteAll(): Promise<void>;
}
