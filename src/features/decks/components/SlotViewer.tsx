import { View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { DECK_SLOTS } from '@/domain/decks/slots';
import type { Deck } from '@/domain/entities/Deck';
import { getItemAt } from '@/domain/getItemAt';
import { useContentWidth } from '@/hooks/useContentWidth';
import { slotStrings } from '@/strings/decks';

import { SlotImage } from './SlotImage';

/** The two buttons and the gaps beside them. */
const CONTROLS_WIDTH = 2 * (44 + 10);

interface SlotViewerProps {
  deck: Deck;
  slot: number;
  maxCardWidth: number;
  onChangeSlot: (slot: number) => void;
}

/** One card at a large size, between buttons that step through the deck. */
export function SlotViewer({ deck, slot, maxCardWidth, onChangeSlot }: SlotViewerProps) {
  const cardWidth = Math.min(maxCardWidth, useContentWidth() - CONTROLS_WIDTH);

  function changeSlotBy(offset: number) {
    const index = (DECK_SLOTS.indexOf(slot) + offset + DECK_SLOTS.length) % DECK_SLOTS.length;
    onChangeSlot(getItemAt(DECK_SLOTS, index));
  }

  return (
    <View className="flex-row items-center justify-between pb-1">
      <IconButton icon="previous" label={slotStrings.previous} onPress={() => changeSlotBy(-1)} />
      <SlotImage deck={deck} slot={slot} width={cardWidth} />
      <IconButton icon="next" label={slotStrings.next} onPress={() => changeSlotBy(1)} />
    </View>
  );
}
