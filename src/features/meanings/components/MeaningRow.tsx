import { useRouter } from 'expo-router';
import { memo } from 'react';

import { CardRow } from '@/components/cards/CardRow';
import { Icon } from '@/components/common/Icon';
import { ROUTES } from '@/constants/routes';
import type { Deck } from '@/domain/entities/Deck';
import type { CardMatch } from '@/domain/meanings/searchCards';
import { meaningStrings } from '@/strings/meanings';

interface MeaningRowProps extends CardMatch {
  deck: Deck;
  personalKeywords?: string[];
}

export const MeaningRow = memo(function MeaningRow(props: MeaningRowProps) {
  const { deck, card, personalKeywords = [] } = props;
  const router = useRouter();
  return (
    <CardRow
      deck={deck}
      cardNumbers={[card.number]}
      cardWidth={56}
      overline={describeMatch(props)}
      title={meaningStrings.listTitle(card.number, card.name)}
      text={[...new Set([...personalKeywords, ...card.keywords])].join(', ')}
      trailing={<Icon name="next" tone="muted" />}
      onPress={() => router.navigate(ROUTES.meaning(card.number))}
    />
  );
});

/** Explains a match in text that the row does not otherwise show. */
function describeMatch({ card, field }: CardMatch): string | undefined {
  if (field === 'aliases') return meaningStrings.aliases(card.aliases);
  return field === 'note' ? meaningStrings.foundInNotes : undefined;
}
