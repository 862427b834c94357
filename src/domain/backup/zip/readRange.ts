import type { RandomAccessFile } from '@/domain/services/DocumentPicker';

import { BackupError } from '../BackupError';

/** Reads a range that the archive itself declared, so a range past the end means corruption. */
export async function readRange(file: RandomAccessFile, offset: number, length: number) {
  if (offset + length > file.size) {
    throw new BackupError('corrupt', `Range ${offset}+${length} exceeds file size ${file.size}.`);
  }
  const bytes = await file.readBytes(offset, length);
  return { bytes, view: new DataView(bytes.buffer, bytes.byteOffset, bytes.length) };
}
