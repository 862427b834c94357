import type { LeaveGuard } from '@/hooks/useLeaveGuard';
import { commonStrings } from '@/strings/common';

import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';

interface DiscardSheetProps {
  leaveGuard: LeaveGuard;
  title: string;
  message: string;
  discardLabel?: string;
}

/** Asks before the user leaves typed input behind. Renders nothing until `leaveGuard` asks. */
export function DiscardSheet({
  leaveGuard,
  title,
  message,
  discardLabel = commonStrings.discard,
}: DiscardSheetProps) {
  if (!leaveGuard.isAsking) return null;
  return (
    <ConfirmSheet
      title={title}
      message={message}
      cancelLabel={commonStrings.keepEditing}
      onClose={leaveGuard.cancel}
    >
      <Button variant="danger" label={discardLabel} onPress={leaveGuard.confirm} />
    </ConfirmSheet>
  );
}
