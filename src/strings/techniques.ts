import type { TechniqueId } from '@/domain/entities/Spread';
import type { EntryGroup } from '@/domain/techniques/TechniqueResult';

import { formatCount } from './formatCount';

interface TechniqueText {
  name: string;
  explanation: string;
  /** `cardName` is empty when the result has no chosen card. */
  getTitle(cardName: string, entryCount: number): string;
  /** Shown when the result has no entries. */
  getEmptyText(cardName: string): string;
  optionLabels?: Record<string, string>;
}

export const techniqueStrings: Record<TechniqueId, TechniqueText> = {
  pairs: {
    name: 'Pairs',
    explanation: 'The first card is the subject; the next describes it.',
    getTitle: (cardName, count) =>
      cardName ? `${cardName} makes ${formatCount(count, 'pair')}` : formatCount(count, 'pair'),
    getEmptyText: () => 'A card on its own makes no pair.',
  },
  knighting: {
    name: 'Knighting',
    explanation: 'Hidden influences, a chess knight’s move away.',
    getTitle: (cardName, count) => `${cardName} knights to ${formatCount(count, 'card')}`,
    getEmptyText: (cardName) => `${cardName} has no knight’s move from here.`,
  },
  mirroring: {
    name: 'Mirroring',
    explanation: 'The card opposite shows the other side of the matter.',
    getTitle: (cardName) => `The mirror of ${cardName}`,
    getEmptyText: (cardName) => `${cardName} has no mirror in this direction.`,
    optionLabels: { opposite: 'Opposite', row: 'Row', column: 'Column' },
  },
  diagonals: {
    name: 'Diagonals',
    explanation: 'Influences that arrive and leave at a slant.',
    getTitle: (cardName, count) => `${formatCount(count, 'card')} diagonal to ${cardName}`,
    getEmptyText: (cardName) => `No diagonal runs through ${cardName}.`,
  },
  houses: {
    name: 'Houses',
    explanation: 'The name in gold is the house, which colours the card lying in it.',
    getTitle: () => 'Cards in their houses',
    getEmptyText: () => 'Houses need all 36 cards.',
  },
  significator: {
    name: 'Significator',
    explanation: 'The card that stands for the person or the topic.',
    getTitle: (cardName) => `Around ${cardName}`,
    getEmptyText: (cardName) => `${cardName} lies alone in this spread.`,
  },
  rowAndColumn: {
    name: 'Row and column',
    explanation: 'Past and future across; mind and ground up and down.',
    getTitle: (cardName) => `The lines through ${cardName}`,
    getEmptyText: (cardName) => `No card shares a line with ${cardName}.`,
  },
  nearAndFar: {
    name: 'Near and far',
    explanation: 'The closer a card lies, the louder it speaks.',
    getTitle: (cardName) => `Distances from ${cardName}`,
    getEmptyText: (cardName) => `${cardName} lies alone in this spread.`,
  },
  corners: {
    name: 'Corners',
    explanation: 'The corners frame the reading. Pair them across.',
    getTitle: () => 'The corners',
    getEmptyText: () => 'This spread is too small to have corners.',
  },
  houseChain: {
    name: 'House chain',
    explanation: 'Follow each house to its own card until the story closes.',
    getTitle: (cardName, count) => `A chain of ${formatCount(count, 'card')} from ${cardName}`,
    getEmptyText: () => 'A house chain needs all 36 cards.',
  },
  counting: {
    name: 'Counting',
    explanation: 'Count round the tableau, taking your card as one.',
    getTitle: (cardName) => `Counting from ${cardName}`,
    getEmptyText: () => 'Counting needs all 36 cards.',
    optionLabels: { '7': 'Every 7th', '9': 'Every 9th', '13': 'Every 13th' },
  },
};

export const entryGroupStrings: Record<EntryGroup, string> = {
  rows: 'Along the rows',
  columns: 'Down the columns',
  outerPairs: 'Outer pairs',
  left: 'Left · the past',
  right: 'Right · the future',
  above: 'Above · on the mind',
  below: 'Below · underfoot',
  touching: 'Touching',
  near: 'Near',
  far: 'Far',
  ownHouse: 'In their own house',
  otherHouses: 'In other houses',
};
