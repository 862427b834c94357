import type { CustomDeck, DeckImage } from '@/domain/entities/Deck';
import type { ImageStorage } from '@/domain/services/ImageStorage';
import type { RandomSource } from '@/domain/services/RandomSource';

import { getReferencedFileNames } from './backupFormat';
import type { BackupArchive } from './openBackupArchive';

interface ImageRestorerOptions {
  archive: BackupArchive;
  imageStorage: ImageStorage;
  random: RandomSource;
  reportStep(): Promise<void>;
}

/** Copies images out of `archive`. It never overwrites a file, so deleting its own undoes it. */
export async function createImageRestorer(options: ImageRestorerOptions) {
  const { archive, imageStorage, random, reportStep } = options;
  const storedFileNames = new Set(await imageStorage.listFileNames());
  const writtenFileNames: string[] = [];

  async function writeFile(fileName: string, bytes: Uint8Array) {
    await imageStorage.writeFile(fileName, bytes);
    storedFileNames.add(fileName);
    writtenFileNames.push(fileName);
    return fileName;
  }

  /** Returns the stored name, which differs when another image already has `fileName`. */
  async function restoreFile(fileName: string, suffix: string): Promise<string> {
    if (!archive.imageFileNames.has(fileName)) return fileName;
    await reportStep();
    const bytes = await archive.readImage(fileName);
    if (!storedFileNames.has(fileName)) return writeFile(fileName, bytes);
    if (areBytesEqual(bytes, await imageStorage.readFile(fileName))) return fileName;
    return writeFile(random.createId() + suffix, bytes);
  }

  async function restoreImage(image: DeckImage): Promise<DeckImage> {
    return {
      ...image,
      fileName: await restoreFile(image.fileName, '.jpg'),
      thumbnailFileName: await restoreFile(image.thumbnailFileName, '-thumbnail.jpg'),
    };
  }

  return {
    writtenFileNames,

    /** Returns `deck` with its stored file names. A missing file never replaces a stored image. */
    async restoreDeckImages(deck: CustomDeck, storedDeck?: CustomDeck): Promise<CustomDeck> {
      const imagesBySlot: CustomDeck['imagesBySlot'] = {};
      for (const [slotKey, image] of Object.entries(deck.imagesBySlot)) {
        if (!image) continue;
        const slot = Number(slotKey);
        const storedImage = storedDeck?.imagesBySlot[slot];
        const keepsStoredImage = storedImage && !archive.imageFileNames.has(image.fileName);
        imagesBySlot[slot] = keepsStoredImage ? storedImage : await restoreImage(image);
      }
      return { ...deck, imagesBySlot };
    },

    /** Replaces the files that `decks` reference and the device has lost. */
    async restoreMissingFiles(decks: CustomDeck[]) {
      for (const fileName of getReferencedFileNames(decks)) {
        if (storedFileNames.has(fileName) || !archive.imageFileNames.has(fileName)) continue;
        await reportStep();
        await writeFile(fileName, await archive.readImage(fileName));
      }
    },
  };
}

export type ImageRestorer = Awaited<ReturnType<typeof createImageRestorer>>;

function areBytesEqual(left: Uint8Array, right: Uint8Array): boolean {
  return left.length === right.length && left.every((byte, index) => byte === right[index]);
}
