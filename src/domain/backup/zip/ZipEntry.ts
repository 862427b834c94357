export const COMPRESSION_METHODS = { stored: 0, deflate: 8 };

/** A record of the central directory. */
export interface ZipEntry {
  path: string;
  isEncrypted: boolean;
  compressionMethod: number;
  crc: number;
  compressedSize: number;
  unpackedSize: number;
  localHeaderOffset: number;
}
