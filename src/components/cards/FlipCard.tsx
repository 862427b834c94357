import { BACK_SLOT, type Deck } from '@/domain/entities/Deck';

import { CardImage } from './CardImage';
import { FlipView } from './FlipView';

interface FlipCardProps {
  deck: Deck;
  cardNumber: number;
  width: number;
  isFaceUp: boolean;
}

/** A card that turns over when `isFaceUp` changes. */
export function FlipCard({ deck, cardNumber, width, isFaceUp }: FlipCardProps) {
  return (
    <FlipView
      firstSide={<CardImage deck={deck} slot={BACK_SLOT} width={width} hasShadow />}
      secondSide={<CardImage deck={deck} slot={cardNumber} width={width} hasShadow />}
      isFlipped={isFaceUp}
    />
  );
}
