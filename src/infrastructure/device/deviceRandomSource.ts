import { getRandomBytes, randomUUID } from 'expo-crypto';

import type { RandomSource } from '@/domain/services/RandomSource';

export const deviceRandomSource: RandomSource = {
  createSeed() {
    const bytes = getRandomBytes(4);
    return new DataView(bytes.buffer, bytes.byteOffset).getUint32(0);
  },
  createId: randomUUID,
};
