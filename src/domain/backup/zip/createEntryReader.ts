import { Inflate } from 'fflate';

import type { RandomAccessFile } from '@/domain/services/DocumentPicker';

import { BackupError } from '../BackupError';
import { computeCrc32 } from './computeCrc32';
import { readRange } from './readRange';
import { COMPRESSION_METHODS, type ZipEntry } from './ZipEntry';
import { assertWithinLimit, MAX_ENTRY_SIZE } from './zipLimits';

const LOCAL_HEADER_SIZE = 30;
/** Deflate expands at most 1,032-fold, so one chunk unpacks to about 8 MB at most. */
const INFLATE_CHUNK_SIZE = 8 * 1024;

/**
 * Returns a function that unpacks an entry. The checksum is the slowest part of a restore, and
 * `file` is a private copy that does not change, so each entry is verified on its first read only.
 */
export function createEntryReader(file: RandomAccessFile) {
  const verifiedEntries = new Set<ZipEntry>();
  return async (entry: ZipEntry): Promise<Uint8Array> => {
    const bytes = await unpackEntry(file, entry);
    const isIntact =
      bytes.length === entry.unpackedSize &&
      (verifiedEntries.has(entry) || computeCrc32(bytes) === entry.crc);
    if (!isIntact) {
      throw new BackupError('corrupt', `Entry ${entry.path} does not match its size or CRC-32.`);
    }
    verifiedEntries.add(entry);
    return bytes;
  };
}

async function unpackEntry(file: RandomAccessFile, entry: ZipEntry): Promise<Uint8Array> {
  const { path, compressedSize, unpackedSize, localHeaderOffset } = entry;
  if (entry.isEncrypted) throw new BackupError('encrypted', `Entry ${path} is encrypted.`);
  assertWithinLimit(`Size of ${path}`, Math.max(compressedSize, unpackedSize), MAX_ENTRY_SIZE);

  const { view: header } = await readRange(file, localHeaderOffset, LOCAL_HEADER_SIZE);
  const pathSize = header.getUint16(26, true);
  const extraFieldSize = header.getUint16(28, true);
  const dataOffset = localHeaderOffset + LOCAL_HEADER_SIZE + pathSize + extraFieldSize;
  const { bytes: data } = await readRange(file, dataOffset, compressedSize);

  const isStored = entry.compressionMethod === COMPRESSION_METHODS.stored;
  return isStored ? data : inflateEntry(data, entry);
}

/** Stops as soon as the output passes the declared size, which makes `bytes.set` throw. */
function inflateEntry(data: Uint8Array, { path, unpackedSize }: ZipEntry): Uint8Array {
  const bytes = new Uint8Array(unpackedSize);
  let writtenCount = 0;
  const inflate = new Inflate((chunk) => {
    bytes.set(chunk, writtenCount);
    writtenCount += chunk.length;
  });
  try {
    for (let offset = 0; offset < data.length; offset += INFLATE_CHUNK_SIZE) {
      const chunkEnd = offset + INFLATE_CHUNK_SIZE;
      inflate.push(data.subarray(offset, chunkEnd), chunkEnd >= data.length);
    }
  } catch (cause) {
    throw new BackupError('corrupt', `Entry ${path} does not inflate to ${unpackedSize} bytes.`, {
      cause,
    });
  }
  return bytes.subarray(0, writtenCount);
}
