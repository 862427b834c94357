import { deflateSync, strToU8, Zip, type ZipInputFile } from 'fflate';

import { computeCrc32 } from './computeCrc32';
import { COMPRESSION_METHODS } from './ZipEntry';
import { assertWithinLimit, MAX_ENTRY_COUNT, MAX_ENTRY_SIZE, MAX_UNPACKED_SIZE } from './zipLimits';

/** Streams entries to `append`, one at a time. It enforces the limits that the reader enforces. */
export function createZipWriter(append: (bytes: Uint8Array) => Promise<void>) {
  const pendingChunks: Uint8Array[] = [];
  let entryCount = 0;
  let unpackedSize = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks() {
    for (const chunk of pendingChunks.splice(0)) await append(chunk);
  }

  function addEntry(path: string, bytes: Uint8Array, compression: number) {
    unpackedSize += bytes.length;
    assertWithinLimit(`Size of ${path}`, bytes.length, MAX_ENTRY_SIZE);
    assertWithinLimit('Unpacked size', unpackedSize, MAX_UNPACKED_SIZE);
    assertWithinLimit('Entry count', ++entryCount, MAX_ENTRY_COUNT);

    // Zip retains every entry until the end. A ZipDeflate would keep its buffers alive with it.
    const crc = computeCrc32(bytes);
    const entry: ZipInputFile = { filename: path, size: bytes.length, crc, compression };
    const data =
      compression === COMPRESSION_METHODS.deflate ? deflateSync(bytes, { level: 1 }) : bytes;
    zip.add(entry);
    entry.ondata?.(null, data as Uint8Array<ArrayBuffer>, true);
    return flushChunks();
  }

  return {
    addJson: (path: string, value: unknown) =>
      addEntry(path, strToU8(JSON.stringify(value)), COMPRESSION_METHODS.deflate),
    addUncompressed: (path: string, bytes: Uint8Array) =>
      addEntry(path, bytes, COMPRESSION_METHODS.stored),
    finish() {
      zip.end();
      return flushChunks();
    },
  };
}
