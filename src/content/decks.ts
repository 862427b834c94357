import {
  FALLBACK_DECK_ID,
  isDeckComplete,
  type BuiltInDeck,
  type Deck,
} from '@/domain/entities/Deck';

import type { BundledImage } from './deck-images/BundledImage';
import { CARNIVAL_IMAGES } from './deck-images/carnival';
import { HEIRLOOM_IMAGES } from './deck-images/heirloom';
import { NOCTURNE_IMAGES } from './deck-images/nocturne';

export const FALLBACK_DECK: BuiltInDeck = {
  id: FALLBACK_DECK_ID,
  name: 'Heirloom',
  builtIn: true,
  artStyle: 'traditional',
};

export const BUILT_IN_DECKS: BuiltInDeck[] = [
  FALLBACK_DECK,
  { id: 'nocturne', name: 'Nocturne', builtIn: true, artStyle: 'modern' },
  { id: 'carnival', name: 'Carnival', builtIn: true, artStyle: 'modern' },
];

const IMAGES_BY_DECK_ID: Record<string, BundledImage[]> = {
  heirloom: HEIRLOOM_IMAGES,
  nocturne: NOCTURNE_IMAGES,
  carnival: CARNIVAL_IMAGES,
};

export function getBundledImage(deckId: string, slot: number): BundledImage | undefined {
  return IMAGES_BY_DECK_ID[deckId]?.[slot];
}

/** Returns the deck with `deckId`, or the first built-in deck if it is missing or incomplete. */
export function getUsableDeck(decks: Deck[], deckId: string): Deck {
  return decks.find((deck) => deck.id === deckId && isDeckComplete(deck)) ?? FALLBACK_DECK;
}
