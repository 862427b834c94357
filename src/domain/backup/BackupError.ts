export type BackupErrorReason =
  | 'foreign'
  | 'truncated'
  | 'corrupt'
  | 'encrypted'
  | 'newerVersion'
  | 'tooLarge'
  | 'tooManyReadings'
  | 'unsafePath'
  | 'repeatedCard'
  | 'invalidRecord'
  | 'missingReference';

/** An archive that cannot be restored, or data that would produce one. */
export class BackupError extends Error {
  override name = 'Backup';

  constructor(
    readonly reason: BackupErrorReason,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
