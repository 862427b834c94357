export interface RandomAccessFile {
  size: number;
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

/** A private copy of the file that the user chose. */
export interface PickedDocument extends RandomAccessFile {
  name: string;
  /** Deletes the copy. The user's own file is untouched. */
  release(): void;
}

export interface DocumentPicker {
  /** Opens the system file picker. Resolves to null when the user cancels. */
  pickZipFile(): Promise<PickedDocument | null>;
}
