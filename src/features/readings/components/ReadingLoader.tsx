import type { ComponentType } from 'react';

import { Header } from '@/components/common/Header';
import { NotFoundScreen } from '@/components/common/NotFoundScreen';
import { QueryFallback } from '@/components/common/QueryBoundary';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import type { Deck } from '@/domain/entities/Deck';
import type { Reading } from '@/domain/entities/Reading';
import { useReadingDeck } from '@/queries/decks';
import { useReadingQuery } from '@/queries/reading';
import { useServices } from '@/services/useServices';
import {
  getReadingEdit,
  stageReading,
  storeReading,
  useReadingEditStore,
} from '@/state/readingEditStore';
import { showToast } from '@/state/toastStore';
import { commonStrings } from '@/strings/common';
import { draftStrings } from '@/strings/readings';

export interface ReadingEditor {
  reading: Reading;
  deck: Deck;
  /** False for a daily draw that the reader has only looked at. */
  isDraft: boolean;
  writeError: Error | null;
  /** Applies `changes` at once, and stores them in the background. */
  update(changes: Partial<Reading>): void;
  retryWrite(): void;
  /** Marks the reading as saved, and resolves to whether that was stored. */
  save(): Promise<boolean>;
}

interface ReadingLoaderProps {
  readingId: string;
  Content: ComponentType<{ editor: ReadingEditor }>;
}

/** Renders `Content` for a reading, or the loading, error or not-found screen. */
export function ReadingLoader({ readingId, Content }: ReadingLoaderProps) {
  const { clock } = useServices();
  const query = useReadingQuery(readingId);
  const edit = useReadingEditStore((state) => state.editsById[readingId]);
  const reading = edit?.reading ?? query.data?.reading;
  const deck = useReadingDeck(reading?.deckId ?? '');

  if (!reading) {
    if (query.data === null) return <NotFoundScreen />;
    return (
      <ScrollScreen header={<Header title={commonStrings.appName} />}>
        <QueryFallback query={query} />
      </ScrollScreen>
    );
  }

  const applyChanges = (changes: Partial<Reading>) => ({
    // An edit since this render is already in the store, and must not be overwritten.
    ...(getReadingEdit(readingId)?.reading ?? reading),
    ...changes,
    updatedAt: clock.getNow().getTime(),
  });

  const editor: ReadingEditor = {
    reading,
    deck,
    isDraft: reading.status === 'draft' && (edit !== undefined || query.data?.isStored === true),
    writeError: edit?.writeError ?? null,
    update: (changes) => stageReading(applyChanges(changes)),
    retryWrite: () => stageReading(reading),
    async save() {
      const isStored = await storeReading(applyChanges({ status: 'saved' }));
      if (isStored) showToast(draftStrings.saved);
      return isStored;
    },
  };
  return <Content key={readingId} editor={editor} />;
}
