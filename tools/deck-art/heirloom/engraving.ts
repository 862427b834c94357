import { isOutlinedFill, type Shape } from '../drawing/shape';
import { clamp, interpolate } from '../geometry/math';
import { sampleNoise } from '../geometry/random';
import { CARD_HEIGHT, CARD_WIDTH, readChannel, shadePixels } from '../raster/canvas';
import { formatColor, parseColor } from '../raster/color';
import { getHatchDirection, type HatchDirection, sampleHatching } from '../raster/hatching';
import { type Paint, rasterizeMarkup, serializeShapes } from '../raster/rasterize';
import { computeSurface, LEVEL_SHADE, type Surface } from '../raster/surface';
import { INK, PAPER, resolveColor } from './palette';

const MAX_HEIGHT = 150;
const HATCH_PERIOD = 4.4;
const MAX_HATCH_COVERAGE = 0.56;
const CROSS_HATCH_TONE = 0.42;
const HORIZON_Y = 720;
const INK_CHANNELS = parseColor(INK);
const PAPER_CHANNELS = parseColor(PAPER);

function getInkOpacity({ depth = 0 }: Shape): number {
  return 1 - 0.72 * depth;
}

function isInkLine(shape: Shape): boolean {
  return shape.color === 'ink' && shape.strokeWidth !== undefined;
}

function selectColorPaint(shape: Shape): Paint | undefined {
  const { color, opacity, gradient, glow } = shape;
  return isInkLine(shape) ? undefined : { color: resolveColor(color), opacity, gradient, glow };
}

/** Red is the line ink. Green is 1 where hatching may be printed. */
function selectInkPaint(shape: Shape): Paint | undefined {
  const color = formatColor([getInkOpacity(shape), 1, 0]);
  if (isInkLine(shape)) return { color, opacity: shape.opacity };
  if (shape.opacity !== undefined) return undefined;
  if (!isOutlinedFill(shape)) return { color: shape.strokeWidth ? '#006000' : '#00ff00' };
  const width = interpolate(1.6, 0.8, shape.depth ?? 0);
  return { color: '#00ff00', outline: { color, width, offset: width * 0.3 } };
}

function computeTone(shape: Shape, surface: Surface, pixel: number, y: number): number {
  if (shape.texture === 'sky') return (shape.flatTone ?? 0) * clamp(1.1 - y / HORIZON_Y);
  const formTone = shape.flatTone ?? 0.7 * ((surface.shade[pixel] ?? 0) - 0.17);
  const tone = formTone + 0.27 * (surface.shadow[pixel] ?? 0);
  if (shape.color === 'skin') return 0.5 * tone - 0.2;
  return shape.halfShading || shape.color === 'white' ? 0.56 * tone - 0.02 : tone;
}

function computeHatching(
  shape: Shape,
  { cosine, sine }: HatchDirection,
  x: number,
  y: number,
  hatchOffset: number,
  baseTone: number,
): number {
  const along = x * cosine + y * sine;
  let across = y * cosine - x * sine + hatchOffset;
  let tone = baseTone * (1 + 0.22 * sampleNoise(along / 14, across / 4));
  if (shape.texture === 'fur') {
    across += 1.7 * sampleNoise(along / 15, across / 7);
    tone += 0.2 * sampleNoise(along / 9 + 40, across / 2.6);
  } else if (shape.texture === 'leaf') {
    across += 2.4 * sampleNoise(x / 5, y / 5);
    tone += 0.2 * sampleNoise(x / 3.4 + 40, y / 3.4);
  } else if (shape.texture === 'grain') {
    across += 5 * sampleNoise(along / 90, across / 22);
    tone += 0.16 * sampleNoise(along / 34 + 40, across / 4);
  }
  return Math.max(
    sampleHatching(across, HATCH_PERIOD, Math.min(tone, MAX_HATCH_COVERAGE)),
    sampleHatching(0.8 * along + 0.6 * across, HATCH_PERIOD, 0.8 * (tone - CROSS_HATCH_TONE)),
  );
}

/** Paper grain, and edges that are browned with age. */
function computePaperDensity(x: number, y: number): number {
  const edgeDistance = Math.min(x, y, CARD_WIDTH - x, CARD_HEIGHT - y);
  const grain = 0.12 * sampleNoise(x / 2.4, y / 2.4) + 0.14 * sampleNoise(x / 34, y / 34);
  return 1.05 + grain + 1.3 * clamp(1 - edgeDistance / 56) ** 2;
}

/** Renders `shapes` as a hand-coloured engraving. `overlayMarkup` is SVG drawn over the colours. */
export function renderEngraving(shapes: Shape[], overlayMarkup = ''): Uint8ClampedArray {
  const surface = computeSurface(shapes, MAX_HEIGHT);
  const colorMarkup = serializeShapes(shapes, selectColorPaint);
  const colors = rasterizeMarkup(colorMarkup + overlayMarkup, '#ffffff');
  const inkMask = rasterizeMarkup(serializeShapes(shapes, selectInkPaint), '#00ff00');
  const directions = shapes.map(getHatchDirection);

  return shadePixels((x, y, pixel, color) => {
    const shapeIndex = surface.shapeIndices[pixel] ?? -1;
    const shape = shapes[shapeIndex];
    const direction = directions[shapeIndex];
    let ink = readChannel(inkMask, pixel, 0);
    let density = 1 + 0.1 * sampleNoise(x / 46, y / 40) + 0.06 * sampleNoise(x / 11 + 90, y / 9);
    if (shape && direction) {
      const tone = computeTone(shape, surface, pixel, y);
      const hatchOffset = surface.hatchOffsets[pixel] ?? 0;
      const hatching = computeHatching(shape, direction, x, y, hatchOffset, tone);
      ink = Math.max(ink, 0.88 * hatching * getInkOpacity(shape) * readChannel(inkMask, pixel, 1));
      density +=
        (shape.color === 'skin' ? 0.5 : 0.72) * ((surface.shade[pixel] ?? 0) - LEVEL_SHADE);
      density += 0.16 * (surface.shadow[pixel] ?? 0);
    }
    const paperDensity = computePaperDensity(x, y);
    for (let channel = 0; channel < 3; channel++) {
      const wash = readChannel(colors, pixel, channel) ** density;
      const printed = interpolate(wash, INK_CHANNELS[channel] ?? 0, ink);
      color[channel] = printed * (PAPER_CHANNELS[channel] ?? 1) ** paperDensity;
    }
  });
}
