import { formatCount } from './formatCount';

export const homeStrings = {
  todaysCards: 'Today’s cards',
  openToday: 'Open today’s reading',
  todayLabel: (cardNames: string[]) => `Today’s cards: ${cardNames.join(', ')}`,
  settings: 'Settings',
  savedReadings: 'Saved Readings',
  readingCount: (count: number) => (count === 0 ? 'None yet' : formatCount(count, 'reading')),
  meanings: 'Meanings',
  spreads: 'Spreads',
  layoutCount: (count: number) => formatCount(count, 'layout'),
  decks: 'Decks',
  deckCount: (count: number) => formatCount(count, 'deck'),
  pairing: 'Pairing',
  pairingDetail: 'Two at a time',
  course: 'Course',
  courseProgress: (completedCount: number, lessonCount: number) =>
    completedCount === 0
      ? formatCount(lessonCount, 'lesson')
      : `${completedCount} of ${lessonCount} done`,
  draftsFailed: 'Your drafts didn’t load.',
  continueDraft: 'Continue your draft',
  placedCount: (placedCount: number, cardCount: number) => `${placedCount} of ${cardCount} placed`,
};
