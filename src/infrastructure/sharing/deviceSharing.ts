import { shareAsync } from 'expo-sharing';

import type { Sharing } from '@/domain/services/Sharing';

export const deviceSharing: Sharing = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
