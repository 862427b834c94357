import { CARD_NUMBERS } from '@/domain/entities/Card';
import { BACK_SLOT, type Deck } from '@/domain/entities/Deck';

/** Every slot in the order in which it is shown and filled. */
export const DECK_SLOTS = [...CARD_NUMBERS, BACK_SLOT];

export function isSlotFilled(deck: Deck, slot: number): boolean {
  return deck.builtIn || deck.imagesBySlot[slot] !== undefined;
}

export function listEmptySlots(deck: Deck): number[] {
  return DECK_SLOTS.filter((slot) => !isSlotFilled(deck, slot));
}

/**
 * Returns the slots of one scanning run: the empty cards from `startSlot` on, the empty cards
 * before it, then the back if it is empty. The back or a filled `startSlot` is scanned alone.
 */
export function listScanSlots(deck: Deck, startSlot?: number): number[] {
  const emptySlots = listEmptySlots(deck);
  if (startSlot === undefined) return emptySlots;
  if (startSlot === BACK_SLOT || isSlotFilled(deck, startSlot)) return [startSlot];
  return [
    ...emptySlots.filter((slot) => slot >= startSlot),
    ...emptySlots.filter((slot) => slot < startSlot),
  ];
}

/** Returns undefined when the route parameter `text` names no slot. */
export function parseSlot(text: string | undefined): number | undefined {
  return DECK_SLOTS.find((slot) => String(slot) === text);
}
