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
  3: { scale: 1.02 },
  5: { tones: { green: 'mid', lightGreen: 'bright', darkBrown: 'mid' } },
  7: { tones: { green: 'mid' } },
  9: { tones: { red: 'mid', green: 'mid', blue: 'mid' } },
  11: { tones: { darkBrown: 'mid' } },
  12: { tones: { blue: 'mid' } },
  13: { tones: { blue: 'mid' } },
  17: { tones: { red: 'mid' } },
  19: { tones: { red: 'mid' } },
  20: { tones: { green: 'mid' } },
  21: { tones: { slate: 'mid' } },
  22: { tones: { lightGreen: 'dark', red: 'mid' } },
  24: { tones: { red: 'mid' } },
  26: { tones: { red: 'mid' } },
  28: { tones: { blue: 'mid' } },
  30: { tones: { green: 'mid' } },
  35: { tones: { slate: 'mid' } },
};
