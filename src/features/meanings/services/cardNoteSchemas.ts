import { z } from 'zod';

import {
  MAX_CARD_NOTE_LENGTH,
  MAX_KEYWORD_COUNT,
  MAX_KEYWORD_LENGTH,
} from '@/domain/entities/CardNote';
import { parseKeywords } from '@/domain/meanings/parseKeywords';
import { commonStrings } from '@/strings/common';
import { cardNoteStrings } from '@/strings/meanings';

export const noteTextSchema = z
  .string()
  .max(MAX_CARD_NOTE_LENGTH, commonStrings.tooLong(MAX_CARD_NOTE_LENGTH))
  .trim();

export const keywordListSchema = z
  .string()
  .transform(parseKeywords)
  .pipe(
    z
      .array(z.string().max(MAX_KEYWORD_LENGTH, cardNoteStrings.keywordTooLong(MAX_KEYWORD_LENGTH)))
      .max(MAX_KEYWORD_COUNT, cardNoteStrings.tooManyKeywords(MAX_KEYWORD_COUNT)),
  );
