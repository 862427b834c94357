export class StorageFullError extends Error {
  override name = 'StorageFull';

  constructor(options?: ErrorOptions) {
    super('The device has no free space for the write.', options);
  }
}

export class NewerDatabaseError extends Error {
  override name = 'NewerDatabase';

  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database version ${storedVersion} exceeds supported version ${supportedVersion}.`);
  }
}

export class UnreadableImageError extends Error {
  override name = 'UnreadableImage';

  constructor(uri: string, options?: ErrorOptions) {
    super(`The file at ${uri} could not be decoded as an image.`, options);
  }
}
