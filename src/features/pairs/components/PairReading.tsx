import { View } from 'react-native';

import { getPairTitle } from '@/components/cards/PairRow';
import { AppText } from '@/components/common/AppText';
import { Callout } from '@/components/common/Callout';
import { getCard } from '@/content/cards';
import { getCombinationText } from '@/content/combinations';
import { getItemAt } from '@/domain/getItemAt';
import type { CardPair } from '@/domain/pairing/cardPair';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { pairStrings } from '@/strings/pairs';

const KEYWORD_COUNT = 4;

/** The hint from both cards' keywords, then the written combination. */
export function PairReading({ pair }: { pair: CardPair }) {
  const subject = getCard(pair.subjectCardNumber);
  const modifier = getCard(pair.modifierCardNumber);
  const title = getPairTitle(pair);
  useAnnouncement(title);

  return (
    <>
      <View className="gap-1.5 rounded-2xl border border-border bg-surface p-4">
        <AppText variant="overline" tone="accent">
          {pairStrings.hintTitle}
        </AppText>
        <AppText variant="bodyStrong">
          {pairStrings.hint(getItemAt(subject.keywords, 0), getItemAt(modifier.keywords, 0))}
        </AppText>
        {[subject, modifier].map(({ name, keywords }) => (
          <AppText key={name} variant="label" tone="muted">
            {pairStrings.keywords(name, keywords.slice(0, KEYWORD_COUNT))}
          </AppText>
        ))}
      </View>
      <Callout title={title} text={getCombinationText(subject.number, modifier.number)} />
    </>
  );
}
