import { z } from 'zod';

import { BackupError } from './BackupError';
import { assertReadingCount, FORMAT_NAME, FORMAT_VERSION } from './backupFormat';
import { countSchema, parseRecord, timestampSchema } from './fieldSchemas';

/** The fields that every version of the format keeps. */
const signatureSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().min(1) });

const manifestSchema = signatureSchema.extend({
  createdAt: timestampSchema,
  readingCount: countSchema,
  imageFileCount: countSchema,
});

export type Manifest = z.infer<typeof manifestSchema>;

export function parseManifest(value: unknown): Manifest {
  const signature = signatureSchema.safeParse(value).data;
  if (!signature) throw new BackupError('foreign', `The manifest is not of ${FORMAT_NAME}.`);
  if (signature.version > FORMAT_VERSION) {
    throw new BackupError(
      'newerVersion',
      `Format version ${signature.version} exceeds supported version ${FORMAT_VERSION}.`,
    );
  }
  const manifest = parseRecord(manifestSchema, value);
  assertReadingCount(manifest.readingCount);
  return manifest;
}
