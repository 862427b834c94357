import { useQueryClient } from '@tanstack/react-query';

import { importPhotos, type ImportOutcome } from '@/domain/decks/importPhotos';
import type { ImportTarget, PickedPhoto } from '@/domain/services/PhotoPicker';
import { DECKS_KEY } from '@/queries/decks';
import { useServices } from '@/services/useServices';
import {
  getDeckImport,
  isImportRunning,
  setDeckImport,
  updateDeckImport,
} from '@/state/deckImportStore';
import { showToast } from '@/state/toastStore';
import { importStrings } from '@/strings/decks';

/**
 * Returns a function that imports `pickedPhotos` into `target`, or opens the picker without them.
 * It reports progress and failure through the deck import store, and never rejects.
 */
export function useDeckImporter() {
  const services = useServices();
  const queryClient = useQueryClient();

  return async function startImport(target: ImportTarget, pickedPhotos?: PickedPhoto[]) {
    const { deckId } = target;
    if (isImportRunning(getDeckImport(deckId))) return;
    setDeckImport(deckId, { status: 'picking', photoCount: 0, outcomes: [], error: null });
    let outcomes: ImportOutcome[] = [];

    const isCancelled = () => getDeckImport(deckId)?.status !== 'importing';
    function onOutcome(outcome: ImportOutcome) {
      outcomes = [...outcomes, outcome];
      updateDeckImport(deckId, { outcomes });
      void queryClient.invalidateQueries({ queryKey: DECKS_KEY });
    }

    try {
      const photos = pickedPhotos ?? (await services.photoPicker.pickPhotos(target));
      updateDeckImport(deckId, { status: 'importing', photoCount: photos.length });
      await importPhotos(services, { target, photos }, { isCancelled, onOutcome });
      updateDeckImport(deckId, { status: 'finished' });
      if (outcomes.length > 0 && outcomes.every(({ rejectionCause }) => !rejectionCause)) {
        showToast(importStrings.added(outcomes.length));
      }
    } catch (error) {
      updateDeckImport(deckId, { status: 'finished', error: error as Error });
    }
  };
}
