export function createFakeExportFiles() {
  /** Partial and finished files, by URI. */
  const files = new Map<string, { fileName: string; chunks: Uint8Array[] }>();
  let createdCount = 0;
  const exportFiles = {
    files,
    /** While set, `append` rejects with it. */
    writeError: null as Error | null,
    getBytes: (uri: string) => new Uint8Array(Buffer.concat(files.get(uri).chunks)),
    async createFile(fileName: string) {
      const uri = `file:///cache/exports/${++createdCount}/${encodeURIComponent(fileName)}`;
      const chunks: Uint8Array[] = [];
      files.set(uri, { fileName, chunks });
      return {
        async append(bytes: Uint8Array) {
          if (exportFiles.writeError) throw exportFiles.writeError;
          chunks.push(bytes.slice());
        },
        finish: async () => uri,
        discard: async () => void files.delete(uri),
      };
    },
    deleteAll: async () => files.clear(),
  };
  return exportFiles;
}
