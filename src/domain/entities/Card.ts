export const CARD_COUNT = 36;
export const CARD_NUMBERS = Array.from({ length: CARD_COUNT }, (_, index) => index + 1);
/** Width divided by height of a 2.5 × 3.5 inch card. */
export const CARD_ASPECT_RATIO = 5 / 7;

export interface Card {
  number: number;
  name: string;
  aliases: string[];
  keywords: string[];
  /** One to three words that stand for the card in a one-line reading. */
  summary: string;
  meaning: string;
  playingCard: string;
  timing: string;
}
