import { queryOptions, useSuspenseQuery } from '@tanstack/react-query';

import { BUILT_IN_DECKS, FALLBACK_DECK, getUsableDeck } from '@/content/decks';
import type { Deck } from '@/domain/entities/Deck';
import type { Database } from '@/domain/repositories/Database';
import { useServices } from '@/services/useServices';

import { useSettings } from './settings';

export const DECKS_KEY = ['decks'];

export function getDecksQuery(database: Database) {
  return queryOptions({
    queryKey: DECKS_KEY,
    queryFn: async (): Promise<Deck[]> => [
      ...BUILT_IN_DECKS,
      ...(await database.runQuery(({ decks }) => decks.list())),
    ],
  });
}

/** Never suspends, because the root layout loads the decks before any screen. */
export function useDecks(): Deck[] {
  return useSuspenseQuery(getDecksQuery(useServices().database)).data;
}

/** Returns the deck of a reading, even if some of its slots have since been cleared. */
export function useReadingDeck(deckId: string): Deck {
  return useDecks().find((deck) => deck.id === deckId) ?? FALLBACK_DECK;
}

export function useDefaultDeck(): Deck {
  return getUsableDeck(useDecks(), useSettings().defaultDeckId);
}
