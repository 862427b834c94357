import { type Font, loadSync } from 'opentype.js';

import type { Point } from '../geometry/math';

function loadFont(fontFile: string): Font {
  return loadSync(require.resolve(`@expo-google-fonts/${fontFile}.ttf`));
}

export const ABRIL_FATFACE = loadFont('abril-fatface/400Regular/AbrilFatface_400Regular');
export const CINZEL = loadFont('cinzel/600SemiBold/Cinzel_600SemiBold');
export const FIGTREE = loadFont('figtree/600SemiBold/Figtree_600SemiBold');
export const IM_FELL = loadFont('im-fell-english-sc/400Regular/IMFellEnglishSC_400Regular');
export const YOUNG_SERIF = loadFont('young-serif/400Regular/YoungSerif_400Regular');

interface TextStyle {
  font: Font;
  size: number;
  /** In em. */
  letterSpacing?: number;
  /** `size` is reduced until the text fits this width. */
  maxWidth?: number;
}

/** Converts `text` to a path centred on `x`, and returns the path with its width. */
export function traceText(text: string, [x, baseline]: Point, style: TextStyle) {
  const { font, size, letterSpacing, maxWidth = Infinity } = style;
  const { x1, x2 } = font.getPath(text, 0, 0, size, { letterSpacing }).getBoundingBox();
  const scale = Math.min(1, maxWidth / (x2 - x1));
  const left = x - (scale * (x1 + x2)) / 2;
  return {
    path: font.getPath(text, left, baseline, size * scale, { letterSpacing }).toPathData(2),
    width: scale * (x2 - x1),
  };
}
