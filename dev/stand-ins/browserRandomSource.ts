import { getItemAt } from '@/domain/getItemAt';
import type { RandomSource } from '@/domain/services/RandomSource';

export const browserRandomSource: RandomSource = {
  createSeed: () => getItemAt(crypto.getRandomValues(new Uint32Array(1)), 0),
  createId: () => crypto.randomUUID(),
};
