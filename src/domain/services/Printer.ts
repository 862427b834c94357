/** Whole points, at 72 to the inch. */
export interface PageSize {
  width: number;
  height: number;
}

export interface Printer {
  /** Returns the bytes of a PDF of `html`. Rejects with `StorageFullError` when the disk is full. */
  printPdf(html: string, pageSize: PageSize): Promise<Uint8Array>;
}
