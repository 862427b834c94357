import application from '@/constants/application.json';
import { CARDS } from '@/content/cards';
import { getBundledImage } from '@/content/decks';
import type { Deck } from '@/domain/entities/Deck';
import type { ImageStorage } from '@/domain/services/ImageStorage';
import type { WidgetContent } from '@/domain/widget/publishSnapshot';
import type { WidgetDay } from '@/domain/widget/WidgetSnapshot';

/** `deck` must be complete. Widgets get thumbnails, because iOS gives them little memory. */
export function createWidgetContent(
  deck: Deck,
  daysByDateKey: Record<string, WidgetDay>,
  imageStorage: ImageStorage,
): WidgetContent {
  const content: WidgetContent = {
    snapshot: { cardsByNumber: {}, daysByDateKey },
    imageSourcesByFileName: new Map(),
  };
  for (const { number, name } of CARDS) {
    const image = findThumbnail(deck, number, imageStorage);
    if (!image) throw new RangeError(`Deck ${deck.id} has no image for card ${number}.`);
    content.snapshot.cardsByNumber[number] = { name, imageFileName: image.fileName };
    content.imageSourcesByFileName.set(image.fileName, image.source);
  }
  return content;
}

function findThumbnail(deck: Deck, cardNumber: number, imageStorage: ImageStorage) {
  if (deck.builtIn) {
    const image = getBundledImage(deck.id, cardNumber);
    // The version is part of the name, because an app update can change the art.
    const fileName = `${deck.id}-${cardNumber}-${application.version}.webp`;
    return image && { fileName, source: image.thumbnail };
  }
  const fileName = deck.imagesBySlot[cardNumber]?.thumbnailFileName;
  return fileName ? { fileName, source: imageStorage.getUri(fileName) } : undefined;
}
