import { getUsableDeck } from '@/content/decks';
import type { Deck } from '@/domain/entities/Deck';
import { useDecks } from '@/queries/decks';
import { useSettings } from '@/queries/settings';

export function useWidgetDeck(): Deck {
  return getUsableDeck(useDecks(), useSettings().widgetDeckId);
}
