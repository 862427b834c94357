import type { Motif } from './motifs';
import type { Tone } from './tones';

export interface Composition {
  scale?: number;
  offsetY?: number;
  /** Crops the drawing to the halo. */
  isCropped?: boolean;
  /** Tone by colour token. */
  tones?: Record<string, Tone>;
}

/** Adjustments of the base drawings. They do not apply to a variant in `subjects/nocturne/`. */
export const COMPOSITIONS: Record<number, Composition> = {
  3: { scale: 0.98, offsetY: -8 },
  4: { scale: 0.88, offsetY: -42, tones: { green: 'mid' } },
  8: { scale: 0.94, offsetY: -8, tones: { brown: 'dark', darkBrown: 'mid' } },
  10: { scale: 0.88, offsetY: -6 },
  13: { scale: 0.9, offsetY: -26, tones: { blue: 'mid' } },
  17: { scale: 0.94, offsetY: 6, tones: { red: 'mid', green: 'mid' } },
  19: { scale: 0.92, offsetY: -12, tones: { red: 'mid' } },
  20: { scale: 0.9, offsetY: -34, tones: { green: 'mid' } },
  22: { offsetY: 4, isCropped: true, tones: { lightGreen: 'dark', green: 'mid', red: 'mid' } },
  23: { scale: 0.86, offsetY: -30, tones: { orange: 'dark' } },
  27: { scale: 0.8, offsetY: -30, tones: { cream: 'mid', blue: 'mid' } },
  30: { tones: { green: 'mid' } },
  32: { scale: 0.92 },
  35: { scale: 0.9, offsetY: -22, tones: { slate: 'bright', tan: 'mid' } },
  36: { scale: 0.96 },
};

export const MOTIFS: Record<number, Motif> = {
  1: 'laurel',
  3: 'waves',
  4: 'laurel',
  13: 'laurel',
  17: 'waves',
  18: 'laurel',
  20: 'laurel',
  23: 'laurel',
  24: 'laurel',
  26: 'laurel',
  27: 'laurel',
  28: 'laurel',
  29: 'laurel',
  31: 'clouds',
  32: 'clouds',
  33: 'laurel',
  35: 'waves',
};
