import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { ROUTES } from '@/constants/routes';
import { deleteOrphanedImages } from '@/domain/decks/imageFiles';
import { useServices } from '@/services/useServices';
import { clearDeckImports } from '@/state/deckImportStore';

import { useDeckImporter } from './useDeckImporter';

/** After the first render, removes what an interrupted run left behind and resumes its import. */
export function useDeckRecovery(): void {
  const services = useServices();
  const router = useRouter();
  const startImport = useDeckImporter();

  async function resumePendingImport() {
    const selection = await services.photoPicker.takePendingSelection();
    if (!selection) return;
    router.navigate(ROUTES.deck(selection.target.deckId));
    await startImport(selection.target, selection.photos);
  }

  const recover = useEffectEvent(async () => {
    // The store outlives an activity that Android destroys, but its open picker never resolves.
    clearDeckImports();
    // A failed step loses no stored data, and the next start-up deletes the same files.
    await Promise.allSettled([
      deleteOrphanedImages(services),
      services.temporaryPhotos.deleteAll(),
    ]);
    // Reading the pending selection creates temporary files, so it follows their deletion.
    await Promise.allSettled([resumePendingImport()]);
  });

  useEffect(() => void recover(), []);
}
