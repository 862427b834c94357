import type { Shape } from '../drawing/shape';
import { clamp, interpolate } from '../geometry/math';
import { sampleNoise } from '../geometry/random';
import { CARD_WIDTH, readChannel, shadePixels } from '../raster/canvas';
import { parseColor } from '../raster/color';
import { type Paint, rasterizeMarkup, serializeShapes } from '../raster/rasterize';
import { computeSurface, type Surface } from '../raster/surface';
import { getInk } from './inks';

const MAX_HEIGHT = 70;
const MAX_FINE_LINE_WIDTH = 2;
const EDGE_OFFSETS = [-2, 2, -2 * CARD_WIDTH, 2 * CARD_WIDTH];
const PAPER = parseColor(getInk({ color: 'paper' }).color);
const NAVY = parseColor(getInk({ color: 'navy' }).color);

/** A fine ink line prints in the shadow ink of whatever is below it. */
function isFineLine({ color, carnivalInk, strokeWidth = Infinity }: Shape): boolean {
  return color === 'ink' && !carnivalInk && strokeWidth <= MAX_FINE_LINE_WIDTH;
}

function renderPlate(shapes: Shape[], plate: 'color' | 'shadow'): Uint8Array {
  const selectPaint = (shape: Shape): Paint | undefined =>
    isFineLine(shape) ? undefined : { color: getInk(shape)[plate], opacity: shape.opacity };
  return rasterizeMarkup(serializeShapes(shapes, selectPaint), '#ffffff');
}

function computeTone(shape: Shape, surface: Surface, pixel: number, y: number): number {
  if (shape.texture === 'sky') return (shape.flatTone ?? 0) * clamp((y - 440) / 360);
  const formTone = shape.flatTone ?? 1.25 * ((surface.shade[pixel] ?? 0) - 0.22);
  const tone = formTone + 0.55 * (surface.shadow[pixel] ?? 0);
  return shape.halfShading ? 0.62 * tone : tone;
}

/** Renders `shapes` as a risograph print: flat inks, with a grainy second ink for shadows. */
export function renderRisograph(shapes: Shape[]): Uint8ClampedArray {
  const surface = computeSurface(shapes, MAX_HEIGHT);
  const colorPlate = renderPlate(shapes, 'color');
  const shadowPlate = renderPlate(shapes, 'shadow');
  const lineMask = rasterizeMarkup(
    serializeShapes(shapes, (shape) => ({ color: isFineLine(shape) ? '#ffffff' : '#000000' })),
    '#000000',
  );
  const inks = shapes.map(getInk);

  const countSameInkOccluders = (pixel: number, shapeIndex: number) => {
    let count = 0;
    for (const offset of EDGE_OFFSETS) {
      const neighborIndex = surface.shapeIndices[pixel + offset] ?? -1;
      if (neighborIndex > shapeIndex && inks[neighborIndex] === inks[shapeIndex]) count++;
    }
    return count;
  };

  return shadePixels((x, y, pixel, color) => {
    const shapeIndex = surface.shapeIndices[pixel] ?? -1;
    const shape = shapes[shapeIndex];
    let tone = 0;
    if (shape) {
      tone = computeTone(shape, surface, pixel, y);
      if (shape.flatTone !== 0) tone += 0.5 * countSameInkOccluders(pixel, shapeIndex);
    }
    const grain = sampleNoise((0.8 * x + 0.6 * y) / 1.35, (0.8 * y - 0.6 * x) / 1.35);
    const line = readChannel(lineMask, pixel, 0);
    const shadow = Math.max(
      line,
      clamp(3.2 * (tone - 0.44 - 0.46 * grain) + 0.5) * clamp(9 * tone),
    );
    const fleck = 0.5 * clamp(9 * (sampleNoise(x / 1.7 + 99, y / 1.7) * grain - 0.66));
    for (let channel = 0; channel < 3; channel++) {
      const ink = interpolate(
        readChannel(colorPlate, pixel, channel),
        interpolate(readChannel(shadowPlate, pixel, channel), NAVY[channel] ?? 0, 0.28 * line),
        shadow,
      );
      color[channel] = interpolate(ink, PAPER[channel] ?? 1, fleck);
    }
  });
}
