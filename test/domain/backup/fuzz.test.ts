import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { BackupError } from '@/domain/backup/BackupError';
import {
  createDevice,
  editJsonEntry,
  restoreArchive,
  validateArchive,
} from '@test/support/backupArchives';
import { readDeviceState } from '@test/support/deviceState';

const ARCHIVE = Uint8Array.from(readFileSync('test/fixtures/backup-v1.zip'));

/** Returns the restored state, or null when validation refuses with a `BackupError`. */
async function restoreIfValid(bytes: Uint8Array) {
  try {
    await validateArchive(bytes);
  } catch (error) {
    if (error instanceof BackupError) return null;
    throw error;
  }
  const device = await createDevice();
  await restoreArchive(device, bytes);
  return readDeviceState(device);
}

function listFields(value): [object, string][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.keys(value).flatMap((key) => [[value, key], ...listFields(value[key])]);
}

test('refuses arbitrary bytes with a BackupError', async () => {
  await fc.assert(
    fc.asyncProperty(fc.uint8Array({ maxLength: 200 }), async (bytes) => {
      await expect(validateArchive(bytes)).rejects.toBeInstanceOf(BackupError);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('refuses every prefix of a backup as truncated', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(ARCHIVE.length - 1), async (length) => {
      const validation = validateArchive(ARCHIVE.slice(0, length));
      await expect(validation).rejects.toMatchObject({ reason: 'truncated' });
    }),
    { seed: 2, numRuns: 200 },
  );
});

test('a backup with changed bytes is refused, or restores the original data', async () => {
  const originalState = await restoreIfValid(ARCHIVE);
  const byteChange = fc.tuple(fc.noBias(fc.nat(ARCHIVE.length - 1)), fc.nat(255));
  await fc.assert(
    fc.asyncProperty(fc.array(byteChange, { minLength: 1, maxLength: 3 }), async (changes) => {
      const bytes = ARCHIVE.slice();
      for (const [offset, byte] of changes) bytes[offset] = byte;
      expect([null, originalState]).toContainEqual(await restoreIfValid(bytes));
    }),
    { seed: 3, numRuns: 500 },
  );
});

test('a backup with any one field replaced is refused, or restores without an error', async () => {
  const paths = fc.constantFrom('manifest.json', 'records.json', 'readings/0001.json');
  const values = fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.nat(40), fc.constant(undefined));
  await fc.assert(
    fc.asyncProperty(paths, fc.nat(), values, async (path, fieldNumber, replacement) => {
      const bytes = editJsonEntry(ARCHIVE, path, (value) => {
        const fields = listFields(value);
        const [parent, key] = fields[fieldNumber % fields.length];
        parent[key] = replacement;
      });
      await expect(restoreIfValid(bytes)).resolves.toBeDefined();
    }),
    { seed: 4, numRuns: 300 },
  );
});
