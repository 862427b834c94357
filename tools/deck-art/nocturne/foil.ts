import { isOutlinedFill, type Shape } from '../drawing/shape';
import { clamp, interpolate } from '../geometry/math';
import { sampleFractalNoise, sampleNoise } from '../geometry/random';
import { CENTER_X, readChannel, shadePixels } from '../raster/canvas';
import { parseColor } from '../raster/color';
import { getHatchDirection, sampleHatching } from '../raster/hatching';
import { type Paint, rasterizeMarkup, serializeShapes } from '../raster/rasterize';
import { computeSurface, LEVEL_SHADE } from '../raster/surface';
import { getTone } from './tones';

const MAX_HEIGHT = 38;
const GAP_WIDTH = 7;
const AURA_RADIUS = 24;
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

/** Ink details and dark lines print as the inverse of what is below them, so they always show. */
function isInverseDetail(shape: Shape): boolean {
  if (shape.nocturneTone) return false;
  return shape.color === 'ink' || (shape.strokeWidth !== undefined && getTone(shape) === 'dark');
}

/** Red is foil coverage, and blue marks bright foil. */
function selectSubjectPaint(shape: Shape): Paint | undefined {
  if (isInverseDetail(shape)) return undefined;
  const tone = getTone(shape);
  const color = { bright: '#ff00ff', mid: '#ff0000', dark: '#000000' }[tone];
  if (!isOutlinedFill(shape)) return { color };
  const outline =
    tone === 'dark' ? { color: '#ff0000', width: 1.9 } : { color: '#000', width: 1.5 };
  return { color, outline };
}

/** Red marks inverse details, and green marks the whole subject. */
function selectDetailPaint(shape: Shape): Paint {
  return { color: isInverseDetail(shape) ? '#ffff00' : '#00ff00' };
}

function selectOrnamentPaint({ color, opacity }: Shape): Paint {
  return { color: color === 'night' ? '#000000' : '#ff0000', opacity };
}

function selectGapPaint({ clipPaths }: Shape): Paint {
  const color = '#000000';
  return clipPaths ? { color } : { color, outline: { color, width: GAP_WIDTH } };
}

/** Red is ornament foil, with a gap cut around the subject. Green is the subject's aura. */
function renderOrnamentMask({ subject, ornaments }: FoilArtwork): Uint8Array {
  // One call serialises both lists, because clip path ids are unique only within a call.
  const foil = serializeShapes([...ornaments, ...subject], (shape, shapeIndex) =>
    shapeIndex < ornaments.length ? selectOrnamentPaint(shape) : selectGapPaint(shape),
  );
  const silhouette = subject.filter(({ clipPaths }) => !clipPaths);
  const aura = serializeShapes(silhouette, (shape) => ({
    color: getTone(shape) === 'dark' ? '#005000' : '#00ff00',
  }));
  return rasterizeMarkup(
    `${foil}
    <filter id="blur" x="-.3" y="-.3" width="1.6" height="1.6" color-interpolation-filters="sRGB">
      <feGaussianBlur stdDeviation="${AURA_RADIUS}"/>
    </filter>
    <g filter="url(#blur)" style="mix-blend-mode:screen">${aura}</g>`,
    '#000000',
  );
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
  return clamp(1.08 - distance / 470, 0.05) * (1 + 0.55 * cloud);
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
    let level = 0.64 + 0.1 * Math.sin((0.7 * x + y) / 120 + seed);

    if (shape && direction) {
      const shade = surface.shade[pixel] ?? 0;
      // Dark shapes are hatched on their lit side, so their lines bend the other way.
      const bend = (isDark[shapeIndex] ? -1 : 1) * (surface.hatchOffsets[pixel] ?? 0);
      const across = y * direction.cosine - x * direction.sine + bend;
      const formTone = (shape.flatTone ?? shade - LEVEL_SHADE) * (shape.halfShading ? 0.55 : 1);
      const tone = formTone + 0.34 * (surface.shadow[pixel] ?? 0);
      if (isDark[shapeIndex]) {
        const highlight = shape.flatTone === undefined ? 0.1 - 1.1 * tone : 0;
        coverage = Math.max(coverage, 0.9 * sampleHatching(across, 5.5, highlight));
      } else {
        const texture = shape.texture ? 0.2 * sampleNoise(across / 2.6, (x + y) / 15) : 0;
        const engraving = shape.color === 'skin' ? 0 : 0.7 * (tone - 0.08) + texture;
        coverage *= 1 - 0.9 * sampleHatching(across, 4.6, Math.min(engraving, 0.5));
        // The reflection band shifts with the slope of the surface, as it does on polished metal.
        const reflection = 0.09 * Math.sin((x + 0.6 * y) / 42 + 7 * shade + seed);
        level += reflection + 0.22 * readChannel(subjectMask, pixel, 2) - 0.1 - 0.58 * tone;
      }
    }
    const inverse = 1 - readChannel(subjectMask, pixel, 0);
    coverage = interpolate(coverage, inverse, readChannel(detailMask, pixel, 0));
    coverage = Math.max(coverage, readChannel(ornamentMask, pixel, 0));

    const exposure = 1 - readChannel(detailMask, pixel, 1);
    const glow = computeGlow(x, y, artwork) * interpolate(0.25, 1, exposure);
    coverage = interpolate(coverage, 1, 0.17 * exposure * readChannel(ornamentMask, pixel, 1));
    for (let channel = 0; channel < 3; channel++) {
      const sky = interpolate(NIGHT[channel] ?? 0, glowChannels[channel] ?? 0, glow);
      color[channel] = interpolate(sky, sampleFoil(level, channel), coverage);
    }
  });
}
