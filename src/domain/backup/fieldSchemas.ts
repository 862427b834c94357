import { z } from 'zod';

import { CARD_COUNT } from '@/domain/entities/Card';
import {
  LAYOUT_TYPES,
  MAX_POSITION_LABEL_LENGTH,
  MAX_POSITION_PROMPT_LENGTH,
  MAX_SPREAD_NAME_LENGTH,
  TECHNIQUE_IDS,
  type SpreadSnapshot,
} from '@/domain/entities/Spread';
import { CANVAS_COLUMN_COUNT, CANVAS_ROW_COUNT } from '@/domain/layout/createCells';
import { MAX_PASSES, MAX_SEED, MIN_PASSES } from '@/domain/shuffle/shuffleDeck';

import { BackupError } from './BackupError';

/** The largest distance from the Unix epoch that a `Date` can hold. */
const MAX_TIMESTAMP = 8.64e15;

/** Ids appear in routes, so they hold no separator. */
export const idSchema = z.string().regex(/^[\w-]{1,64}$/);
export const timestampSchema = z.int().min(-MAX_TIMESTAMP).max(MAX_TIMESTAMP);
export const countSchema = z.int().min(0);
export const cardNumberSchema = z.int().min(1).max(CARD_COUNT);
export const seedSchema = z.int().min(0).max(MAX_SEED);
export const passesSchema = z.int().min(MIN_PASSES).max(MAX_PASSES);

const positionSchema = z.object({
  label: z.string().max(MAX_POSITION_LABEL_LENGTH),
  prompt: z.string().max(MAX_POSITION_PROMPT_LENGTH),
  x: countSchema.lt(CANVAS_COLUMN_COUNT),
  y: countSchema.lt(CANVAS_ROW_COUNT),
});

export const spreadSnapshotSchema = z.object({
  name: z.string().max(MAX_SPREAD_NAME_LENGTH),
  layoutType: z.enum(LAYOUT_TYPES),
  allowedTechniques: z.array(z.enum(TECHNIQUE_IDS)).max(TECHNIQUE_IDS.length),
  positions: z.array(positionSchema).min(1).max(CARD_COUNT),
}) satisfies z.ZodType<SpreadSnapshot>;

/** Returns `value` without its unknown fields, or throws an `invalidRecord` error. */
export function parseRecord<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (!result.success) throw new BackupError('invalidRecord', z.prettifyError(result.error));
  return result.data;
}
