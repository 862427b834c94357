import { View } from 'react-native';

import { CardImage } from '@/components/cards/CardImage';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { isSlotFilled } from '@/domain/decks/slots';
import { CARD_ASPECT_RATIO } from '@/domain/entities/Card';
import { BACK_SLOT, type Deck } from '@/domain/entities/Deck';

interface SlotImageProps {
  deck: Deck;
  slot: number;
  width: number;
  /** Marks the empty slot that the next import or scan fills. */
  isNext?: boolean;
}

/** The image of a slot, or a dashed outline while the slot is empty. */
export function SlotImage({ deck, slot, width, isNext = false }: SlotImageProps) {
  if (isSlotFilled(deck, slot))
    return <CardImage deck={deck} slot={slot} width={width} hasShadow />;
  const tone = isNext ? 'primary' : 'muted';
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-md border border-dashed ${isNext ? 'border-primary bg-selected' : 'border-outline'}`}
      style={{ width, height: width / CARD_ASPECT_RATIO }}
    >
      {slot === BACK_SLOT ? (
        <Icon name="cardBack" size={24} tone={tone} />
      ) : (
        <AppText variant="title" tone={tone}>
          {slot}
        </AppText>
      )}
    </View>
  );
}
