import { getItemAt } from '@/domain/getItemAt';

import type { Uint32Generator } from './createMersenneTwister';

/** Returns a copy of `items` after one Fisher–Yates pass. */
export function shuffleItems<Item>(items: readonly Item[], nextUint32: Uint32Generator): Item[] {
  const order = [...items];
  for (let index = order.length - 1; index > 0; index--) {
    const swapIndex = drawInteger(index, nextUint32);
    const item = getItemAt(order, index);
    order[index] = getItemAt(order, swapIndex);
    order[swapIndex] = item;
  }
  return order;
}

/** Draws uniformly from 0 to `maximum` by masked rejection, which has no modulo bias. */
function drawInteger(maximum: number, nextUint32: Uint32Generator): number {
  const mask = 0xffffffff >>> Math.clz32(maximum);
  let value = nextUint32() & mask;
  while (value > maximum) value = nextUint32() & mask;
  return value;
}
