/** A file that is being written. Its methods must be awaited one at a time. */
export interface ExportFileWriter {
  /** Rejects with `StorageFullError` when the disk is full. */
  append(bytes: Uint8Array): Promise<void>;
  /** Ends the file and returns its URI. */
  finish(): Promise<string>;
  /** Deletes the partial file. */
  discard(): Promise<void>;
}

/** The cache directory of files to share. It is emptied at every launch. */
export interface ExportFiles {
  /** Creates an empty file. An earlier file of the same name is left unchanged. */
  createFile(fileName: string): Promise<ExportFileWriter>;
  deleteAll(): Promise<void>;
}
