import { BackupError } from '../BackupError';

export const MAX_UNPACKED_SIZE = 2 * 1024 ** 3;
/** An entry is held in memory whole, so this bounds the memory of a backup or restore. */
export const MAX_ENTRY_SIZE = 32 * 1024 ** 2;
/** A count of 65,535 marks a ZIP64 archive. */
export const MAX_ENTRY_COUNT = 65_534;

export function assertWithinLimit(name: string, value: number, limit: number): void {
  if (value > limit) throw new BackupError('tooLarge', `${name} ${value} exceeds ${limit}.`);
}
