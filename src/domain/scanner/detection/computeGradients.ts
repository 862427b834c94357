import type { RgbaImage, Size } from '../types';

export const BYTES_PER_PIXEL = 4;
const COLOR_CHANNELS = [0, 1, 2];

/** Per-pixel Sobel responses. A step of one colour level has a magnitude of 4. */
export interface Gradients extends Size {
  horizontal: Int16Array;
  vertical: Int16Array;
  squaredMagnitudes: Int32Array;
}

/** Slides the Sobel window along `row`, and overwrites the gradients that `channel` exceeds. */
function applySobelToRow(image: RgbaImage, channel: number, row: number, gradients: Gradients) {
  const { data, width } = image;
  const { horizontal, vertical, squaredMagnitudes } = gradients;
  const rowBytes = width * BYTES_PER_PIXEL;
  const firstIndex = row * width;
  let offset = row * rowBytes + channel;
  let leftSum = 0;
  let centerSum = 0;
  let leftDifference = 0;
  let centerDifference = 0;

  for (let index = firstIndex - 1, end = index + width; index < end; index++) {
    const above = data[offset - rowBytes] ?? 0;
    const below = data[offset + rowBytes] ?? 0;
    const rightSum = above + (data[offset] ?? 0) * 2 + below;
    const rightDifference = below - above;
    const x = rightSum - leftSum;
    const y = leftDifference + centerDifference * 2 + rightDifference;
    const squaredMagnitude = x * x + y * y;
    if (index > firstIndex && squaredMagnitude > (squaredMagnitudes[index] ?? 0)) {
      squaredMagnitudes[index] = squaredMagnitude;
      horizontal[index] = x;
      vertical[index] = y;
    }
    leftSum = centerSum;
    centerSum = rightSum;
    leftDifference = centerDifference;
    centerDifference = rightDifference;
    offset += BYTES_PER_PIXEL;
  }
}

/**
 * Returns the gradient of the strongest colour channel at each pixel, so that two colours of equal
 * luminance still form an edge. The outermost pixels have a zero gradient.
 */
export function computeGradients(image: RgbaImage): Gradients {
  const { width, height } = image;
  const gradients: Gradients = {
    width,
    height,
    horizontal: new Int16Array(width * height),
    vertical: new Int16Array(width * height),
    squaredMagnitudes: new Int32Array(width * height),
  };
  for (const channel of COLOR_CHANNELS) {
    for (let row = 1; row < height - 1; row++) {
      applySobelToRow(image, channel, row, gradients);
    }
  }
  return gradients;
}
