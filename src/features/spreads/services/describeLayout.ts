import type { SpreadSnapshot } from '@/domain/entities/Spread';
import { commonStrings } from '@/strings/common';
import { spreadStrings } from '@/strings/spreads';

/** Returns text such as "9 cards · Grid". */
export function describeLayout({ positions, layoutType }: SpreadSnapshot): string {
  return `${commonStrings.cardCount(positions.length)} · ${spreadStrings.layoutTypes[layoutType]}`;
}
