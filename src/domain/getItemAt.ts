/** Returns `items[index]` for an index that the caller knows to be in range. */
export function getItemAt<Item>(items: ArrayLike<Item>, index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index ${index} is outside an array of length ${items.length}.`);
  }
  return item;
}
