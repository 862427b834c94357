import { useState } from 'react';
import { View } from 'react-native';

import { PairRow } from '@/components/cards/PairRow';
import { AppText } from '@/components/common/AppText';
import { Header } from '@/components/common/Header';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { CARD_NUMBERS, type Card } from '@/domain/entities/Card';
import { swapPair } from '@/domain/pairing/cardPair';
import { combinationStrings, meaningStrings } from '@/strings/meanings';

import { CardLoader } from '../components/CardLoader';

export function CombinationsScreen() {
  return <CardLoader Content={CombinationsContent} />;
}

function CombinationsContent({ card }: { card: Card }) {
  const [role, setRole] = useState<'subject' | 'modifier'>('subject');
  const isSubject = role === 'subject';

  function renderRow(otherCardNumber: number) {
    const pair = { subjectCardNumber: card.number, modifierCardNumber: otherCardNumber };
    return <PairRow key={otherCardNumber} pair={isSubject ? pair : swapPair(pair)} />;
  }

  const header = (
    <>
      <Header title={card.name} subtitle={meaningStrings.withOtherCards} />
      <View className="px-4 pb-3">
        <SegmentedControl
          label={combinationStrings.order}
          options={{
            subject: combinationStrings.first(card.name),
            modifier: combinationStrings.second(card.name),
          }}
          value={role}
          onChange={setRole}
        />
      </View>
    </>
  );

  return (
    <ScrollScreen header={header}>
      <AppText variant="label" tone="muted">
        {(isSubject ? combinationStrings.asSubject : combinationStrings.asModifier)(card.name)}
      </AppText>
      <View className="gap-1">
        {CARD_NUMBERS.filter((cardNumber) => cardNumber !== card.number).map(renderRow)}
      </View>
    </ScrollScreen>
  );
}
