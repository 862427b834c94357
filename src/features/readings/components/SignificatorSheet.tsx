import { View } from 'react-native';

import { CardGrid } from '@/components/cards/CardGrid';
import { AppText } from '@/components/common/AppText';
import { Chip } from '@/components/common/Chip';
import { Sheet } from '@/components/common/Sheet';
import { getCard } from '@/content/cards';
import type { Deck } from '@/domain/entities/Deck';
import { significatorStrings } from '@/strings/readings';

const MAN_CARD_NUMBER = 28;
const WOMAN_CARD_NUMBER = 29;

export function getSignificatorName(significator: number | null): string {
  return significator === null ? significatorStrings.none : getCard(significator).name;
}

interface SignificatorSheetProps {
  deck: Deck;
  significator: number | null;
  onChange: (significator: number | null) => void;
  onClose: () => void;
}

export function SignificatorSheet({
  deck,
  significator,
  onChange,
  onClose,
}: SignificatorSheetProps) {
  function selectCard(cardNumber: number | null) {
    onChange(cardNumber);
    onClose();
  }

  return (
    <Sheet title={significatorStrings.title} onClose={onClose}>
      <AppText tone="muted">{significatorStrings.explanation}</AppText>
      <View className="flex-row flex-wrap gap-2">
        {[MAN_CARD_NUMBER, WOMAN_CARD_NUMBER, null].map((cardNumber) => (
          <Chip
            key={String(cardNumber)}
            role="radio"
            label={getSignificatorName(cardNumber)}
            isSelected={cardNumber === significator}
            onPress={() => selectCard(cardNumber)}
          />
        ))}
      </View>
      <CardGrid deck={deck} selectedCardNumber={significator} onPressCard={selectCard} />
    </Sheet>
  );
}
