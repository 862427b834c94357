import { isOutlinedFill, type Shape } from '../drawing/shape';
import { clamp, interpolate } from '../geometry/math';
import { sampleFractalNoise, sampleNoise } from '../geometry/random';
import { CENTER_X, readChannel, shadePixels } from '../raster/canvas';
import { parseColor } from '../raster/color';
import { getHatchDirection, sampleHatching } from '../raster/hatching';
import { type Paint, rasterizeMarkup, serializeShapes } from '../raster/rasterize';
import { computeSurface, LEVEL_SHADE } from '../raster/surface';
import { getTone } from './tones';

const MAX_HEIGHT = 30;
const GAP_WIDTH = 7;
const NIGHT = parseColor('#090d22');
const FOIL_RAMP = ['#5e3c18', '#a87632', '#daae58', '#f3d78c', '#fff6d2'].map(parseColor);

interface FoilArtwork {
  /** Shapes with relief. */
  subject: Shape[];
  /** Flat foil behind the subject. A shape with the colour `night` erases foil. */
  ornaments: Shape[];
  glowColor: string;
  glowCenterY: number;
  seed: number;
}

/** Red is foil coverage, green inverts that coverage, and blue marks bright foil. */
function selectSubjectPaint(shape: Shape): Paint {
  if (shape.color === 'ink' && !shape.nocturneTone) return { color: '#000000', opacity: 0 };
  const tone = getTone(shape);
  const color = { bright: '#ff00ff', mid: '#ff0000', dark: '#000000' }[tone];
  if (!isOutlinedFill(shape)) return { color };
  const outline =
    tone === 'dark' ? { color: '#ff0000', width: 1.9 } : { color: '#000', width: 1.5 };
  return { color, outline };
}

/** Red marks ink details, which print as the inverse of what is below them. Green marks fills. */
function selectDetailPaint(shape: Shape): Paint | undefined {
  if (shape.color === 'ink' && !shape.nocturneTone) return { color: '#ffff00' };
  return { color: '#00ff00' };
}

function renderOrnamentMask({ subject, ornaments }: FoilArtwork): Uint8Array {
  const foil = serializeShapes(ornaments, ({ color, opacity }) => ({
    color: color === 'night' ? '#000000' : '#ff0000',
    opacity,
  }));
  const silhouette = subject.filter(({ clipPaths }) => !clipPaths);
  const gap = serializeShapes(silhouette, () => ({
    color: '#000000',
    outline: { color: '#000000', width: GAP_WIDTH },
  }));
  return rasterizeMarkup(foil + gap, '#000000');
}

function sampleFoil(level: number, channel: number): number {
  const position = clamp(level, 0, 0.999) * (FOIL_RAMP.length - 1);
  const index = Math.floor(position);
  const start = FOIL_RAMP[index]?.[channel] ?? 0;
  return interpolate(start, FOIL_RAMP[index + 1]?.[channel] ?? 0, position - index);
}

function computeGlow(x: number, y: number, { glowCenterY, seed }: FoilArtwork): number {
  const distance = Math.sqrt((x - CENTER_X) ** 2 + (0.82 * (y - glowCenterY)) ** 2);
  const cloud = sampleFractalNoise(x / 150 + seed * 7, y / 120);
  return clamp(1.2 - distance / 450, 0.06, 1.2) * (1 + 0.55 * cloud);
}

/** Renders `artwork` as embossed gold foil on a night sky. */
export function renderFoil(artwork: FoilArtwork): Uint8ClampedArray {
  const { subject, seed } = artwork;
  const surface = computeSurface(subject, MAX_HEIGHT);
  const subjectMask = rasterizeMarkup(serializeShapes(subject, selectSubjectPaint), '#000000');
  const detailMask = rasterizeMarkup(serializeShapes(subject, selectDetailPaint), '#000000');
  const ornamentMask = renderOrnamentMask(artwork);
  const directions = subject.map(getHatchDirection);
  const isDark = subject.map((shape) => getTone(shape) === 'dark');
  const glowChannels = parseColor(artwork.glowColor);

  return shadePixels((x, y, pixel, color) => {
    const shapeIndex = surface.shapeIndices[pixel] ?? -1;
    const shape = subject[shapeIndex];
    const direction = directions[shapeIndex];
    let coverage = readChannel(subjectMask, pixel, 0);
    let level = 0.56 + 0.13 * Math.sin((0.7 * x + y) / 120 + seed);
    level += 0.2 * readChannel(subjectMask, pixel, 2) + 0.03 * sampleNoise(x / 1.6, y / 1.6);

    if (shape && direction) {
      const shade = surface.shade[pixel] ?? 0;
      const across =
        y * direction.cosine - x * direction.sine + 0.7 * (surface.heightMap[pixel] ?? 0);
      const formTone = (shape.flatTone ?? shade - LEVEL_SHADE) * (shape.halfShading ? 0.55 : 1);
      const tone = formTone + 0.34 * (surface.shadow[pixel] ?? 0);
      if (isDark[shapeIndex]) {
        const highlight = shape.flatTone === undefined ? 0.1 - 1.1 * tone : 0;
        coverage = Math.max(coverage, 0.9 * sampleHatching(across, 5.5, highlight));
      } else {
        const texture = shape.texture ? 0.2 * sampleNoise(across / 2.6, (x + y) / 15) : 0;
        const engraving = shape.color === 'skin' ? 0 : 0.7 * (tone - 0.08) + texture;
        coverage *= 1 - 0.9 * sampleHatching(across, 4.6, Math.min(engraving, 0.5));
        level -= 0.52 * tone;
      }
    }
    const inverse = 1 - readChannel(subjectMask, pixel, 0);
    coverage = interpolate(coverage, inverse, readChannel(detailMask, pixel, 0));
    coverage = Math.max(coverage, readChannel(ornamentMask, pixel, 0));

    const glow = computeGlow(x, y, artwork) * (1 - 0.72 * readChannel(detailMask, pixel, 1));
    for (let channel = 0; channel < 3; channel++) {
      const sky = interpolate(NIGHT[channel] ?? 0, glowChannels[channel] ?? 0, glow);
      color[channel] = interpolate(sky, sampleFoil(level, channel), coverage);
    }
  });
}
