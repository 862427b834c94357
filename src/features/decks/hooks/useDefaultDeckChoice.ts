import type { Deck } from '@/domain/entities/Deck';
import { useDefaultDeck } from '@/queries/decks';
import { useUpdateSettings } from '@/queries/settings';
import { showToast } from '@/state/toastStore';
import { deckStrings } from '@/strings/decks';

export function useDefaultDeckChoice(deck: Deck, onChosen?: () => void) {
  const update = useUpdateSettings();

  function onSuccess() {
    showToast(deckStrings.defaultSet(deck.name));
    onChosen?.();
  }

  return {
    isDefault: useDefaultDeck().id === deck.id,
    error: update.error,
    makeDefault: () => update.mutate({ defaultDeckId: deck.id }, { onSuccess }),
  };
}
