import type { Locator } from '@playwright/test';

/** Drags from the centre of `locator` by the given number of pixels. */
export async function dragBy(locator: Locator, offsetX: number, offsetY: number) {
  const { mouse } = locator.page();
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await mouse.down();
  await mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, { steps: 12 });
  await mouse.up();
}
