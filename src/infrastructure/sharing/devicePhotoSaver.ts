import { File } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Linking, Platform } from 'react-native';

import type { PhotoSaver } from '@/domain/services/PhotoSaver';

import { toWriteError } from '../filesystem/writeFileAtomically';

const ANDROID_11_API_LEVEL = 30;

async function requestWritePermission(): Promise<boolean> {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_11_API_LEVEL) return true;
  const isWriteOnly = true;
  return (await requestPermissionsAsync(isWriteOnly)).granted;
}

export const devicePhotoSaver: PhotoSaver = {
  async saveImage(uri) {
    if (!(await requestWritePermission())) return 'denied';
    try {
      // Naming an album would need read access on iOS.
      await Asset.create(uri);
    } catch (error) {
      throw toWriteError(error, new File(uri).size);
    }
    return 'saved';
  },
  openSettings: () => Linking.openSettings(),
};
