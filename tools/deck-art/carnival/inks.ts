import type { Shape } from '../drawing/shape';

const INKS = {
  paper: { color: '#fbf1dc', shadow: '#9dbfd0' },
  peach: { color: '#fad2a8', shadow: '#f08f72' },
  pink: { color: '#f6b0a6', shadow: '#ec6f62' },
  mustard: { color: '#f4b42c', shadow: '#e5762c' },
  coral: { color: '#ee5a3c', shadow: '#ad3140' },
  rust: { color: '#b9482c', shadow: '#6c2f48' },
  plum: { color: '#6c2f58', shadow: '#2c2148' },
  mint: { color: '#9fd0b8', shadow: '#3d9c8a' },
  teal: { color: '#13827c', shadow: '#124a52' },
  pine: { color: '#12524f', shadow: '#15263f' },
  sky: { color: '#a9d2e4', shadow: '#5d8cc8' },
  blue: { color: '#3563b8', shadow: '#22336e' },
  navy: { color: '#1f2c52', shadow: '#121831' },
};

export type InkName = keyof typeof INKS;

/** Tokens that share a name with an ink (`blue`, `navy`) need no entry. */
const TOKEN_INKS: Record<string, InkName> = {
  ink: 'navy',
  black: 'navy',
  white: 'paper',
  steel: 'paper',
  cream: 'peach',
  skin: 'peach',
  blush: 'pink',
  rose: 'pink',
  stone: 'pink',
  red: 'coral',
  orange: 'coral',
  gold: 'mustard',
  tan: 'mustard',
  brown: 'rust',
  darkBrown: 'plum',
  violet: 'plum',
  lightGreen: 'mint',
  green: 'teal',
  darkGreen: 'pine',
  lightBlue: 'sky',
  slate: 'blue',
};

function isInkName(name: string): name is InkName {
  return name in INKS;
}

/** `shape.color` is a colour token or an ink name, and `shape.carnivalInk` overrides it. */
export function getInk({ color, carnivalInk }: Pick<Shape, 'color' | 'carnivalInk'>) {
  const name = carnivalInk ?? TOKEN_INKS[color] ?? color;
  if (!isInkName(name)) throw new Error(`Unknown ink or colour token "${name}".`);
  return INKS[name];
}

export function isLightInk(name: InkName): boolean {
  return ['paper', 'peach', 'pink', 'mustard', 'mint', 'sky'].includes(name);
}

/** Neighbouring inks: a translucent complementary ink would turn the field grey. */
const TINT_INKS: Partial<Record<InkName, InkName>> = {
  coral: 'mustard',
  plum: 'coral',
  teal: 'mint',
  pine: 'teal',
  blue: 'sky',
  navy: 'blue',
};

export function getTintInk(name: InkName): InkName {
  return TINT_INKS[name] ?? 'paper';
}
