import { View } from 'react-native';

import { KeywordList } from '@/components/cards/KeywordList';
import { AppText } from '@/components/common/AppText';
import { Callout } from '@/components/common/Callout';
import { getCard } from '@/content/cards';
import type { Reading } from '@/domain/entities/Reading';
import { getItemAt } from '@/domain/getItemAt';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { cardStrings } from '@/strings/cards';

const KEYWORD_COUNT = 4;

export function GuidedStep({ reading, stepIndex }: { reading: Reading; stepIndex: number }) {
  const card = getCard(getItemAt(reading.placements, stepIndex));
  const { label, prompt } = getItemAt(reading.spread.positions, stepIndex);
  useAnnouncement(`${label}: ${card.name}`);

  return (
    <>
      <View>
        <AppText variant="overline" tone="accent">
          {cardStrings.position(stepIndex + 1, label)}
        </AppText>
        <AppText role="heading" variant="display">
          {card.name}
        </AppText>
      </View>
      <KeywordList keywords={card.keywords.slice(0, KEYWORD_COUNT)} />
      {prompt !== '' && <Callout title={cardStrings.askYourself} text={prompt} />}
      <AppText>{card.meaning}</AppText>
    </>
  );
}
