import { z } from 'zod';

import cardsJson from '../../assets/content/cards.json';

const suitSchema = z.enum(['♥', '♦', '♣', '♠']);

export type Suit = z.infer<typeof suitSchema>;

export interface Card {
  number: number;
  name: string;
  rank: string;
  suit: Suit;
}

export const CARDS: Card[] = cardsJson.map(({ number, name, playingCard }) => ({
  number,
  name,
  rank: playingCard.slice(0, -1),
  suit: suitSchema.parse(playingCard.slice(-1)),
}));

export function formatCardNumber(cardNumber: number): string {
  return String(cardNumber).padStart(2, '0');
}

export function getCardEntry<Entry>(table: Record<number, Entry>, card: Card): Entry {
  const entry = table[card.number];
  if (entry === undefined) throw new Error(`The table has no entry for card ${card.number}.`);
  return entry;
}
