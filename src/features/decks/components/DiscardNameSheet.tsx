import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import type { LeaveGuard } from '@/hooks/useLeaveGuard';
import { commonStrings } from '@/strings/common';
import { deckStrings } from '@/strings/decks';

export function DiscardNameSheet({ guard }: { guard: LeaveGuard }) {
  if (!guard.isAsking) return null;
  return (
    <ConfirmSheet
      title={deckStrings.discardNameTitle}
      message={deckStrings.discardNameMessage}
      onClose={guard.cancel}
    >
      <Button variant="danger" label={commonStrings.discard} onPress={guard.confirm} />
    </ConfirmSheet>
  );
}
