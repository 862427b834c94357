import { BackupError } from '@/domain/backup/BackupError';
import { StorageFullError } from '@/domain/errors';
import { backupFailureStrings, backupStrings, refusalStrings } from '@/strings/backup';
import { errorStrings } from '@/strings/errors';

export function describeBackupError(error: Error): string {
  if (error instanceof StorageFullError) return errorStrings.storageFull;
  const reasonMessage = error instanceof BackupError ? backupFailureStrings[error.reason] : null;
  return reasonMessage ?? backupStrings.backupFailed;
}

export function describeValidationError(error: Error): { title: string; message: string } {
  if (error instanceof BackupError) return refusalStrings[error.reason];
  return error instanceof StorageFullError ? refusalStrings.storageFull : refusalStrings.unreadable;
}

export function describeRestoreError(error: Error): string {
  const cause =
    error instanceof StorageFullError ? errorStrings.storageFull : backupStrings.restoreFailed;
  return `${cause} ${backupStrings.nothingChanged}`;
}
