import { useQueryClient } from '@tanstack/react-query';

import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { QueryFallback, type QueryState } from '@/components/common/QueryBoundary';
import { Sheet } from '@/components/common/Sheet';
import { WriteErrorBanner } from '@/components/common/WriteErrorBanner';
import { deleteDeck } from '@/domain/decks/deckRecords';
import type { Deck } from '@/domain/entities/Deck';
import { useSingleMutation } from '@/hooks/useSingleMutation';
import { reloadAllQueries } from '@/queries/queryClient';
import { useServices } from '@/services/useServices';
import { showToast } from '@/state/toastStore';
import { commonStrings } from '@/strings/common';
import { deckDeletionStrings as strings } from '@/strings/decks';

interface DeleteDeckSheetProps {
  deck: Deck;
  readingCountQuery: QueryState<number>;
  onMoveReadings: () => void;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteDeckSheet(props: DeleteDeckSheetProps) {
  const { deck, readingCountQuery, onMoveReadings, onDeleted, onClose } = props;
  const services = useServices();
  const queryClient = useQueryClient();
  const readingCount = readingCountQuery.data;

  const deletion = useSingleMutation(async (includesReadings: boolean) => {
    await deleteDeck(services, deck.id, { includesReadings });
    showToast(strings.deleted);
    void reloadAllQueries(queryClient);
  }, onDeleted);

  if (readingCount === undefined) {
    return (
      <Sheet title={strings.title} onClose={onClose}>
        <QueryFallback query={readingCountQuery} />
      </Sheet>
    );
  }
  const isInUse = readingCount > 0;
  return (
    <ConfirmSheet
      title={isInUse ? strings.inUseTitle : strings.title}
      message={isInUse ? strings.inUseMessage(deck.name, readingCount) : strings.message(deck.name)}
      onClose={onClose}
    >
      <WriteErrorBanner error={deletion.error} onRetry={deletion.retry} />
      {isInUse && <Button variant="tinted" label={strings.moveAction} onPress={onMoveReadings} />}
      <Button
        variant="danger"
        label={isInUse ? strings.deleteReadingsToo : commonStrings.delete}
        isBusy={deletion.isPending}
        onPress={() => deletion.run(isInUse)}
      />
    </ConfirmSheet>
  );
}
