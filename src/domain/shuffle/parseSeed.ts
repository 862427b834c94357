import { MAX_SEED } from './shuffleDeck';

/** Returns null unless `text` is an unsigned 32-bit integer. Spaces and full-width digits are fine. */
export function parseSeed(text: string): number | null {
  const digits = text.normalize('NFKC').replace(/\s/g, '');
  return /^\d+$/.test(digits) && Number(digits) <= MAX_SEED ? Number(digits) : null;
}
