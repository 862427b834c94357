import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { DeckSelector } from '@/components/cards/DeckSelector';
import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { WriteErrorBanner } from '@/components/common/WriteErrorBanner';
import { FALLBACK_DECK_ID } from '@/domain/entities/Deck';
import { useSingleMutation } from '@/hooks/useSingleMutation';
import { reloadAllQueries } from '@/queries/queryClient';
import { useServices } from '@/services/useServices';
import { showToast } from '@/state/toastStore';
import { deckDeletionStrings as strings } from '@/strings/decks';

interface MoveReadingsSheetProps {
  deckId: string;
  readingCount: number;
  onClose: () => void;
}

export function MoveReadingsSheet({ deckId, readingCount, onClose }: MoveReadingsSheetProps) {
  const { database, clock } = useServices();
  const queryClient = useQueryClient();
  const [targetDeckId, setTargetDeckId] = useState(FALLBACK_DECK_ID);

  const move = useSingleMutation(async () => {
    await database.runInTransaction(({ readings }) =>
      readings.moveToDeck(deckId, targetDeckId, clock.getNow().getTime()),
    );
    showToast(strings.moved);
    void reloadAllQueries(queryClient);
  }, onClose);

  return (
    <ConfirmSheet title={strings.moveTitle} message={strings.moveMessage} onClose={onClose}>
      <DeckSelector deckId={targetDeckId} excludedDeckId={deckId} onChange={setTargetDeckId} />
      <WriteErrorBanner error={move.error} onRetry={move.retry} />
      <Button
        label={strings.moveConfirm(readingCount)}
        isBusy={move.isPending}
        onPress={move.run}
      />
    </ConfirmSheet>
  );
}
