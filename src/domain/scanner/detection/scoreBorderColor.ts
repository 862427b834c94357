import { getDistance } from '../quadrilateral';
import type { Point, Quadrilateral, RgbaImage } from '../types';
import { BYTES_PER_PIXEL } from './computeGradients';

/** How far inside a side its colour is sampled, in pixels: just clear of the edge's blur. */
const SAMPLE_INSET = 2;
/** Where a side is sampled, as fractions of its length from a corner. */
const SAMPLE_FRACTIONS = [0.1, 0.2, 0.3, 0.4];
/** The relative difference at which two colours count as unrelated. */
const MAX_RELATIVE_DIFFERENCE = 0.25;
/** Added to the brightness, so that noise does not make two near-black colours unrelated. */
const BRIGHTNESS_OFFSET = 60;
/** The factor by which a corner between unrelated colours reduces the score. */
const MISMATCH_FACTOR = 0.6;

type Color = [red: number, green: number, blue: number];

/** Returns the mean colour near `corner` along the side to `end`, `inset` pixels to its right. */
function sampleSideColor(image: RgbaImage, corner: Point, end: Point, inset: number): Color {
  const length = getDistance(corner, end);
  const insetX = (inset * (corner.y - end.y)) / length;
  const insetY = (inset * (end.x - corner.x)) / length;
  const color: Color = [0, 0, 0];
  for (const fraction of SAMPLE_FRACTIONS) {
    const column = Math.floor(corner.x + fraction * (end.x - corner.x) + insetX);
    const row = Math.floor(corner.y + fraction * (end.y - corner.y) + insetY);
    const offset = (row * image.width + column) * BYTES_PER_PIXEL;
    color[0] += (image.data[offset] ?? 0) / SAMPLE_FRACTIONS.length;
    color[1] += (image.data[offset + 1] ?? 0) / SAMPLE_FRACTIONS.length;
    color[2] += (image.data[offset + 2] ?? 0) / SAMPLE_FRACTIONS.length;
  }
  return color;
}

function scoreCorner(image: RgbaImage, previous: Point, corner: Point, next: Point): number {
  const first = sampleSideColor(image, corner, previous, -SAMPLE_INSET);
  const second = sampleSideColor(image, corner, next, SAMPLE_INSET);
  const difference = Math.hypot(first[0] - second[0], first[1] - second[1], first[2] - second[2]);
  const brightness = BRIGHTNESS_OFFSET + Math.hypot(...first) + Math.hypot(...second);
  return MISMATCH_FACTOR ** Math.min(1, difference / brightness / MAX_RELATIVE_DIFFERENCE);
}

/**
 * Returns 1 if the colour just inside the outline continues around each corner. An outline that
 * takes one side from a shadow, the background or a printed frame scores less.
 */
export function scoreBorderColor(image: RgbaImage, [a, b, c, d]: Quadrilateral): number {
  return (
    scoreCorner(image, d, a, b) *
    scoreCorner(image, a, b, c) *
    scoreCorner(image, b, c, d) *
    scoreCorner(image, c, d, a)
  );
}
