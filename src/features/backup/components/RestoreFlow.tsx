import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ErrorBanner } from '@/components/common/WriteErrorBanner';
import { backupStrings } from '@/strings/backup';
import { commonStrings } from '@/strings/common';

import { useRestoreTask } from '../hooks/useRestoreTask';
import { describeRestoreError } from '../services/describeErrors';
import { BackupFrame } from './BackupFrame';
import { BackupSummary, type BackupSummaryProps } from './BackupSummary';
import { RestoreOutcome } from './RestoreOutcome';
import { TaskProgress } from './TaskProgress';

interface RestoreFlowProps extends BackupSummaryProps {
  onCancel: () => void;
}

/** Takes a validated archive from its summary through the merge to the result. */
export function RestoreFlow({ onCancel, ...summaryProps }: RestoreFlowProps) {
  const restore = useRestoreTask(summaryProps.archive);

  if (restore.result) return <RestoreOutcome result={restore.result} />;
  if (restore.isRunning) {
    return (
      <TaskProgress
        title={backupStrings.restoringTitle}
        message={backupStrings.restoringMessage}
        progress={restore.progress ?? 0}
        onStop={restore.stop}
      />
    );
  }
  return (
    <BackupFrame
      footer={
        <>
          {restore.error && (
            <ErrorBanner message={describeRestoreError(restore.error)} onRetry={restore.start} />
          )}
          <View className="flex-row gap-3">
            <Button
              variant="secondary"
              label={commonStrings.cancel}
              onPress={onCancel}
              className="flex-1"
            />
            <Button label={backupStrings.restore} onPress={restore.start} className="flex-[2]" />
          </View>
        </>
      }
    >
      <BackupSummary {...summaryProps} />
    </BackupFrame>
  );
}
