import { ExtensionStorage } from '@bacons/apple-targets';
import { Directory, Paths } from 'expo-file-system';

import application from '@/constants/application.json';
import type { WidgetHost } from '@/domain/services/WidgetHost';

import { createImageStore, IMAGE_DIRECTORY_NAME } from './createImageStore';

const SNAPSHOT_KEY = 'widgetSnapshot';

function getImageDirectory(): Directory {
  const container = Paths.appleSharedContainers[application.appGroupId];
  if (!container) throw new Error(`App Group ${application.appGroupId} has no container.`);
  return new Directory(container, IMAGE_DIRECTORY_NAME);
}

/** Writes to the App Group, where `SharedStorage` in targets/widget/ reads. */
export const iosWidgetHost: WidgetHost = {
  ...createImageStore(getImageDirectory),

  async writeSnapshot(snapshot) {
    const storage = new ExtensionStorage(application.appGroupId);
    // An object would be stored as Data, which the widget's `string(forKey:)` cannot read.
    const json = JSON.stringify(snapshot);
    storage.set(SNAPSHOT_KEY, json);
    // Without its native module, ExtensionStorage silently does nothing.
    if (storage.get(SNAPSHOT_KEY) !== json) {
      throw new Error(`App Group ${application.appGroupId} did not store ${SNAPSHOT_KEY}.`);
    }
  },

  reloadWidgets: async () => ExtensionStorage.reloadWidget(),
};
