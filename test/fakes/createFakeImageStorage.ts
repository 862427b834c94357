export function createFakeImageStorage() {
  const files = new Map<string, Uint8Array>();
  const storage = {
    files,
    /** While set, `writeFile` rejects with it. */
    writeError: null as Error | null,
    getUri: (fileName: string) => `file:///documents/deck-images/${fileName}`,
    listFileNames: async () => [...files.keys()],
    async readFile(fileName: string) {
      const bytes = files.get(fileName);
      if (!bytes) throw new Error(`File ${fileName} does not exist.`);
      return bytes;
    },
    async writeFile(fileName: string, bytes: Uint8Array) {
      if (storage.writeError) throw storage.writeError;
      files.set(fileName, bytes);
    },
    deleteFile: async (fileName: string) => void files.delete(fileName),
    deleteAll: async () => files.clear(),
  };
  return storage;
}
