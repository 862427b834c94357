import type { createFakeExportFiles } from './createFakeExportFiles';

export function createFakeSharing(exportFiles: ReturnType<typeof createFakeExportFiles>) {
  const sharedFiles: { fileName: string; mimeType: string; bytes: Uint8Array }[] = [];
  return {
    sharedFiles,
    shareFile: jest.fn(async (uri: string, mimeType: string) => {
      const { fileName } = exportFiles.files.get(uri);
      sharedFiles.push({ fileName, mimeType, bytes: exportFiles.getBytes(uri) });
    }),
  };
}
