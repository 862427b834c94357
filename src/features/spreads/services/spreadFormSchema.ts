import { z } from 'zod';

import { CARD_COUNT } from '@/domain/entities/Card';
import {
  LAYOUT_TYPES,
  MAX_POSITION_LABEL_LENGTH,
  MAX_POSITION_PROMPT_LENGTH,
  MAX_SPREAD_NAME_LENGTH,
  MAX_SPREAD_PURPOSE_LENGTH,
  TECHNIQUE_IDS,
} from '@/domain/entities/Spread';
import { CANVAS_COLUMN_COUNT, CANVAS_ROW_COUNT } from '@/domain/layout/createCells';
import { createTextSchema } from '@/features/readings/services/readingSchemas';
import { wizardStrings } from '@/strings/spreads';

export const MAX_COUNTS = {
  cardCount: CARD_COUNT,
  rowCount: CANVAS_ROW_COUNT,
  columnCount: CANVAS_COLUMN_COUNT,
};
export type CountFieldName = keyof typeof MAX_COUNTS;

/** Returns 0 unless `text` is a whole number. Spaces and full-width digits are accepted. */
export function parseCount(text: string): number {
  const digits = text.normalize('NFKC').trim();
  return /^\d+$/.test(digits) ? Number(digits) : 0;
}

/** The counts are stored as typed. `rowCount` and `columnCount` are validated only for a grid. */
export const layoutSchema = z
  .object({
    layoutType: z.enum(LAYOUT_TYPES),
    cardCount: z.string(),
    rowCount: z.string(),
    columnCount: z.string(),
    freeCells: z.array(z.object({ x: z.number(), y: z.number() })),
  })
  .superRefine((layout, context) => {
    function validateRange(fieldName: CountFieldName) {
      const count = parseCount(layout[fieldName]);
      if (count >= 1 && count <= MAX_COUNTS[fieldName]) return count;
      const message = wizardStrings.outOfRange(MAX_COUNTS[fieldName]);
      context.addIssue({ code: 'custom', path: [fieldName], message });
      return null;
    }

    const cardCount = validateRange('cardCount');
    if (layout.layoutType !== 'grid') return;
    const rowCount = validateRange('rowCount');
    const columnCount = validateRange('columnCount');
    if (cardCount && rowCount && columnCount && rowCount * columnCount < cardCount) {
      const message = wizardStrings.gridTooSmall(rowCount, columnCount, cardCount);
      context.addIssue({ code: 'custom', path: ['columnCount'], message });
    }
  });

const positionTextsSchema = z.array(
  z.object({
    label: createTextSchema(MAX_POSITION_LABEL_LENGTH),
    prompt: createTextSchema(MAX_POSITION_PROMPT_LENGTH),
  }),
);

export const spreadFormSchema = z
  .object({
    name: createTextSchema(MAX_SPREAD_NAME_LENGTH).min(1, wizardStrings.nameRequired),
    purpose: createTextSchema(MAX_SPREAD_PURPOSE_LENGTH),
    layout: layoutSchema,
    /** Always 36 entries, so that lowering the count loses no text. Only those in use are validated. */
    positionTexts: z.array(z.object({ label: z.string(), prompt: z.string() })),
    /** Exclusions are stored so that a change of layout enables the techniques it adds. */
    excludedTechniques: z.array(z.enum(TECHNIQUE_IDS)),
  })
  .superRefine(({ layout, positionTexts }, context) => {
    const usedTexts = positionTexts.slice(0, parseCount(layout.cardCount));
    for (const { path, message } of positionTextsSchema.safeParse(usedTexts).error?.issues ?? []) {
      context.addIssue({ code: 'custom', path: ['positionTexts', ...path], message });
    }
  });

export type LayoutValues = z.infer<typeof layoutSchema>;
export type SpreadFormValues = z.infer<typeof spreadFormSchema>;
