import { z } from 'zod';

import { CARD_COUNT } from '@/domain/entities/Card';
import {
  MAX_CLIENT_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_QUESTION_LENGTH,
  READING_MODES,
  type Reading,
} from '@/domain/entities/Reading';
import type { SpreadSnapshot } from '@/domain/entities/Spread';

import { BackupError } from './BackupError';
import { READINGS_PER_PAGE } from './backupFormat';
import {
  cardNumberSchema,
  countSchema,
  idSchema,
  parseRecord,
  passesSchema,
  seedSchema,
  spreadSnapshotSchema,
  timestampSchema,
} from './fieldSchemas';

const readingSchema = z.object({
  id: idSchema,
  deckId: idSchema,
  spreadId: idSchema,
  snapshotIndex: countSchema,
  question: z.string().max(MAX_QUESTION_LENGTH),
  clientName: z.string().max(MAX_CLIENT_NAME_LENGTH),
  mode: z.enum(READING_MODES),
  shuffle: z.object({ seed: seedSchema, passes: passesSchema, cut: z.boolean() }).nullable(),
  placements: z.array(cardNumberSchema).max(CARD_COUNT),
  significator: cardNumberSchema.nullable(),
  notes: z.string().max(MAX_NOTES_LENGTH),
  privateNotes: z.string().max(MAX_NOTES_LENGTH),
  status: z.enum(['draft', 'saved']),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const pageSchema = z.object({
  snapshots: z.array(spreadSnapshotSchema).max(READINGS_PER_PAGE),
  readings: z.array(readingSchema).max(READINGS_PER_PAGE),
});

/** A spread snapshot is most of a reading's bytes, so a page stores each distinct one once. */
export function createReadingPage(readings: Reading[]): z.infer<typeof pageSchema> {
  const snapshots: SpreadSnapshot[] = [];
  const indexesByJson = new Map<string, number>();

  function getSnapshotIndex(snapshot: SpreadSnapshot) {
    const json = JSON.stringify(snapshot);
    const index = indexesByJson.get(json) ?? snapshots.push(snapshot) - 1;
    indexesByJson.set(json, index);
    return index;
  }

  return {
    snapshots,
    readings: readings.map(({ spread, ...fields }) => ({
      ...fields,
      snapshotIndex: getSnapshotIndex(spread),
    })),
  };
}

export function parseReadingPage(value: unknown): Reading[] {
  const { snapshots, readings } = parseRecord(pageSchema, value);
  return readings.map(({ snapshotIndex, ...fields }) => {
    const { id, placements } = fields;
    if (new Set(placements).size < placements.length) {
      throw new BackupError('repeatedCard', `Reading ${id} repeats a card in [${placements}].`);
    }
    const spread = snapshots[snapshotIndex];
    if (!spread || spread.positions.length < placements.length) {
      throw new BackupError(
        'invalidRecord',
        `Reading ${id} has ${placements.length} cards, which snapshot ${snapshotIndex} cannot hold.`,
      );
    }
    return { ...fields, spread };
  });
}
