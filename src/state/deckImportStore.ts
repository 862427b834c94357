import { create } from 'zustand';

import type { ImportOutcome } from '@/domain/decks/importPhotos';

/** An import lives outside its screen, so that it continues when the user leaves the editor. */
export interface DeckImport {
  status: 'picking' | 'importing' | 'cancelling' | 'finished';
  photoCount: number;
  outcomes: ImportOutcome[];
  error: Error | null;
}

interface DeckImportState {
  importsByDeckId: Partial<Record<string, DeckImport>>;
}

export const useDeckImportStore = create<DeckImportState>(() => ({ importsByDeckId: {} }));

export function getDeckImport(deckId: string): DeckImport | undefined {
  return useDeckImportStore.getState().importsByDeckId[deckId];
}

export function setDeckImport(deckId: string, deckImport: DeckImport | undefined): void {
  useDeckImportStore.setState(({ importsByDeckId }) => ({
    importsByDeckId: { ...importsByDeckId, [deckId]: deckImport },
  }));
}

/** Does nothing when `deckId` has no import. */
export function updateDeckImport(deckId: string, changes: Partial<DeckImport>): void {
  const deckImport = getDeckImport(deckId);
  if (deckImport) setDeckImport(deckId, { ...deckImport, ...changes });
}

/** Forgets the error and the rejections of an import that has ended. */
export function dismissFinishedImport(deckId: string): void {
  if (getDeckImport(deckId)?.status === 'finished') setDeckImport(deckId, undefined);
}

export function clearDeckImports(): void {
  useDeckImportStore.setState({ importsByDeckId: {} });
}

export function isImportRunning(deckImport: DeckImport | undefined): boolean {
  return deckImport !== undefined && deckImport.status !== 'finished';
}
