import path from 'node:path';

import sharp from 'sharp';

import { serializeGoldKey, serializeKeySilhouette } from './icons/cloverKey';
import { renderWidgetPreview } from './icons/renderWidgetPreview';

const ASSET_DIRECTORY = path.join(__dirname, '../../assets');
/** Keeps the key inside the circle, 66/108 of the width, that every Android launcher shows. */
const ADAPTIVE_SCALE = 0.68;

const TABLE = `
  <radialGradient id="table" cy=".4" r=".75">
    <stop stop-color="#24584A"/><stop offset="1" stop-color="#123128"/>
  </radialGradient>`;

const KEY_WITH_SHADOW = `
  <filter id="blur" x="-.3" y="-.3" width="1.6" height="1.6"><feGaussianBlur stdDeviation="12"/></filter>
  <g transform="translate(4 16)" opacity=".5" filter="url(#blur)">${serializeKeySilhouette('#04120d')}</g>
  ${serializeGoldKey()}`;

function scaleMarkup(markup: string, scale: number): string {
  return `<g transform="scale(${scale})">${markup}</g>`;
}

function serializeSplash(ringColor: string): string {
  return `${TABLE}<circle r="476" fill="url(#table)"/>
    <circle r="498" fill="none" stroke="${ringColor}" stroke-width="8"/>
    ${scaleMarkup(KEY_WITH_SHADOW, 0.92)}`;
}

function createImage(markup: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">${markup}</svg>`;
  return sharp(Buffer.from(svg));
}

async function buildIcons() {
  const background = `${TABLE}<rect x="-512" y="-512" width="1024" height="1024" fill="url(#table)"/>`;
  const images = {
    icon: createImage(background + scaleMarkup(KEY_WITH_SHADOW, 1.12)).removeAlpha(),
    'adaptive-icon': createImage(scaleMarkup(KEY_WITH_SHADOW, ADAPTIVE_SCALE)),
    'monochrome-icon': createImage(scaleMarkup(serializeKeySilhouette('#fff'), ADAPTIVE_SCALE)),
    'splash-light': createImage(serializeSplash('#b9852f')),
    'splash-dark': createImage(serializeSplash('#e2bd68')),
    'widget-preview': await renderWidgetPreview(),
  };
  for (const [name, image] of Object.entries(images)) {
    await image.png({ compressionLevel: 9 }).toFile(path.join(ASSET_DIRECTORY, `${name}.png`));
  }
}

void buildIcons();
