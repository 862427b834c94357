import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { ProgressBar } from '@/components/common/ProgressBar';
import { StateCard } from '@/components/common/StateCard';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { backupStrings } from '@/strings/backup';

import { BackupFrame } from './BackupFrame';
import { BackupIllustration } from './BackupIllustration';

interface TaskProgressProps {
  title: string;
  message: string;
  /** From 0 to 1. */
  progress: number;
  onStop: () => void;
}

export function TaskProgress({ title, message, progress, onStop }: TaskProgressProps) {
  const leaveGuard = useLeaveGuard(true);
  const percent = Math.round(progress * 100);
  useAnnouncement(title);

  function stopAndLeave() {
    onStop();
    leaveGuard.confirm();
  }

  // Stop is not in the footer, where the second tap of a double tap would land on it.
  return (
    <BackupFrame>
      <StateCard
        title={title}
        message={message}
        illustration={<BackupIllustration cardWidth={72} />}
      >
        <ProgressBar label={title} value={percent} maximum={100} />
        <AppText aria-hidden variant="labelStrong" tone="muted" className="text-center">
          {backupStrings.percentage(percent)}
        </AppText>
        <Button variant="secondary" label={backupStrings.stop} onPress={onStop} />
      </StateCard>
      {leaveGuard.isAsking && (
        <ConfirmSheet
          title={backupStrings.leaveTitle}
          message={backupStrings.leaveMessage}
          cancelLabel={backupStrings.keepGoing}
          onClose={leaveGuard.cancel}
        >
          <Button variant="danger" label={backupStrings.stopAndLeave} onPress={stopAndLeave} />
        </ConfirmSheet>
      )}
    </BackupFrame>
  );
}
