import { File, Paths } from 'expo-file-system';

import { StorageFullError } from '@/domain/errors';

/** Writes fail before the reported free space reaches zero, because the system reserves some. */
const RESERVED_BYTE_COUNT = 1024 * 1024;

/** Writes a temporary file and moves it over `target`, so that `target` is never partial. */
export async function writeFileAtomically(target: File, bytes: Uint8Array): Promise<void> {
  const temporaryUri = `${target.uri}.tmp`;
  try {
    const temporaryFile = new File(temporaryUri);
    temporaryFile.create({ intermediates: true, overwrite: true });
    temporaryFile.write(bytes);
    // Android ignores a short write instead of throwing.
    if (temporaryFile.size !== bytes.length) throw new StorageFullError();
    await temporaryFile.move(target, { overwrite: true });
  } catch (error) {
    const writeError = toWriteError(error, bytes.length);
    deleteIfPresent(new File(temporaryUri));
    throw writeError;
  }
}

/** expo-file-system has no disk-full error code, and iOS localizes its messages. */
export function toWriteError(error: unknown, byteCount: number): unknown {
  const isDiskFull =
    String(error).includes('ENOSPC') || Paths.availableDiskSpace < byteCount + RESERVED_BYTE_COUNT;
  return isDiskFull ? new StorageFullError({ cause: error }) : error;
}

export function deleteIfPresent(entry: Pick<File, 'exists' | 'delete'>): void {
  if (entry.exists) entry.delete();
}
