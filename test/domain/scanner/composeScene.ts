import path from 'node:path';

import sharp from 'sharp';

import { computeHomography } from '@/domain/scanner/homography';
import type { Quadrilateral, RgbaImage } from '@/domain/scanner/types';

import { projectPoint } from './projectPoint';

const DECKS_DIRECTORY = path.join(__dirname, '../../../assets/decks');
const SCENE_SIZE = { width: 240, height: 320 };
const CARD_SIZE = { width: 250, height: 350 };
const SUPERSAMPLING = 2;

export const createPlainSurface = (color: string) =>
  `<rect width="240" height="320" fill="${color}"/>`;

const createTexturedSurface = (color: string, frequency: string) => `
  <filter id="texture">
    <feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="3" seed="1"/>
    <feColorMatrix values="0 0 0 0 0  0 0 0 0 0  0 0 0 0 0  1.4 0 0 0 -0.4"/>
  </filter>
  ${createPlainSurface(color)}
  <rect width="240" height="320" filter="url(#texture)"/>`;

export const WOOD = createTexturedSurface('#b07a45', '0.004 0.25');
export const LINEN = createTexturedSurface('#b9b2a4', '0.35');
export const GINGHAM = `
  <pattern id="checks" width="36" height="36" patternUnits="userSpaceOnUse">
    <rect width="36" height="36" fill="#f2efe8"/>
    <rect width="18" height="36" fill="#b3202c" opacity="0.5"/>
    <rect width="36" height="18" fill="#b3202c" opacity="0.5"/>
  </pattern>
  ${createPlainSurface('url(#checks)')}`;

export const PHONE_SHADOW = `
  <filter id="blur"><feGaussianBlur stdDeviation="4"/></filter>
  <path d="M-20 210 260 130V340H-20Z" opacity="0.5" filter="url(#blur)"/>`;

export interface Scene {
  /** SVG elements drawn under the card. */
  surface: string;
  /** `name` is a path under assets/decks; `trim` is the width cut off each side, in pixels. */
  card?: { name: string; corners: Quadrilateral; trim?: number };
  /** SVG elements drawn over the card. */
  overlay?: string;
}

function createSvg(elements: string, scale: number): Buffer {
  const { width, height } = SCENE_SIZE;
  return Buffer.from(
    `<svg width="${width * scale}" height="${height * scale}" viewBox="0 0 ${width} ${height}">${elements}</svg>`,
  );
}

function readRoundedCard(name: string, trim: number): Promise<Buffer> {
  const { width, height } = CARD_SIZE;
  const mask = `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="14"/></svg>`;
  return sharp(path.join(DECKS_DIRECTORY, `${name}.webp`))
    .resize(width + 2 * trim, height + 2 * trim, { fit: 'fill' })
    .extract({ left: trim, top: trim, width, height })
    .ensureAlpha()
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }])
    .raw()
    .toBuffer();
}

async function renderCardLayer({ name, corners, trim = 0 }: NonNullable<Scene['card']>) {
  const cardPixels = await readRoundedCard(name, trim);
  const homography = computeHomography(corners, CARD_SIZE);
  const width = SCENE_SIZE.width * SUPERSAMPLING;
  const height = SCENE_SIZE.height * SUPERSAMPLING;
  const input = Buffer.alloc(width * height * 4);
  const { floor } = Math;
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const scenePoint = { x: (column + 0.5) / SUPERSAMPLING, y: (row + 0.5) / SUPERSAMPLING };
      const { x, y } = projectPoint(homography, scenePoint);
      if (x < 0 || y < 0 || x >= CARD_SIZE.width || y >= CARD_SIZE.height) continue;
      const pixel = cardPixels.readInt32LE((floor(y) * CARD_SIZE.width + floor(x)) * 4);
      input.writeInt32LE(pixel, (row * width + column) * 4);
    }
  }
  return { input, raw: { width, height, channels: 4 as const } };
}

/** Renders a 240×320 photograph of a bundled card in perspective on a surface. */
export async function composeScene({ surface, card, overlay = '' }: Scene): Promise<RgbaImage> {
  const cardLayers = card ? [await renderCardLayer(card)] : [];
  const supersampled = await sharp(createSvg(surface, SUPERSAMPLING))
    .composite([...cardLayers, { input: createSvg(overlay, SUPERSAMPLING) }])
    .png({ compressionLevel: 0 })
    .toBuffer();
  const data = await sharp(supersampled)
    .resize({ ...SCENE_SIZE, kernel: 'linear' })
    .raw()
    .toBuffer();
  return { ...SCENE_SIZE, data };
}
