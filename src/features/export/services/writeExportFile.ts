import type { ExportFiles } from '@/domain/services/ExportFiles';

/** Writes the whole file or nothing, and returns its URI. */
export async function writeExportFile(
  exportFiles: ExportFiles,
  fileName: string,
  bytes: Uint8Array,
): Promise<string> {
  const writer = await exportFiles.createFile(fileName);
  try {
    await writer.append(bytes);
    return await writer.finish();
  } catch (error) {
    await writer.discard();
    throw error;
  }
}
