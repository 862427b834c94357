import { View } from 'react-native';

import { MeaningSheet } from '@/components/cards/MeaningSheet';
import { AppText } from '@/components/common/AppText';
import { Callout } from '@/components/common/Callout';
import { getHouseText } from '@/content/houses';
import { CARD_COUNT } from '@/domain/entities/Card';
import type { Deck } from '@/domain/entities/Deck';
import type { Reading } from '@/domain/entities/Reading';
import { getItemAt } from '@/domain/getItemAt';
import { cardStrings } from '@/strings/cards';

interface PositionMeaningSheetProps {
  deck: Deck;
  reading: Reading;
  index: number;
  onClose: () => void;
}

export function PositionMeaningSheet({ deck, reading, index, onClose }: PositionMeaningSheetProps) {
  const { label, prompt } = getItemAt(reading.spread.positions, index);
  return (
    <MeaningSheet deck={deck} cardNumber={getItemAt(reading.placements, index)} onClose={onClose}>
      {prompt !== '' && <Callout title={cardStrings.position(index + 1, label)} text={prompt} />}
      {reading.placements.length === CARD_COUNT && (
        <View>
          <AppText variant="bodyStrong">{cardStrings.inThisHouse}</AppText>
          <AppText tone="muted">{getHouseText(index + 1)}</AppText>
        </View>
      )}
    </MeaningSheet>
  );
}
