// fflate's streaming Unzip exposes no checksums, and ends an entry at any bytes that resemble a zip
// signature, which a JPEG can contain. The central directory gives exact sizes and checksums.
// Field offsets are those of PKWARE's APPNOTE.TXT, sections 4.3.12 and 4.3.16.
import { strFromU8 } from 'fflate';

import type { RandomAccessFile } from '@/domain/services/DocumentPicker';

import { BackupError } from '../BackupError';
import { readRange } from './readRange';
import type { ZipEntry } from './ZipEntry';
import { assertWithinLimit, MAX_ENTRY_COUNT, MAX_ENTRY_SIZE, MAX_UNPACKED_SIZE } from './zipLimits';

const LOCAL_HEADER_SIGNATURE = 'PK\x03\x04';
const DIRECTORY_HEADER_SIGNATURE = 0x02014b50;
const DIRECTORY_HEADER_SIZE = 46;
const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_SIZE = 22;
const MAX_COMMENT_SIZE = 65_535;

/** Lists the entries without unpacking any. Rejects an oversized archive and an unsafe path. */
export async function readZipDirectory(file: RandomAccessFile): Promise<ZipEntry[]> {
  const { entryCount, directorySize, directoryOffset } = await readEndRecord(file);
  assertWithinLimit('Entry count', entryCount, MAX_ENTRY_COUNT);
  assertWithinLimit('Directory offset', directoryOffset, MAX_UNPACKED_SIZE + MAX_ENTRY_SIZE);
  assertWithinLimit('Directory size', directorySize, MAX_ENTRY_SIZE);

  const entries = parseDirectory(await readRange(file, directoryOffset, directorySize));
  if (entries.length !== entryCount) {
    throw new BackupError('corrupt', `Expected ${entryCount} entries, found ${entries.length}.`);
  }

  const unpackedSize = entries.reduce((sum, entry) => sum + entry.unpackedSize, 0);
  assertWithinLimit('Unpacked size', unpackedSize, MAX_UNPACKED_SIZE);
  for (const { path } of entries) assertSafePath(path);
  return entries;
}

async function readEndRecord(file: RandomAccessFile) {
  const tailSize = Math.min(file.size, END_RECORD_SIZE + MAX_COMMENT_SIZE);
  const { view } = await readRange(file, file.size - tailSize, tailSize);
  for (let offset = tailSize - END_RECORD_SIZE; offset >= 0; offset--) {
    const isEndRecord =
      view.getUint32(offset, true) === END_RECORD_SIGNATURE &&
      offset + END_RECORD_SIZE + view.getUint16(offset + 20, true) <= tailSize;
    if (isEndRecord) {
      return {
        entryCount: view.getUint16(offset + 10, true),
        directorySize: view.getUint32(offset + 12, true),
        directoryOffset: view.getUint32(offset + 16, true),
      };
    }
  }

  const { bytes } = await readRange(file, 0, Math.min(file.size, LOCAL_HEADER_SIGNATURE.length));
  const startsAsZip = LOCAL_HEADER_SIGNATURE.startsWith(String.fromCharCode(...bytes));
  throw new BackupError(startsAsZip ? 'truncated' : 'foreign', 'The file has no zip end record.');
}

function parseDirectory({ bytes, view }: { bytes: Uint8Array; view: DataView }): ZipEntry[] {
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (
    offset + DIRECTORY_HEADER_SIZE <= bytes.length &&
    view.getUint32(offset, true) === DIRECTORY_HEADER_SIGNATURE
  ) {
    const pathOffset = offset + DIRECTORY_HEADER_SIZE;
    const pathEnd = pathOffset + view.getUint16(offset + 28, true);
    entries.push({
      path: strFromU8(bytes.subarray(pathOffset, pathEnd)),
      isEncrypted: (view.getUint16(offset + 8, true) & 1) === 1,
      compressionMethod: view.getUint16(offset + 10, true),
      crc: view.getUint32(offset + 16, true),
      compressedSize: view.getUint32(offset + 20, true),
      unpackedSize: view.getUint32(offset + 24, true),
      localHeaderOffset: view.getUint32(offset + 42, true),
    });
    const extraFieldSize = view.getUint16(offset + 30, true);
    const commentSize = view.getUint16(offset + 32, true);
    offset = pathEnd + extraFieldSize + commentSize;
  }
  return entries;
}

function assertSafePath(path: string): void {
  const isAbsolute = /^([/\\]|[a-z]:)/i.test(path);
  if (isAbsolute || path.split(/[/\\]/).includes('..')) {
    throw new BackupError('unsafePath', `Entry path ${path} is outside the archive.`);
  }
}
