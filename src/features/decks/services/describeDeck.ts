import { countDeckCards, isDeckComplete, type Deck } from '@/domain/entities/Deck';
import { deckStrings } from '@/strings/decks';

export function describeDeck(deck: Deck): string {
  return isDeckComplete(deck)
    ? deckStrings.artStyles[deck.artStyle]
    : deckStrings.incomplete(countDeckCards(deck));
}
