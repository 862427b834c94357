import { getCard } from '@/content/cards';
import { BACK_SLOT } from '@/domain/entities/Deck';
import { slotStrings } from '@/strings/decks';

export function getSlotName(slot: number): string {
  return slot === BACK_SLOT ? slotStrings.cardBack : getCard(slot).name;
}

/** Returns "15 · Bear" or "Card back". */
export function getSlotTitle(slot: number): string {
  return slot === BACK_SLOT ? slotStrings.cardBack : slotStrings.title(slot, getCard(slot).name);
}
