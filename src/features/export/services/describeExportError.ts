import { StorageFullError } from '@/domain/errors';
import { errorStrings } from '@/strings/errors';

export function describeExportError(error: Error, otherMessage: string): string {
  return error instanceof StorageFullError ? errorStrings.storageFull : otherMessage;
}
