import type { Motif } from './motifs';
import type { Tone } from './tones';

export interface Composition {
  scale?: number;
  offsetY?: number;
  /** Tone by colour token. */
  tones?: Record<string, Tone>;
}

/** Adjustments of the base drawings. They do not apply to a variant in `subjects/nocturne/`. */
export const COMPOSITIONS: Record<number, Composition> = {
  1: { tones: { red: 'mid' } },
  2: { tones: { green: 'mid', darkGreen: 'mid', lightGreen: 'bright' } },
  3: { scale: 0.98, offsetY: -8 },
  5: { tones: { green: 'mid', lightGreen: 'bright', darkBrown: 'mid' } },
  7: { tones: { green: 'mid' } },
  9: { tones: { red: 'mid', green: 'mid', blue: 'mid' } },
  11: { tones: { darkBrown: 'mid' } },
  12: { tones: { blue: 'mid' } },
  13: { tones: { blue: 'mid' } },
  17: { tones: { red: 'mid' } },
  19: { tones: { red: 'mid' } },
  20: { tones: { green: 'mid' } },

  22: { tones: { lightGreen: 'dark', red: 'mid' } },
  24: { tones: { red: 'mid' } },
  26: { tones: { red: 'mid' } },
  28: { tones: { blue: 'mid' } },
  30: { tones: { green: 'mid' } },
  35: { tones: { slate: 'mid' } },
};

export const MOTIFS: Record<number, Motif> = {
  1: 'laurel',
  2: 'laurel',
  3: 'waves',
  11: 'clouds',
  13: 'clouds',
  17: 'waves',
  18: 'laurel',

  24: 'laurel',
  26: 'laurel',
  27: 'laurel',
  28: 'laurel',
  29: 'laurel',
  31: 'clouds',
  32: 'clouds',
  33: 'clouds',
  35: 'waves',
};
