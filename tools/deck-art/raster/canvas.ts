import type { Point } from '../geometry/math';

export const CARD_WIDTH = 750;
export const CARD_HEIGHT = 1050;
export const PIXEL_COUNT = CARD_WIDTH * CARD_HEIGHT;
export const CENTER_X = CARD_WIDTH / 2;
export const CARD_CENTER: Point = [CENTER_X, CARD_HEIGHT / 2];

/** The full card, wound anticlockwise: appending a clockwise path cuts a hole in it. */
export const CARD_PATH = `M0 0V${CARD_HEIGHT}H${CARD_WIDTH}V0Z`;

/** Returns one channel, in [0, 1], of an RGBA buffer. */
export function readChannel(rgba: Uint8Array, pixelIndex: number, channel: number): number {
  return (rgba[pixelIndex * 4 + channel] ?? 0) / 255;
}

/** Builds an RGB buffer. `shadePixel` writes three channels in [0, 1] into `color`. */
export function shadePixels(
  shadePixel: (x: number, y: number, pixelIndex: number, color: Float64Array) => void,
): Uint8ClampedArray {
  const pixels = new Uint8ClampedArray(PIXEL_COUNT * 3);
  const color = new Float64Array(3);
  for (let pixelIndex = 0; pixelIndex < PIXEL_COUNT; pixelIndex++) {
    shadePixel(pixelIndex % CARD_WIDTH, Math.floor(pixelIndex / CARD_WIDTH), pixelIndex, color);
    for (let channel = 0; channel < 3; channel++) {
      pixels[pixelIndex * 3 + channel] = (color[channel] ?? 0) * 255;
    }
  }
  return pixels;
}
