import { getCard } from '@/content/cards';
import { getCombinationText } from '@/content/combinations';
import { getHouseText } from '@/content/houses';
import type { Reading } from '@/domain/entities/Reading';
import { getItemAt } from '@/domain/getItemAt';
import type { TechniqueEntry, TechniqueResult } from '@/domain/techniques/TechniqueResult';
import { boardStrings } from '@/strings/board';
import { cardStrings } from '@/strings/cards';
import { entryGroupStrings } from '@/strings/techniques';

const KEYWORD_COUNT = 4;
/** A spread this small has room to show each card's meaning in its list. */
const MAX_EXPANDED_CARD_COUNT = 3;

export interface ResultRow {
  cardNumbers: number[];
  title: string;
  text: string;
  /** The position whose meaning the row opens. */
  positionIndex: number;
  overline?: string;
  meaning?: string;
  /** Set on the first row of each group. */
  groupTitle?: string;
  /** The number on the position's badge, or 0 when it is not highlighted. */
  badgeNumber: number;
}

export function listCardRows({ placements, spread }: Reading): ResultRow[] {
  return placements.map((cardNumber, index) => ({
    cardNumbers: [cardNumber],
    title: getCard(cardNumber).name,
    text: getCard(cardNumber).keywords.slice(0, KEYWORD_COUNT).join(', '),
    meaning: placements.length <= MAX_EXPANDED_CARD_COUNT ? getCard(cardNumber).meaning : undefined,
    positionIndex: index,
    overline: cardStrings.position(index + 1, getItemAt(spread.positions, index).label),
    badgeNumber: 0,
  }));
}

export function listTechniqueRows(placements: number[], result: TechniqueResult): ResultRow[] {
  return result.entries.map((entry, entryIndex) => {
    const positionIndex = getTargetIndex(entry, result.originIndex);
    const startsGroup = entry.group !== result.entries[entryIndex - 1]?.group;
    return {
      ...describeEntry(entry, placements),
      positionIndex,
      groupTitle: entry.group && startsGroup ? entryGroupStrings[entry.group] : undefined,
      badgeNumber: result.highlightedIndexes.indexOf(positionIndex) + 1,
    };
  });
}

/** Returns `notes` followed by the title and rows of a result, as plain text. */
export function appendResultToNotes(notes: string, title: string, rows: ResultRow[]): string {
  const lines = rows.flatMap((row) => [row.groupTitle, `${row.title}: ${row.text}`]);
  const resultText = [title, ...lines].filter(Boolean).join('\n');
  return notes.trim() === '' ? resultText : `${notes.trimEnd()}\n\n${resultText}`;
}

/** Returns the position that an entry says something new about: the one that was not chosen. */
function getTargetIndex(entry: TechniqueEntry, originIndex: number | null): number {
  const isModifier = entry.kind === 'pair' && entry.modifierIndex !== originIndex;
  return isModifier ? entry.modifierIndex : entry.subjectIndex;
}

function describeEntry(entry: TechniqueEntry, placements: number[]) {
  const subject = getCard(getItemAt(placements, entry.subjectIndex));
  const modifier = getCard(
    entry.kind === 'pair' ? getItemAt(placements, entry.modifierIndex) : entry.subjectIndex + 1,
  );
  const cardNumbers = [subject.number, modifier.number];
  if (subject === modifier) {
    return {
      cardNumbers,
      title: boardStrings.inOwnHouse(subject.name),
      text: getHouseText(subject.number),
    };
  }

  const getTitle = entry.kind === 'pair' ? cardStrings.pair : boardStrings.inHouse;
  return {
    cardNumbers,
    title: getTitle(subject.name, modifier.name),
    text: getCombinationText(subject.number, modifier.number),
  };
}
