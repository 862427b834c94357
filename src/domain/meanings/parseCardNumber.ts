import { CARD_NUMBERS } from '@/domain/entities/Card';

/** Returns null unless `text` is a number from 1 to 36. */
export function parseCardNumber(text: string | undefined): number | null {
  return CARD_NUMBERS.find((cardNumber) => String(cardNumber) === text) ?? null;
}
