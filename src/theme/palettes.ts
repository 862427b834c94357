const LIGHT_PALETTE = {
  background: '#FAF6EE',
  surface: '#FFFDF9',
  selected: '#EAEFE4',
  border: '#E6DECD',
  outline: '#8A8F84',
  foreground: '#1F2622',
  muted: '#5B635C',
  primary: '#1F4D3F',
  'on-primary': '#FBF6E9',
  accent: '#85600F',
  danger: '#A63A2B',
  'danger-surface': '#F9E7E1',
};

const DARK_PALETTE: typeof LIGHT_PALETTE = {
  background: '#0D1512',
  surface: '#16211D',
  selected: '#24302A',
  border: '#293731',
  outline: '#66746B',
  foreground: '#F1ECDF',
  muted: '#A7B1A7',
  primary: '#DDB967',
  'on-primary': '#17201B',
  accent: '#DDB967',
  danger: '#F08A78',
  'danger-surface': '#33201C',
};

/** The reading table and what lies on it look the same in both colour schemes. */
export const TABLE_COLORS = {
  table: '#24584A',
  'table-edge': '#123128',
  'on-table': '#FBF6E9',
  'on-table-muted': '#C5D6CB',
  highlight: '#F0C75E',
  paper: '#F7EFDC',
  ink: '#17201B',
};

export const PALETTES = {
  light: { ...LIGHT_PALETTE, ...TABLE_COLORS },
  dark: { ...DARK_PALETTE, ...TABLE_COLORS },
};

export type ColorScheme = keyof typeof PALETTES;
export type Palette = (typeof PALETTES)[ColorScheme];
export type ColorToken = keyof Palette;
