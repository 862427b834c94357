import { backupStrings } from '@/strings/backup';

import { BackupOverview } from '../components/BackupOverview';
import { RefusedFile } from '../components/RefusedFile';
import { RestoreFlow } from '../components/RestoreFlow';
import { TaskProgress } from '../components/TaskProgress';
import { useBackupTask } from '../hooks/useBackupTask';
import { useValidationTask } from '../hooks/useValidationTask';

export function BackupScreen() {
  const backup = useBackupTask();
  const validation = useValidationTask();

  if (backup.isRunning) {
    return (
      <TaskProgress
        title={backupStrings.writingTitle}
        message={backupStrings.writingMessage}
        progress={backup.progress ?? 0}
        onStop={backup.stop}
      />
    );
  }
  if (validation.progress !== null) {
    return (
      <TaskProgress
        title={backupStrings.validatingTitle}
        message={backupStrings.validatingMessage}
        progress={validation.progress}
        onStop={validation.stop}
      />
    );
  }
  if (validation.error) {
    return (
      <RefusedFile
        error={validation.error}
        onPickFile={validation.start}
        onClose={validation.reset}
      />
    );
  }
  if (validation.result) {
    return (
      <RestoreFlow
        {...validation.result}
        onPickFile={validation.start}
        onCancel={validation.reset}
      />
    );
  }
  return (
    <BackupOverview
      backupError={backup.error}
      isPickingFile={validation.isRunning}
      onBackUp={backup.start}
      onPickFile={validation.start}
    />
  );
}
