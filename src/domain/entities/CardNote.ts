export const MAX_CARD_NOTE_LENGTH = 5000;
export const MAX_KEYWORD_LENGTH = 40;
/** The number of personal keywords that one card can have. */
export const MAX_KEYWORD_COUNT = 20;

export interface CardNote {
  cardNumber: number;
  text: string;
  keywords: string[];
  updatedAt: number;
}
