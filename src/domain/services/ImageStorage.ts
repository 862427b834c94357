/** The private directory of deck images. Rows store file names, because its path can change. */
export interface ImageStorage {
  getUri(fileName: string): string;
  listFileNames(): Promise<string[]>;
  readFile(fileName: string): Promise<Uint8Array>;
  /** Writes the whole file or nothing. Rejects with `StorageFullError` when the disk is full. */
  writeFile(fileName: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  deleteAll(): Promise<void>;
}
