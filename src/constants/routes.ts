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
  pairing: '/pairing',
  course: '/course',

  spreads: '/spreads',

  decks: '/decks',

  settings: '/settings',
  shuffleSettings: '/settings/shuffle',
  exportSettings: '/settings/exports',
  widgetSettings: '/settings/widget',
  backup: '/settings/backup',
  about: '/settings/about',
  reset: '/settings/reset',
};
