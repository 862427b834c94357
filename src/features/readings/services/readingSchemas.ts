import { z } from 'zod';

import {
  MAX_CLIENT_NAME_LENGTH,
  MAX_QUESTION_LENGTH,
  READING_MODES,
} from '@/domain/entities/Reading';
import { commonStrings } from '@/strings/common';

export function createTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength, commonStrings.tooLong(maxLength));
}

export const readingSetupSchema = z.object({
  spreadId: z.string(),
  deckId: z.string(),
  question: createTextSchema(MAX_QUESTION_LENGTH),
  clientName: createTextSchema(MAX_CLIENT_NAME_LENGTH),
  mode: z.enum(READING_MODES),
  significator: z.number().nullable(),
});

export type ReadingSetupValues = z.infer<typeof readingSetupSchema>;
