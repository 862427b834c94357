import { CARD_COUNT, CARD_NUMBERS } from './Card';

export const FALLBACK_DECK_ID = 'heirloom';
export const MAX_DECK_NAME_LENGTH = 40;
/** The slot of the card back. Slots 1 to 36 hold the card of that number. */
export const BACK_SLOT = 0;

export interface DeckImage {
  fileName: string;
  thumbnailFileName: string;
  source: 'imported' | 'scanned';
}

export interface BuiltInDeck {
  id: string;
  name: string;
  builtIn: true;
  artStyle: 'traditional' | 'modern';
}

export interface CustomDeck {
  id: string;
  name: string;
  builtIn: false;
  artStyle: 'custom';
  imagesBySlot: Partial<Record<number, DeckImage>>;
  createdAt: number;
  updatedAt: number;
}

export type Deck = BuiltInDeck | CustomDeck;

export function countDeckCards(deck: Deck): number {
  if (deck.builtIn) return CARD_COUNT;
  return CARD_NUMBERS.filter((cardNumber) => deck.imagesBySlot[cardNumber]).length;
}

export function isDeckComplete(deck: Deck): boolean {
  return countDeckCards(deck) === CARD_COUNT;
}
