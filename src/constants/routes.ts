import type { ReadingMode } from '@/domain/entities/Reading';

interface NewReadingParameters {
  spreadId?: string;
  mode?: ReadingMode;
}

export const ROUTES = {
  home: '/',
  newReading: (params: NewReadingParameters = {}) => ({
    pathname: '/new-reading',
    params: { ...params },
  }),
  shuffle: '/new-reading/shuffle',
  daily: (dateKey: string) => `/daily/${dateKey}`,
  readings: '/readings',
  board: (readingId: string) => `/readings/${readingId}`,
  deal: (readingId: string) => `/readings/${readingId}?deal=true`,
  pick: (readingId: string) => `/readings/${readingId}/pick`,
  guided: (readingId: string) => `/readings/${readingId}/guided`,
  notes: (readingId: string) => `/readings/${readingId}/notes`,
  exportImage: (readingId: string) => `/readings/${readingId}/image`,

  meanings: '/meanings',
  meaning: (cardNumber: number) => `/meanings/${cardNumber}`,
  combinations: (cardNumber: number) => `/meanings/${cardNumber}/combinations`,
  cardNotes: (cardNumber: number) => `/meanings/${cardNumber}/notes`,
  pairing: '/pairing',
  pair: (subjectCardNumber: number, modifierCardNumber: number) =>
    `/pairing?subject=${subjectCardNumber}&modifier=${modifierCardNumber}`,
  savedPairs: '/pairing/saved',
  course: '/course',
  lesson: (lessonId: string) => `/course/${lessonId}`,
  practice: '/practice',
  practiceRound: '/practice/round',

  spreads: '/spreads',
  spread: (spreadId: string) => `/spreads/${spreadId}`,
  newSpread: '/spreads/new',
  duplicateSpread: (spreadId: string) => `/spreads/${spreadId}/duplicate`,
  editSpread: (spreadId: string) => `/spreads/${spreadId}/edit`,

  decks: '/decks',
  newDeck: '/decks/new',
  deck: (deckId: string) => `/decks/${deckId}`,
  renameDeck: (deckId: string) => `/decks/${deckId}/rename`,
  scanDeck: (deckId: string) => `/decks/${deckId}/scan`,
  scanSlot: (deckId: string, slot: number) => `/decks/${deckId}/scan?slot=${slot}`,
  cropSlot: (deckId: string, slot: number) => `/decks/${deckId}/crop?slot=${slot}`,

  settings: '/settings',
  shuffleSettings: '/settings/shuffle',
  exportSettings: '/settings/exports',
  widgetSettings: '/settings/widget',
  backup: '/settings/backup',
  about: '/settings/about',
  license: (licenseId: string) => `/settings/licenses/${licenseId}`,
  reset: '/settings/reset',
};
