import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { ErrorBanner, WriteErrorBanner } from '@/components/common/WriteErrorBanner';
import type { Spread } from '@/domain/entities/Spread';
import { useDependentReadingCount } from '@/queries/readingLists';
import { useDeleteSpread } from '@/queries/spreads';
import { commonStrings } from '@/strings/common';
import { spreadStrings } from '@/strings/spreads';

interface DeleteSpreadSheetProps {
  spread: Spread;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteSpreadSheet({ spread, onDeleted, onClose }: DeleteSpreadSheetProps) {
  const countQuery = useDependentReadingCount({ spreadId: spread.id });
  const deletion = useDeleteSpread(spread.id);
  const readingCount = countQuery.data ?? 0;
  const isInUse = readingCount > 0;
  const deleteSpread = () =>
    deletion.mutate({ includesReadings: isInUse }, { onSuccess: onDeleted });

  return (
    <ConfirmSheet
      title={isInUse ? spreadStrings.inUseTitle : spreadStrings.deleteTitle}
      message={
        isInUse
          ? spreadStrings.inUseMessage(spread.name, readingCount)
          : spreadStrings.deleteMessage(spread.name)
      }
      cancelLabel={spreadStrings.keepSpread}
      onClose={onClose}
    >
      {countQuery.isError && (
        <ErrorBanner message={spreadStrings.countFailed} onRetry={countQuery.refetch} />
      )}
      <WriteErrorBanner error={deletion.error} onRetry={deleteSpread} />
      <Button
        variant="danger"
        label={isInUse ? spreadStrings.deleteReadingsToo : commonStrings.delete}
        disabled={!countQuery.isSuccess}
        isBusy={deletion.isPending}
        onPress={deleteSpread}
      />
    </ConfirmSheet>
  );
}
