import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { Deck } from '@/domain/entities/Deck';
import { useDecks } from '@/queries/decks';

/** Returns the deck of the route's `id`, or undefined for an unknown id. */
export function useRouteDeck(): Deck | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  const deck = useDecks().find((candidate) => candidate.id === id);
  // A deleted deck stays on screen while the screen slides away.
  const [lastDeck, setLastDeck] = useState(deck);
  if (deck && deck !== lastDeck) setLastDeck(deck);
  return deck ?? (lastDeck?.id === id ? lastDeck : undefined);
}
