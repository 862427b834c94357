import { Pressable, View } from 'react-native';

import { CardImage } from '@/components/cards/CardImage';
import { AppText } from '@/components/common/AppText';
import { DECK_SLOTS, isSlotFilled } from '@/domain/decks/slots';
import { countDeckCards, type CustomDeck } from '@/domain/entities/Deck';
import { getSlotName } from '@/features/decks/services/slotNames';
import { useContentWidth } from '@/hooks/useContentWidth';
import { scannerStrings } from '@/strings/scanner';
import { COMPACT_FONT_SCALE } from '@/theme/metrics';

const MIN_WIDTH_FOR_TWO_THUMBNAILS = 340;

interface ScanProgressProps {
  deck: CustomDeck;
  slot: number;
  nextSlot: number | undefined;
  canRescan: boolean;
  onRescan: (slot: number) => void;
}

/** The cards before `slot`, which can be tapped to scan them again, and the count so far. */
export function ScanProgress({ deck, slot, nextSlot, canRescan, onRescan }: ScanProgressProps) {
  const thumbnailCount = useContentWidth() >= MIN_WIDTH_FOR_TWO_THUMBNAILS ? 2 : 1;
  const previousSlots = DECK_SLOTS.slice(0, DECK_SLOTS.indexOf(slot))
    .filter((candidate) => isSlotFilled(deck, candidate))
    .slice(-thumbnailCount);
  const textProps = {
    variant: 'label',
    tone: 'muted',
    numberOfLines: 1,
    maxFontSizeMultiplier: COMPACT_FONT_SCALE,
  } as const;

  return (
    <View className="flex-row items-center">
      {previousSlots.map((previousSlot) => (
        <Pressable
          key={previousSlot}
          role="button"
          aria-label={scannerStrings.rescan(getSlotName(previousSlot))}
          disabled={!canRescan}
          onPress={() => onRescan(previousSlot)}
          className="w-11 active:opacity-60"
        >
          <CardImage deck={deck} slot={previousSlot} width={35} />
        </Pressable>
      ))}
      <View className="flex-1 gap-0.5">
        <AppText {...textProps}>{scannerStrings.progress(countDeckCards(deck))}</AppText>
        <AppText {...textProps}>
          {nextSlot === undefined
            ? scannerStrings.last
            : scannerStrings.next(getSlotName(nextSlot))}
        </AppText>
      </View>
    </View>
  );
}
