import { z } from 'zod';

import { CARD_NUMBERS } from '@/domain/entities/Card';
import {
  MAX_CARD_NOTE_LENGTH,
  MAX_KEYWORD_COUNT,
  MAX_KEYWORD_LENGTH,
  type CardNote,
} from '@/domain/entities/CardNote';
import { BACK_SLOT, MAX_DECK_NAME_LENGTH, type CustomDeck } from '@/domain/entities/Deck';
import type { LessonCompletion } from '@/domain/entities/LessonCompletion';
import type { PracticeRecord } from '@/domain/entities/PracticeRecord';
import type { SavedPair } from '@/domain/entities/SavedPair';
import { MAX_SPREAD_PURPOSE_LENGTH, type CustomSpread } from '@/domain/entities/Spread';
import type { Repositories } from '@/domain/repositories/Database';

import { readBackupSettings, settingsSchema } from './backupSettings';
import {
  cardNumberSchema,
  countSchema,
  idSchema,
  parseRecord,
  spreadSnapshotSchema,
  timestampSchema,
} from './fieldSchemas';

/** The name becomes a path in the image directory, so it holds no separator. */
const fileNameSchema = z.string().regex(/^[\w-]{1,100}\.jpg$/);

const deckSchema = z.object({
  id: idSchema,
  name: z.string().max(MAX_DECK_NAME_LENGTH),
  builtIn: z.literal(false),
  artStyle: z.literal('custom'),
  imagesBySlot: z.partialRecord(
    z.enum([BACK_SLOT, ...CARD_NUMBERS].map(String)),
    z.object({
      fileName: fileNameSchema,
      thumbnailFileName: fileNameSchema,
      source: z.enum(['imported', 'scanned']),
    }),
  ),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
}) satisfies z.ZodType<CustomDeck>;

const spreadSchema = spreadSnapshotSchema.extend({
  id: idSchema,
  builtIn: z.literal(false),
  purpose: z.string().max(MAX_SPREAD_PURPOSE_LENGTH),
  rows: z.int().min(1).max(CARD_NUMBERS.length).nullable(),
  cols: z.int().min(1).max(CARD_NUMBERS.length).nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
}) satisfies z.ZodType<CustomSpread>;

const savedPairSchema = z.object({
  id: idSchema,
  subjectCardNumber: cardNumberSchema,
  modifierCardNumber: cardNumberSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
}) satisfies z.ZodType<SavedPair>;

const cardNoteSchema = z.object({
  cardNumber: cardNumberSchema,
  text: z.string().max(MAX_CARD_NOTE_LENGTH),
  keywords: z.array(z.string().max(MAX_KEYWORD_LENGTH)).max(MAX_KEYWORD_COUNT),
  updatedAt: timestampSchema,
}) satisfies z.ZodType<CardNote>;

const lessonCompletionSchema = z.object({
  lessonId: idSchema,
  updatedAt: timestampSchema,
}) satisfies z.ZodType<LessonCompletion>;

const practiceRecordSchema = z.object({
  cardNumber: cardNumberSchema,
  correctCount: countSchema,
  incorrectCount: countSchema,
  streakLength: countSchema,
  updatedAt: timestampSchema,
}) satisfies z.ZodType<PracticeRecord>;

/** A new repository fails to compile until it is listed here. Readings have their own pages. */
const recordsSchema = z.object({
  settings: settingsSchema,
  decks: z.array(deckSchema),
  spreads: z.array(spreadSchema),
  savedPairs: z.array(savedPairSchema),
  cardNotes: z.array(cardNoteSchema),
  lessonCompletions: z.array(lessonCompletionSchema),
  practiceRecords: z.array(practiceRecordSchema),
} satisfies Record<Exclude<keyof Repositories, 'readings'>, z.ZodType>);

export type BackupRecords = z.infer<typeof recordsSchema>;

export function parseBackupRecords(value: unknown): BackupRecords {
  return parseRecord(recordsSchema, value);
}

/** Reads everything but the readings, and validates it as a restore will. */
export async function readBackupRecords(repositories: Repositories): Promise<BackupRecords> {
  return parseBackupRecords({
    settings: await readBackupSettings(repositories.settings),
    decks: await repositories.decks.list(),
    spreads: await repositories.spreads.list(),
    savedPairs: await repositories.savedPairs.list(),
    cardNotes: await repositories.cardNotes.list(),
    lessonCompletions: await repositories.lessonCompletions.list(),
    practiceRecords: await repositories.practiceRecords.list(),
  });
}
