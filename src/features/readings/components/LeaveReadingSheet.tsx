import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { WriteErrorBanner } from '@/components/common/WriteErrorBanner';
import { isReadingComplete } from '@/domain/entities/Reading';
import type { LeaveGuard } from '@/hooks/useLeaveGuard';
import { useDeleteReading } from '@/queries/readingLists';
import { setReadingEdit, storeReading } from '@/state/readingEditStore';
import { commonStrings } from '@/strings/common';
import { draftStrings } from '@/strings/readings';

import type { ReadingEditor } from './ReadingLoader';

interface LeaveReadingSheetProps {
  editor: ReadingEditor;
  leaveGuard: LeaveGuard;
}

/** Asks what to do with a draft, or with changes that could not be stored, before leaving. */
export function LeaveReadingSheet(props: LeaveReadingSheetProps) {
  if (!props.leaveGuard.isAsking) return null;
  return props.editor.writeError ? <UnstoredChangesSheet {...props} /> : <DraftSheet {...props} />;
}

function DraftSheet({ editor, leaveGuard }: LeaveReadingSheetProps) {
  const { reading } = editor;
  const deletion = useDeleteReading();
  const discardDraft = () => deletion.mutate(reading.id, { onSuccess: leaveGuard.confirm });
  const isComplete = isReadingComplete(reading);

  async function keepDraft() {
    if (await (isComplete ? editor.save() : storeReading(reading))) leaveGuard.confirm();
  }

  return (
    <ConfirmSheet
      title={isComplete ? draftStrings.leaveTitle : draftStrings.unfinishedTitle}
      message={
        isComplete
          ? draftStrings.leaveMessage
          : draftStrings.unfinishedMessage(reading.placements.length)
      }
      onClose={leaveGuard.cancel}
    >
      <WriteErrorBanner error={deletion.error} onRetry={discardDraft} />
      <Button
        label={isComplete ? commonStrings.save : draftStrings.keepForLater}
        disabled={deletion.isPending}
        onPress={keepDraft}
      />
      <Button
        variant="dangerOutline"
        label={commonStrings.discard}
        isBusy={deletion.isPending}
        onPress={discardDraft}
      />
    </ConfirmSheet>
  );
}

function UnstoredChangesSheet({ editor: { reading }, leaveGuard }: LeaveReadingSheetProps) {
  async function retryAndLeave() {
    if (await storeReading(reading)) leaveGuard.confirm();
  }

  function dropChangesAndLeave() {
    leaveGuard.confirm();
    setReadingEdit(reading.id, undefined);
  }

  return (
    <ConfirmSheet
      title={draftStrings.unstoredTitle}
      message={draftStrings.unstoredMessage}
      onClose={leaveGuard.cancel}
    >
      <Button label={commonStrings.retry} onPress={retryAndLeave} />
      <Button
        variant="dangerOutline"
        label={draftStrings.leaveWithoutChanges}
        onPress={dropChangesAndLeave}
      />
    </ConfirmSheet>
  );
}
