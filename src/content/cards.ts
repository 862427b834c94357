import type { Card } from '@/domain/entities/Card';
import { getItemAt } from '@/domain/getItemAt';
import cards from '@assets/content/cards.json';

export const CARDS: Card[] = cards;

export function getCard(cardNumber: number): Card {
  return getItemAt(CARDS, cardNumber - 1);
}
