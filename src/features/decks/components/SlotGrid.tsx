import { Pressable, useWindowDimensions, View } from 'react-native';

import { CardOutline } from '@/components/cards/CardOutline';
import { AppText } from '@/components/common/AppText';
import { DECK_SLOTS, isSlotFilled, listEmptySlots } from '@/domain/decks/slots';
import type { Deck } from '@/domain/entities/Deck';
import { useContentWidth } from '@/hooks/useContentWidth';
import { slotStrings } from '@/strings/decks';

import { getSlotName } from '../services/slotNames';
import { SlotImage } from './SlotImage';

const COLUMN_GAP = 12;
const PREFERRED_CARD_WIDTH = 80;

interface SlotGridProps {
  deck: Deck;
  selectedSlot?: number | null;
  onPressSlot: (slot: number) => void;
}

/** The 36 cards and the card back. */
export function SlotGrid({ deck, selectedSlot, onPressSlot }: SlotGridProps) {
  const gridWidth = useContentWidth() + COLUMN_GAP;
  const textScale = Math.min(2, Math.max(1, useWindowDimensions().fontScale));
  const columnCount = Math.round(gridWidth / (PREFERRED_CARD_WIDTH * textScale + COLUMN_GAP));
  const cardWidth = Math.floor(gridWidth / columnCount) - COLUMN_GAP;
  const [nextSlot] = listEmptySlots(deck);

  return (
    <View className="flex-row flex-wrap gap-y-2.5 pt-1" style={{ columnGap: COLUMN_GAP }}>
      {DECK_SLOTS.map((slot) => {
        const name = getSlotName(slot);
        return (
          <Pressable
            key={slot}
            role="button"
            aria-label={isSlotFilled(deck, slot) ? name : slotStrings.empty(name)}
            onPress={() => onPressSlot(slot)}
            className="gap-1 active:opacity-60"
            style={{ width: cardWidth }}
          >
            <SlotImage deck={deck} slot={slot} width={cardWidth} isNext={slot === nextSlot} />
            {slot === selectedSlot && <CardOutline cardWidth={cardWidth} />}
            <AppText variant="caption" tone="muted" numberOfLines={1} className="text-center">
              {name}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
