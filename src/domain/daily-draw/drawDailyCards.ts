import { shuffleDeck } from '@/domain/shuffle/shuffleDeck';

const DAILY_CARD_COUNT = 3;
const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** The daily draw ignores the user's shuffle settings, so that it is stable for the whole day. */
export const DAILY_SHUFFLE_OPTIONS = { passes: 1, cut: false };

export function drawDailyCards(dateKey: string): { seed: number; cards: number[] } {
  const seed = hashFnv1a(dateKey);
  const cards = shuffleDeck({ seed, ...DAILY_SHUFFLE_OPTIONS }).slice(0, DAILY_CARD_COUNT);
  return { seed, cards };
}

function hashFnv1a(asciiText: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (const character of asciiText) hash = Math.imul(hash ^ character.charCodeAt(0), FNV_PRIME);
  return hash >>> 0;
}
