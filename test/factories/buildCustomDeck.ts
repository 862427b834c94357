import type { CustomDeck } from '@/domain/entities/Deck';

/** Builds a deck with images for cards 1 to `cardCount`. It stores no files. */
export function buildCustomDeck({ cardCount = 36, id = 'deck-1', ...overrides } = {}): CustomDeck {
  const imageEntries = Array.from({ length: cardCount }, (_, index) => [
    index + 1,
    {
      fileName: `${id}-${index + 1}.jpg`,
      thumbnailFileName: `${id}-${index + 1}-thumbnail.jpg`,
      source: 'imported',
    },
  ]);
  return {
    id,
    name: 'Grandmother’s deck',
    builtIn: false,
    artStyle: 'custom',
    imagesBySlot: Object.fromEntries(imageEntries),
    createdAt: 1000,
    updatedAt: 1000,
    ...overrides,
  };
}
