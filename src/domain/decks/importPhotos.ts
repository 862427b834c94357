import { UnreadableImageError } from '@/domain/errors';
import { getItemAt } from '@/domain/getItemAt';
import type { PhotoSelection, PickedPhoto } from '@/domain/services/PhotoPicker';

import type { DeckServices } from './DeckServices';
import { getRejectionCause, type RejectionCause } from './imageLimits';
import { renderWholeImage, storeSlotImage, type SlotAddress } from './slotImages';

export interface ImportOutcome {
  slot: number;
  fileName: string | null;
  /** Null when the photo was stored. */
  rejectionCause: RejectionCause | null;
}

interface ImportObserver {
  isCancelled(): boolean;
  onOutcome(outcome: ImportOutcome): void;
}

/**
 * Commits the photos one at a time. A rejected photo leaves its slot unchanged, so that the later
 * photos still reach their own cards. A failed write stops the import and rejects.
 */
export async function importPhotos(
  services: DeckServices,
  { target, photos }: PhotoSelection,
  observer: ImportObserver,
): Promise<void> {
  try {
    for (const [index, photo] of photos.entries()) {
      if (observer.isCancelled()) return;
      const slot = getItemAt(target.slots, index);
      const rejectionCause = await importPhoto(services, { deckId: target.deckId, slot }, photo);
      observer.onOutcome({ slot, fileName: photo.fileName, rejectionCause });
    }
  } finally {
    for (const { uri } of photos) services.temporaryPhotos.deleteFile(uri);
  }
}

async function importPhoto(
  services: DeckServices,
  address: SlotAddress,
  photo: PickedPhoto,
): Promise<RejectionCause | null> {
  const rejectionCause = getRejectionCause(photo);
  if (rejectionCause) return rejectionCause;
  try {
    await storeSlotImage(
      services,
      address,
      await renderWholeImage(services, photo.uri),
      'imported',
    );
    return null;
  } catch (error) {
    if (error instanceof UnreadableImageError) return 'unreadable';
    throw error;
  }
}
