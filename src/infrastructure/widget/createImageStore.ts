import { Asset } from 'expo-asset';
import { File, type Directory } from 'expo-file-system';

import type { WidgetHost } from '@/domain/services/WidgetHost';

import { deleteIfPresent, writeFileAtomically } from '../filesystem/writeFileAtomically';

export const IMAGE_DIRECTORY_NAME = 'widget-images';

type ImageStore = Pick<WidgetHost, 'listImageFileNames' | 'copyImage' | 'deleteImage'>;

/** `getDirectory` is called on use, so that a missing App Group fails an update and not the app. */
export function createImageStore(getDirectory: () => Directory): ImageStore {
  return {
    async listImageFileNames() {
      const directory = getDirectory();
      return directory.exists ? directory.list().map(({ name }) => name) : [];
    },
    async copyImage(source, fileName) {
      const uri = typeof source === 'string' ? source : await getAssetFileUri(source);
      await writeFileAtomically(new File(getDirectory(), fileName), await new File(uri).bytes());
    },
    deleteImage: async (fileName) => deleteIfPresent(new File(getDirectory(), fileName)),
  };
}

async function getAssetFileUri(assetId: number): Promise<string> {
  // In an Android release, `fromModule` marks an image as downloaded, with a drawable resource name
  // as its `localUri`. A new `Asset` lacks that mark, so it extracts the resource to a file.
  const { name, type, hash, uri } = Asset.fromModule(assetId);
  const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
  if (!localUri) throw new Error(`Asset ${uri} has no local file.`);
  return localUri;
}
