import type { Reading } from '@/domain/entities/Reading';
import { toExportedReading } from '@/features/export/services/toExportedReading';

import { buildReading } from './buildReading';

export function buildExportedReading(overrides: Partial<Reading> = {}, readerName = '') {
  return toExportedReading(buildReading(overrides), readerName);
}

/** 36 cards that reach all four edges of the 12 × 9 canvas, each with the given label. */
export function buildScatteredSpread(label: string): Pick<Reading, 'spread' | 'placements'> {
  const { spread, placements } = buildReading({ spreadId: 'grand-tableau-9x4' });
  const positions = placements.map((_, index) => ({
    x: index % 12,
    y: 4 * Math.floor(index / 12),
    label,
    prompt: '',
  }));
  return { spread: { ...spread, name: 'Scattered', layoutType: 'free', positions }, placements };
}
