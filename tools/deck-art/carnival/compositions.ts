import type { BackdropName } from './backdrops';
import type { GroundName } from './grounds';
import type { InkName } from './inks';

interface Setting {
  backdrop: [name: BackdropName, fieldInk: InkName, panelInk: InkName];
  ground: [name: GroundName, ink: InkName, accentInk: InkName];
}

export interface Adjustment {
  scale?: number;
  baseline?: number;
  /** Ink by colour token. */
  inks?: Record<string, InkName>;
}

export const SETTINGS: Record<number, Setting> = {
  1: { backdrop: ['stripes', 'pink', 'sky'], ground: ['hill', 'teal', 'mint'] },
  2: { backdrop: ['dots', 'pink', 'paper'], ground: ['hill', 'coral', 'peach'] },
  3: { backdrop: ['sunburst', 'coral', 'mustard'], ground: ['waves', 'navy', 'blue'] },
  4: { backdrop: ['harlequin', 'mustard', 'paper'], ground: ['hill', 'teal', 'mint'] },
  5: { backdrop: ['ripples', 'peach', 'coral'], ground: ['hill', 'pine', 'teal'] },
  6: { backdrop: ['sunburst', 'pink', 'coral'], ground: ['clouds', 'navy', 'blue'] },
  7: { backdrop: ['harlequin', 'mustard', 'paper'], ground: ['hill', 'plum', 'pink'] },
  8: { backdrop: ['dots', 'plum', 'pink'], ground: ['table', 'teal', 'pink'] },
  9: { backdrop: ['sunburst', 'blue', 'paper'], ground: ['table', 'navy', 'pink'] },
  10: { backdrop: ['sparkles', 'teal', 'pine'], ground: ['hill', 'navy', 'mustard'] },
  11: { backdrop: ['sparkles', 'mint', 'paper'], ground: ['table', 'teal', 'mustard'] },
  12: { backdrop: ['sunburst', 'mint', 'paper'], ground: ['hill', 'coral', 'pink'] },
  13: { backdrop: ['stripes', 'mustard', 'sky'], ground: ['hill', 'teal', 'mint'] },
  14: { backdrop: ['dots', 'pine', 'mint'], ground: ['hill', 'navy', 'teal'] },
  15: { backdrop: ['ripples', 'sky', 'paper'], ground: ['hill', 'pine', 'teal'] },
  16: { backdrop: ['sparkles', 'navy', 'blue'], ground: ['clouds', 'plum', 'pink'] },
  17: { backdrop: ['dots', 'teal', 'mustard'], ground: ['hill', 'navy', 'sky'] },
  18: { backdrop: ['sunburst', 'blue', 'mustard'], ground: ['hill', 'navy', 'coral'] },
  19: { backdrop: ['harlequin', 'navy', 'blue'], ground: ['hill', 'teal', 'mint'] },
  20: { backdrop: ['dots', 'pink', 'paper'], ground: ['lawn', 'mint', 'teal'] },
  21: { backdrop: ['sunburst', 'coral', 'mustard'], ground: ['hill', 'navy', 'blue'] },
  22: { backdrop: ['ripples', 'mustard', 'coral'], ground: ['table', 'teal', 'mustard'] },
  23: { backdrop: ['dots', 'teal', 'mint'], ground: ['table', 'navy', 'mustard'] },
  24: { backdrop: ['sunburst', 'pink', 'paper'], ground: ['table', 'teal', 'pink'] },
  25: { backdrop: ['harlequin', 'plum', 'navy'], ground: ['table', 'coral', 'paper'] },
  26: { backdrop: ['sparkles', 'mint', 'paper'], ground: ['table', 'navy', 'coral'] },
  27: { backdrop: ['ripples', 'coral', 'plum'], ground: ['table', 'navy', 'mustard'] },
  28: { backdrop: ['stripes', 'mustard', 'sky'], ground: ['table', 'navy', 'coral'] },
  29: { backdrop: ['dots', 'teal', 'mint'], ground: ['table', 'navy', 'pink'] },
  30: { backdrop: ['sunburst', 'plum', 'coral'], ground: ['hill', 'navy', 'pink'] },
  31: { backdrop: ['ripples', 'sky', 'paper'], ground: ['clouds', 'teal', 'mint'] },
  32: { backdrop: ['dots', 'navy', 'blue'], ground: ['clouds', 'pine', 'teal'] },
  33: { backdrop: ['sunburst', 'pine', 'teal'], ground: ['table', 'navy', 'mustard'] },
  34: { backdrop: ['ripples', 'mint', 'paper'], ground: ['waves', 'teal', 'sky'] },
  35: { backdrop: ['stripes', 'coral', 'paper'], ground: ['waves', 'blue', 'sky'] },
  36: { backdrop: ['sunburst', 'plum', 'blue'], ground: ['hill', 'navy', 'teal'] },
};

/** Adjustments of the base drawings. They do not apply to a variant in `subjects/carnival/`. */
export const ADJUSTMENTS: Record<number, Adjustment> = {
  6: { scale: 1.06, baseline: 790, inks: { slate: 'navy' } },
  8: { inks: { brown: 'navy', darkBrown: 'blue', green: 'mint' } },
  10: { inks: { brown: 'coral' } },
  19: { inks: { slate: 'pine' } },
  20: { inks: { lightGreen: 'teal' } },
  21: { inks: { slate: 'teal', stone: 'mint' } },
  22: { inks: { red: 'mustard', brown: 'plum', cream: 'paper', tan: 'paper' } },
  25: { baseline: 796 },
  26: { scale: 1.08, baseline: 790 },
  27: { scale: 1.04, baseline: 806, inks: { blue: 'sky' } },
  30: { inks: { darkGreen: 'mint' } },
  32: { baseline: 740, scale: 1, inks: { orange: 'paper' } },
  35: { scale: 1.08, baseline: 796, inks: { slate: 'navy', brown: 'coral' } },
};
