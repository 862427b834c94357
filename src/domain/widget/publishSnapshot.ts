import type { WidgetHost, WidgetImageSource } from '@/domain/services/WidgetHost';

import type { WidgetSnapshot } from './WidgetSnapshot';

export interface WidgetContent {
  snapshot: WidgetSnapshot;
  /** A file name must change whenever its image does, because stored files are not copied again. */
  imageSourcesByFileName: Map<string, WidgetImageSource>;
}

/**
 * Makes the shared storage hold exactly `content`, then redraws the widgets. An image that fails
 * does not stop the others; the call rejects with its error afterwards.
 */
export async function publishSnapshot(host: WidgetHost, content: WidgetContent): Promise<void> {
  const { snapshot, imageSourcesByFileName } = content;
  const storedFileNames = await host.listImageFileNames();
  try {
    // Deleting comes first, so that a deleted deck's images go even when the disk is full.
    for (const fileName of storedFileNames) {
      if (!imageSourcesByFileName.has(fileName)) await host.deleteImage(fileName);
    }
    await host.writeSnapshot(snapshot);

    const errors: unknown[] = [];
    for (const [fileName, source] of imageSourcesByFileName) {
      if (storedFileNames.includes(fileName)) continue;
      await host.copyImage(source, fileName).catch((error) => errors.push(error));
    }
    if (errors.length > 0) throw errors[0];
  } finally {
    await host.reloadWidgets();
  }
}
