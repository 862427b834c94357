import type { Lesson } from '@/domain/entities/Lesson';
import type { BuiltInSpread } from '@/domain/entities/Spread';
import lessons from '@assets/content/lessons.json';

import { BUILT_IN_SPREADS } from './spreads';

// JSON widens the enumerations to string; the content tests check their values.
export const LESSONS = lessons as Lesson[];

export function getLessonSpread(spreadId: string): BuiltInSpread {
  const spread = BUILT_IN_SPREADS.find(({ id }) => id === spreadId);
  if (!spread) throw new RangeError(`No built-in spread has the id ${spreadId}.`);
  return spread;
}
