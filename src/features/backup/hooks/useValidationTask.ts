import { useEffect, useState } from 'react';

import { BUILT_IN_DECKS } from '@/content/decks';
import { BUILT_IN_SPREADS } from '@/content/spreads';
import { validateBackup } from '@/domain/backup/validateBackup';
import type { PickedDocument } from '@/domain/services/DocumentPicker';
import { useServices } from '@/services/useServices';

import { useStoppableTask } from './useStoppableTask';

/** Picks a file and validates it. The result is null when the user cancels the picker. */
export function useValidationTask() {
  const { documentPicker } = useServices();
  const [pickedDocument, setPickedDocument] = useState<PickedDocument | null>(null);
  useEffect(() => () => pickedDocument?.release(), [pickedDocument]);

  return useStoppableTask(async (onProgress) => {
    const file = await documentPicker.pickZipFile();
    setPickedDocument(file);
    if (!file) return null;

    await onProgress(0);
    const archive = await validateBackup(file, {
      builtInDecks: BUILT_IN_DECKS,
      builtInSpreads: BUILT_IN_SPREADS,
      onProgress,
    });
    return { fileName: file.name, archive };
  });
}
