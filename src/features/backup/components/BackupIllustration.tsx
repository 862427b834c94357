import { CardFan } from '@/components/cards/CardFan';
import { useDefaultDeck } from '@/queries/decks';

/** Book, Key and Anchor: records, kept safe, for good. */
const CARD_NUMBERS = [26, 33, 35];

export function BackupIllustration({ cardWidth }: { cardWidth: number }) {
  const deck = useDefaultDeck();
  return <CardFan deck={deck} slots={CARD_NUMBERS} cardWidth={cardWidth} overlap={0.15} />;
}
