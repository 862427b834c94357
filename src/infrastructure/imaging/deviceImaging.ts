import { File } from 'expo-file-system';

import { createImaging } from './createImaging';
import { normalizePhoto } from './normalizePhoto';

export const deviceImaging = createImaging({
  loadSkia: async () => (await import('@shopify/react-native-skia')).Skia,
  normalizePhoto,
  readFile: (uri) => new File(uri).bytes(),
});
