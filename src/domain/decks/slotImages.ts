import type { DeckImage } from '@/domain/entities/Deck';
import { rotateCornerOrder } from '@/domain/scanner/quadrilateral';
import type { RenderedImage } from '@/domain/services/Imaging';

import { updateDeck } from './deckRecords';
import type { DeckServices } from './DeckServices';
import { deleteImageFiles, runWithImageLock } from './imageFiles';
import { getImageCorners, transposeSize } from './imageFrames';

export interface SlotAddress {
  deckId: string;
  slot: number;
}

/** Writes new files, then commits the row. On failure the slot keeps its previous image. */
export function storeSlotImage(
  services: DeckServices,
  { deckId, slot }: SlotAddress,
  { imageBytes, thumbnailBytes }: RenderedImage,
  source: DeckImage['source'],
): Promise<void> {
  const { imageStorage, random } = services;
  const imageId = random.createId();
  const fileName = `${imageId}.jpg`;
  const thumbnailFileName = `${imageId}-thumbnail.jpg`;

  return runWithImageLock(async () => {
    try {
      await imageStorage.writeFile(fileName, imageBytes);
      await imageStorage.writeFile(thumbnailFileName, thumbnailBytes);
      await updateDeck(services, deckId, ({ imagesBySlot }) => ({
        imagesBySlot: { ...imagesBySlot, [slot]: { fileName, thumbnailFileName, source } },
      }));
    } catch (error) {
      await deleteImageFiles(imageStorage, [fileName, thumbnailFileName]);
      throw error;
    }
  });
}

/** Renders the whole image at `uri`, uncropped, so that a later crop can use all of it. */
export async function renderWholeImage(
  { imaging, temporaryPhotos }: DeckServices,
  uri: string,
  { isRotated = false } = {},
): Promise<RenderedImage> {
  const photo = await imaging.normalizePhoto(uri);
  const corners = getImageCorners(photo);
  try {
    return await (isRotated
      ? imaging.renderImage(photo, rotateCornerOrder(corners), transposeSize(photo))
      : imaging.renderImage(photo, corners, photo));
  } finally {
    temporaryPhotos.deleteFile(photo.uri);
  }
}

/** Replaces the slot's `image` with a copy that is rotated 90° clockwise. */
export async function rotateSlotImage(
  services: DeckServices,
  address: SlotAddress,
  image: DeckImage,
): Promise<void> {
  const uri = services.imageStorage.getUri(image.fileName);
  const rotatedImage = await renderWholeImage(services, uri, { isRotated: true });
  await storeSlotImage(services, address, rotatedImage, image.source);
}

export function swapSlots(
  services: DeckServices,
  { deckId, slot }: SlotAddress,
  otherSlot: number,
): Promise<void> {
  return updateDeck(services, deckId, ({ imagesBySlot }) => ({
    imagesBySlot: omitEmptySlots({
      ...imagesBySlot,
      [slot]: imagesBySlot[otherSlot],
      [otherSlot]: imagesBySlot[slot],
    }),
  }));
}

export function clearSlot(services: DeckServices, { deckId, slot }: SlotAddress): Promise<void> {
  return updateDeck(services, deckId, ({ imagesBySlot }) => ({
    imagesBySlot: omitEmptySlots({ ...imagesBySlot, [slot]: undefined }),
  }));
}

function omitEmptySlots(imagesBySlot: Partial<Record<number, DeckImage>>) {
  return Object.fromEntries(Object.entries(imagesBySlot).filter(([, image]) => image));
}
