import { formatCount } from './formatCount';

export const pairStrings = {
  title: 'Random Pairing',
  subject: 'The subject',
  modifier: 'Describes it',
  cardLabel: (cardName: string, role: string) => `${cardName}: ${role.toLowerCase()}`,
  swap: 'Swap the order',
  hintTitle: 'A hint',
  hint: (subjectKeyword: string, modifierKeyword: string) =>
    `Start with ${subjectKeyword}, then colour it with ${modifierKeyword}.`,
  keywords: (cardName: string, keywords: string[]) => `${cardName}: ${keywords.join(', ')}`,
  anotherPair: 'Another pair',
  saved: 'Saved',
  pairSaved: 'Pair saved',
  savedPairs: 'Saved pairs',
  pairCount: (count: number) => formatCount(count, 'pair'),
  emptyTitle: 'No saved pairs yet',
  emptyMessage: 'When two cards say something you want to remember, save them and they stay here.',
  drawPair: 'Draw a pair',
  deletePair: (pairTitle: string) => `Delete ${pairTitle}`,
  deleteTitle: (pairTitle: string) => `Delete ${pairTitle}?`,
  deleteMessage: 'It leaves your saved pairs. You can still look it up in Meanings.',
  pairDeleted: 'Pair deleted',
};
