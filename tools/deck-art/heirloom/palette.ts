export const INK = '#2f231c';
export const PAPER = '#f9f2e0';

const TOKEN_COLORS: Record<string, string> = {
  ink: INK,
  black: '#55504f',
  white: '#fffdf4',
  cream: '#f7e6bb',
  skin: '#fbdcc0',
  blush: '#f7c0a4',
  rose: '#f0a5a0',
  red: '#d4503c',
  orange: '#e8913f',
  gold: '#f2c758',
  tan: '#e2bd84',
  brown: '#be7f4c',
  darkBrown: '#87593a',
  violet: '#93699f',
  lightGreen: '#c3cd80',
  green: '#82a862',
  darkGreen: '#568260',
  lightBlue: '#c6dfe0',
  blue: '#6a9bc0',
  navy: '#456190',
  stone: '#dfd3b9',
  slate: '#8f99a8',
  steel: '#dde6e6',
};

/** Accepts a colour token or a `#rrggbb` value. */
export function resolveColor(color: string): string {
  const hexColor = color.startsWith('#') ? color : TOKEN_COLORS[color];
  if (!hexColor) throw new Error(`Unknown colour token "${color}".`);
  return hexColor;
}
