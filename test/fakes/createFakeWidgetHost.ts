import type { WidgetImageSource } from '@/domain/services/WidgetHost';
import type { WidgetSnapshot } from '@/domain/widget/WidgetSnapshot';

export function createFakeWidgetHost() {
  const sourcesByFileName = new Map<string, WidgetImageSource>();
  const host = {
    sourcesByFileName,
    snapshot: null as WidgetSnapshot | null,
    /** While set, `copyImage` and `writeSnapshot` reject with it. */
    writeError: null as Error | null,
    listImageFileNames: async () => [...sourcesByFileName.keys()],
    copyImage: jest.fn(async (source: WidgetImageSource, fileName: string) => {
      if (host.writeError) throw host.writeError;
      sourcesByFileName.set(fileName, source);
    }),
    deleteImage: async (fileName: string) => void sourcesByFileName.delete(fileName),
    async writeSnapshot(snapshot: WidgetSnapshot) {
      if (host.writeError) throw host.writeError;
      host.snapshot = JSON.parse(JSON.stringify(snapshot));
    },
    reloadWidgets: jest.fn(async () => undefined),
  };
  return host;
}
