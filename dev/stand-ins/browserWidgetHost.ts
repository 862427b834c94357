import { Asset } from 'expo-asset';
import { createStore, del, entries, get, keys, set } from 'idb-keyval';

import { StorageFullError } from '@/domain/errors';
import type { WidgetHost } from '@/domain/services/WidgetHost';
import type { WidgetSnapshot } from '@/domain/widget/WidgetSnapshot';

import { isFaultEnabled } from '../faults';

export const WIDGET_CHANNEL_NAME = 'widget';

const imageStore = createStore('widget-images', 'files');
const snapshotStore = createStore('widget-snapshot', 'values');

/** Keeps the snapshot and its images in IndexedDB, where the frame's widget preview reads them. */
export const browserWidgetHost: WidgetHost = {
  listImageFileNames: () => keys<string>(imageStore),

  async copyImage(source, fileName) {
    const response = await fetch(Asset.fromModule(source).uri);
    await set(fileName, await response.blob(), imageStore);
  },

  deleteImage: (fileName) => del(fileName, imageStore),

  async writeSnapshot(snapshot) {
    if (isFaultEnabled('storageFull')) throw new StorageFullError();
    await set('json', JSON.stringify(snapshot), snapshotStore);
  },

  reloadWidgets: async () => new BroadcastChannel(WIDGET_CHANNEL_NAME).postMessage('reload'),
};

export interface SharedStorage {
  snapshot: WidgetSnapshot | null;
  imagesByFileName: Map<string, Blob>;
}

export async function readSharedStorage(): Promise<SharedStorage> {
  const json = await get<string>('json', snapshotStore);
  return {
    snapshot: json ? JSON.parse(json) : null,
    imagesByFileName: new Map(await entries<string, Blob>(imageStore)),
  };
}
