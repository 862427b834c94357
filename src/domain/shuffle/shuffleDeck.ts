import { CARD_COUNT, CARD_NUMBERS } from '@/domain/entities/Card';

import { createMersenneTwister } from './createMersenneTwister';
import { shuffleItems } from './shuffleItems';

export const MIN_PASSES = 1;
export const MAX_PASSES = 20;
export const MAX_SEED = 4294967295;

export interface ShuffleParameters {
  seed: number;
  passes: number;
  cut: boolean;
}

/**
 * Returns the 36 card numbers from the top of the deck down. Stored seeds depend on this exact
 * sequence, which matches NumPy's `RandomState`, so it must never change.
 */
export function shuffleDeck({ seed, passes, cut }: ShuffleParameters): number[] {
  const nextUint32 = createMersenneTwister(seed);
  let order = CARD_NUMBERS;
  for (let pass = 0; pass < passes; pass++) order = shuffleItems(order, nextUint32);

  const cutIndex = cut ? nextUint32() % CARD_COUNT : 0;
  return [...order.slice(cutIndex), ...order.slice(0, cutIndex)];
}
