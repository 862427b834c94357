import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { WriteErrorBanner } from '@/components/common/WriteErrorBanner';
import { useDeleteReading } from '@/queries/readingLists';
import { commonStrings } from '@/strings/common';
import { draftStrings } from '@/strings/readings';

interface DeleteReadingSheetProps {
  readingId: string;
  readingTitle: string;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteReadingSheet(props: DeleteReadingSheetProps) {
  const deletion = useDeleteReading();
  const deleteReading = () => deletion.mutate(props.readingId, { onSuccess: props.onDeleted });
  return (
    <ConfirmSheet
      title={draftStrings.deleteTitle}
      message={draftStrings.deleteMessage(props.readingTitle)}
      onClose={props.onClose}
    >
      <WriteErrorBanner error={deletion.error} onRetry={deleteReading} />
      <Button
        variant="danger"
        label={commonStrings.delete}
        isBusy={deletion.isPending}
        onPress={deleteReading}
      />
    </ConfirmSheet>
  );
}
