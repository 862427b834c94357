import { useState } from 'react';
import type { ZodType } from 'zod';

import type { CardNote } from '@/domain/entities/CardNote';
import { useSaveCardNote } from '@/queries/cardNotes';
import { useServices } from '@/services/useServices';

import { keywordListSchema, noteTextSchema } from '../services/cardNoteSchemas';

/** Stores each valid change at once. Invalid input stays in its field, and is not stored. */
export function useCardNoteEditor(initialNote: Omit<CardNote, 'updatedAt'>) {
  const { clock } = useServices();
  const saveNote = useSaveCardNote();
  // The variables of the last write hold the newest valid values, even if that write failed.
  const note = saveNote.variables ?? initialNote;

  function saveChanges(changes: Partial<CardNote>) {
    saveNote.mutate({ ...note, ...changes, updatedAt: clock.getNow().getTime() });
  }

  const textField = useValidatedField(initialNote.text, noteTextSchema, (text) =>
    saveChanges({ text }),
  );
  const keywordsField = useValidatedField(
    initialNote.keywords.join(', '),
    keywordListSchema,
    (keywords) => saveChanges({ keywords }),
  );

  return {
    textField,
    keywordsField,
    keywords: note.keywords,
    hasUnsavedChanges: saveNote.isError || !!textField.error || !!keywordsField.error,
    writeError: saveNote.error,
    retryWrite: () => saveChanges({}),
  };
}

function useValidatedField<Output>(
  initialValue: string,
  schema: ZodType<Output, string>,
  onValidChange: (output: Output) => void,
) {
  const [field, setField] = useState<{ value: string; error?: string }>({ value: initialValue });

  function onChangeText(value: string) {
    const result = schema.safeParse(value);
    setField({ value, error: result.error?.issues[0]?.message });
    if (result.success) onValidChange(result.data);
  }

  return { ...field, onChangeText };
}
