import { useState } from 'react';

import { swapSlots } from '@/domain/decks/slotImages';
import { useServices } from '@/services/useServices';
import { showToast } from '@/state/toastStore';
import { slotStrings } from '@/strings/decks';

import { getSlotName } from '../services/slotNames';
import { useDeckMutation } from './useDeckMutation';

/** A swap takes two steps: `start` with one slot, then `finish` with the other. */
export function useSlotSwap(deckId: string) {
  const services = useServices();
  const [sourceSlot, setSourceSlot] = useState<number | null>(null);
  const swap = useDeckMutation(
    ([slot, otherSlot]: [number, number]) => swapSlots(services, { deckId, slot }, otherSlot),
    (_, [slot, otherSlot]) => {
      setSourceSlot(null);
      showToast(slotStrings.swapped(getSlotName(slot), getSlotName(otherSlot)));
    },
  );

  function cancel() {
    if (swap.error) swap.reset();
    setSourceSlot(null);
  }

  function finish(targetSlot: number) {
    if (sourceSlot === null || targetSlot === sourceSlot) cancel();
    else swap.run([sourceSlot, targetSlot]);
  }

  return { sourceSlot, start: setSourceSlot, finish, cancel, error: swap.error, retry: swap.retry };
}
