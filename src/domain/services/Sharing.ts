export type SharedMimeType = 'application/pdf' | 'application/zip' | 'image/png';

export interface Sharing {
  /**
   * Opens the system share sheet. Resolves when it closes, whether the user shared or cancelled.
   * Android rejects a call while another is pending.
   */
  shareFile(uri: string, mimeType: SharedMimeType): Promise<void>;
}
