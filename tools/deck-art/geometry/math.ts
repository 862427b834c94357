export type Point = readonly [x: number, y: number];

export function clamp(value: number, minimum = 0, maximum = 1): number {
  return value < minimum ? minimum : value > maximum ? maximum : value;
}

export function interpolate(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** `angle` is in degrees, clockwise from the positive x axis. */
export function getPolarPoint([x, y]: Point, radius: number, angle: number): Point {
  return [x + radius * Math.cos(toRadians(angle)), y + radius * Math.sin(toRadians(angle))];
}

/** Calls `createItem` `count` times and flattens the results by one level. */
export function repeat<Item>(count: number, createItem: (index: number) => Item | Item[]): Item[] {
  return Array.from({ length: count }, (_, index) => index).flatMap(createItem);
}

/** Returns `items[index]`, with `index` wrapped into the bounds of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(Math.floor(index) % items.length);
  if (item === undefined) throw new Error('items must not be empty.');
  return item;
}
