import { useRouter } from 'expo-router';

import { ROUTES } from '@/constants/routes';
import { getCard } from '@/content/cards';
import { getCombinationText } from '@/content/combinations';
import type { CardPair } from '@/domain/pairing/cardPair';
import { useDefaultDeck } from '@/queries/decks';
import { cardStrings } from '@/strings/cards';

import { CardRow } from './CardRow';

/** A pair beside its written combination. A tap lays the pair on the Pairing screen. */
export function PairRow({ pair }: { pair: CardPair }) {
  const router = useRouter();
  const { subjectCardNumber, modifierCardNumber } = pair;
  return (
    <CardRow
      deck={useDefaultDeck()}
      cardNumbers={[subjectCardNumber, modifierCardNumber]}
      cardWidth={44}
      title={getPairTitle(pair)}
      text={getCombinationText(subjectCardNumber, modifierCardNumber)}
      onPress={() => router.navigate(ROUTES.pair(subjectCardNumber, modifierCardNumber))}
    />
  );
}

export function getPairTitle({ subjectCardNumber, modifierCardNumber }: CardPair): string {
  return cardStrings.pair(getCard(subjectCardNumber).name, getCard(modifierCardNumber).name);
}
