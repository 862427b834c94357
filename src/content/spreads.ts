import type { BuiltInSpread } from '@/domain/entities/Spread';
import { getItemAt } from '@/domain/getItemAt';
import spreads from '@assets/content/spreads.json';

// JSON widens the enumerations to string; the content tests check their values.
export const BUILT_IN_SPREADS = spreads.map(
  (spread) => ({ ...spread, builtIn: true }) as BuiltInSpread,
);

/** Three Cards: the preselected spread, and the spread of the daily draw. */
export const DEFAULT_SPREAD = getItemAt(BUILT_IN_SPREADS, 0);
