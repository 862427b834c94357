import { useState } from 'react';

import { CardRow } from '@/components/cards/CardRow';
import { MeaningSheet } from '@/components/cards/MeaningSheet';
import { Icon } from '@/components/common/Icon';
import { RowGroup } from '@/components/common/RowGroup';
import { SectionTitle } from '@/components/common/SectionTitle';
import { getCard } from '@/content/cards';
import { useDefaultDeck } from '@/queries/decks';
import { practiceStrings } from '@/strings/practice';

import { listMainKeywords } from '../services/describeQuestion';

/** Renders nothing when `cardNumbers` is empty. */
export function MissedCardList({ cardNumbers }: { cardNumbers: number[] }) {
  const deck = useDefaultDeck();
  const [openCardNumber, setOpenCardNumber] = useState<number | null>(null);
  if (cardNumbers.length === 0) return null;

  return (
    <>
      <SectionTitle title={practiceStrings.missedCards} />
      <RowGroup>
        {cardNumbers.map((cardNumber) => (
          <CardRow
            key={cardNumber}
            deck={deck}
            cardNumbers={[cardNumber]}
            title={getCard(cardNumber).name}
            text={listMainKeywords(cardNumber).join(', ')}
            trailing={<Icon name="next" tone="muted" />}
            onPress={() => setOpenCardNumber(cardNumber)}
          />
        ))}
      </RowGroup>
      {openCardNumber !== null && (
        <MeaningSheet
          deck={deck}
          cardNumber={openCardNumber}
          onClose={() => setOpenCardNumber(null)}
        />
      )}
    </>
  );
}
