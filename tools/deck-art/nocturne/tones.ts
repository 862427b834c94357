import type { Shape } from '../drawing/shape';

export type Tone = NonNullable<Shape['nocturneTone']>;

const BRIGHT_TOKENS = ['white', 'cream', 'skin', 'blush', 'rose', 'gold', 'tan', 'steel'];
const MID_TOKENS = ['orange', 'brown', 'lightGreen', 'stone'];

export function getTone({ color, nocturneTone }: Shape): Tone {
  if (nocturneTone) return nocturneTone;
  if (BRIGHT_TOKENS.includes(color)) return 'bright';
  return MID_TOKENS.includes(color) ? 'mid' : 'dark';
}
