import { CARD_NUMBERS } from '@/domain/entities/Card';
import { getItemAt } from '@/domain/getItemAt';
import { parseCardNumber } from '@/domain/meanings/parseCardNumber';
import { createMersenneTwister } from '@/domain/shuffle/createMersenneTwister';
import { shuffleItems } from '@/domain/shuffle/shuffleItems';

/** Two different cards in reading order: the modifier describes the subject. */
export interface CardPair {
  subjectCardNumber: number;
  modifierCardNumber: number;
}

/** Draws two different cards, neither of which is in `previousPair`. */
export function drawPair(seed: number, previousPair?: CardPair): CardPair {
  const candidates = CARD_NUMBERS.filter(
    (cardNumber) =>
      cardNumber !== previousPair?.subjectCardNumber &&
      cardNumber !== previousPair?.modifierCardNumber,
  );
  const order = shuffleItems(candidates, createMersenneTwister(seed));
  return { subjectCardNumber: getItemAt(order, 0), modifierCardNumber: getItemAt(order, 1) };
}

export function swapPair(pair: CardPair): CardPair {
  return { subjectCardNumber: pair.modifierCardNumber, modifierCardNumber: pair.subjectCardNumber };
}

/** Order matters: A + B is not the same pair as B + A. */
export function isSamePair(left: CardPair, right: CardPair): boolean {
  return (
    left.subjectCardNumber === right.subjectCardNumber &&
    left.modifierCardNumber === right.modifierCardNumber
  );
}

/** Returns null unless the texts are the numbers of two different cards. */
export function parsePair(subjectText?: string, modifierText?: string): CardPair | null {
  const subjectCardNumber = parseCardNumber(subjectText);
  const modifierCardNumber = parseCardNumber(modifierText);
  if (subjectCardNumber === null || modifierCardNumber === null) return null;
  return subjectCardNumber === modifierCardNumber
    ? null
    : { subjectCardNumber, modifierCardNumber };
}
