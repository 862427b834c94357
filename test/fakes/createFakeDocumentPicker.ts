export function createFakeDocument(bytes: Uint8Array, name = 'backup.zip') {
  return {
    name,
    size: bytes.length,
    readBytes: jest.fn(async (offset: number, length: number) =>
      Uint8Array.from(bytes.subarray(offset, offset + length)),
    ),
    release: jest.fn(),
  };
}

/** The user cancels, unless a test gives `pickZipFile` a document to resolve to. */
export function createFakeDocumentPicker() {
  return { pickZipFile: jest.fn(async () => null) };
}
