import { getCard } from '@/content/cards';
import type { Reading } from '@/domain/entities/Reading';
import type { TechniqueId } from '@/domain/entities/Spread';
import { getItemAt } from '@/domain/getItemAt';
import type { TechniqueResult } from '@/domain/techniques/TechniqueResult';
import { TECHNIQUES } from '@/domain/techniques/techniques';
import { boardStrings } from '@/strings/board';
import { techniqueStrings } from '@/strings/techniques';

/** Returns the heading of a result, which also says why a result is empty. */
export function getResultTitle(
  techniqueId: TechniqueId,
  { originIndex, entries }: TechniqueResult,
  { placements, significator }: Reading,
): string {
  const { origin } = TECHNIQUES[techniqueId];
  if (originIndex === null && origin === 'required') return boardStrings.chooseCard;
  if (originIndex === null && origin === 'significator') {
    if (significator === null) return boardStrings.noSignificator;
    return boardStrings.significatorAbsent(getCard(significator).name);
  }

  const { getTitle, getEmptyText } = techniqueStrings[techniqueId];
  const cardName = originIndex === null ? '' : getCard(getItemAt(placements, originIndex)).name;
  return entries.length > 0 ? getTitle(cardName, entries.length) : getEmptyText(cardName);
}

export function getResultExplanation(techniqueId: TechniqueId, result: TechniqueResult): string {
  const { explanation } = techniqueStrings[techniqueId];
  const { origin } = TECHNIQUES[techniqueId];
  const hasOrigin = result.originIndex !== null;
  if (origin === 'required' && hasOrigin) return `${explanation} ${boardStrings.moveHint}`;
  if (origin === 'optional' && !hasOrigin) return `${explanation} ${boardStrings.filterHint}`;
  return explanation;
}
