import type { CustomDeck } from '@/domain/entities/Deck';
import type { ImageStorage } from '@/domain/services/ImageStorage';

import type { DeckServices } from './DeckServices';

// Module state, because Android can recreate the app and its services while a write continues.
let lastLockHolder: Promise<unknown> = Promise.resolve();

/**
 * Runs `task` after all earlier ones. Code that writes image files outside a transaction holds this
 * lock until it has committed their rows, so that `deleteOrphanedImages` never sees them first.
 */
export function runWithImageLock<Result>(task: () => Promise<Result>): Promise<Result> {
  const result = lastLockHolder.then(task);
  lastLockHolder = result.catch(() => undefined);
  return result;
}

export function listImageFileNames(deck: CustomDeck): string[] {
  return Object.values(deck.imagesBySlot).flatMap((image) =>
    image ? [image.fileName, image.thumbnailFileName] : [],
  );
}

/** Never rejects: `deleteOrphanedImages` removes what is left at the next start-up. */
export async function deleteImageFiles(storage: ImageStorage, fileNames: string[]): Promise<void> {
  await Promise.allSettled(fileNames.map((fileName) => storage.deleteFile(fileName)));
}

/** Deletes the files that no row references. When a read fails, it rejects and deletes nothing. */
export function deleteOrphanedImages({ database, imageStorage }: DeckServices): Promise<void> {
  return runWithImageLock(async () => {
    const storedFileNames = await imageStorage.listFileNames();
    if (storedFileNames.length === 0) return;
    // A restore writes its files inside a transaction, which cannot overlap this operation.
    await database.runQuery(async ({ decks }) => {
      const referencedFileNames = new Set((await decks.list()).flatMap(listImageFileNames));
      await deleteImageFiles(
        imageStorage,
        storedFileNames.filter((fileName) => !referencedFileNames.has(fileName)),
      );
    });
  });
}
