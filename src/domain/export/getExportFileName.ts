import { format } from 'date-fns/format';

import type { ExportedReading } from './ExportedReading';

/** At 4 bytes a code point, the whole name stays under the usual limit of 255 bytes. */
const MAX_TITLE_LENGTH = 50;
/** Anything but words and the punctuation that file systems and file URIs all accept. */
const UNSAFE_TEXT = /(?:[^\p{L}\p{M}\p{N},'’&()+×-]|\uFE0F)+/gu;

/** Returns a name such as `Box of Nine 2027-01-10.pdf`, dated by the reading's local date. */
export function getExportFileName(
  { title, createdAt }: Pick<ExportedReading, 'title' | 'createdAt'>,
  extension: 'pdf' | 'png',
): string {
  const safeTitle = title.normalize('NFC').replace(UNSAFE_TEXT, ' ').trim();
  const shortTitle = [...safeTitle].slice(0, MAX_TITLE_LENGTH).join('').trim();
  return `${shortTitle || 'Lenormand'} ${format(createdAt, 'yyyy-MM-dd')}.${extension}`;
}
