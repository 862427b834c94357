import { FALLBACK_DECK_ID } from './Deck';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export const MAX_READER_NAME_LENGTH = 60;

export interface ShuffleSettings {
  passes: number;
  cut: boolean;
  /** The seed of every deal, or null for a new random seed each time. */
  fixedSeed: number | null;
}

export interface AppSettings {
  appearance: Appearance;
  defaultDeckId: string;
  widgetDeckId: string;
  shuffle: ShuffleSettings;
  exportQuality: 'normal' | 'high';
  paperSize: 'a4' | 'letter';
  readerName: string;
  rightsAcknowledged: boolean;
  tourCompleted: boolean;
  lastBackupAt: number | null;
}

export const DEFAULT_SETTINGS: AppSettings = {
  appearance: 'system',
  defaultDeckId: FALLBACK_DECK_ID,
  widgetDeckId: FALLBACK_DECK_ID,
  shuffle: { passes: 7, cut: true, fixedSeed: null },
  exportQuality: 'normal',
  paperSize: 'a4',
  readerName: '',
  rightsAcknowledged: false,
  tourCompleted: false,
  lastBackupAt: null,
};
