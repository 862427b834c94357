import { getPairTitle } from '@/components/cards/PairRow';
import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { WriteErrorBanner } from '@/components/common/WriteErrorBanner';
import type { SavedPair } from '@/domain/entities/SavedPair';
import { useDeleteSavedPair } from '@/queries/savedPairs';
import { showToast } from '@/state/toastStore';
import { commonStrings } from '@/strings/common';
import { pairStrings } from '@/strings/pairs';

export function DeletePairSheet({ pair, onClose }: { pair: SavedPair; onClose: () => void }) {
  const deletion = useDeleteSavedPair();

  function deletePair() {
    deletion.mutate(pair.id, {
      onSuccess() {
        showToast(pairStrings.pairDeleted);
        onClose();
      },
    });
  }

  return (
    <ConfirmSheet
      title={pairStrings.deleteTitle(getPairTitle(pair))}
      message={pairStrings.deleteMessage}
      onClose={onClose}
    >
      <WriteErrorBanner error={deletion.error} onRetry={deletePair} />
      <Button
        variant="danger"
        label={commonStrings.delete}
        isBusy={deletion.isPending}
        onPress={deletePair}
      />
    </ConfirmSheet>
  );
}
