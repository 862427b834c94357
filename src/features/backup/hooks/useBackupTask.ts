import { writeBackup } from '@/domain/backup/writeBackup';
import { useUpdateSettings } from '@/queries/settings';
import { useServices } from '@/services/useServices';
import { backupStrings } from '@/strings/backup';

import { useStoppableTask } from './useStoppableTask';

/** Writes a backup, opens the share sheet and records the time. */
export function useBackupTask() {
  const { database, imageStorage, exportFiles, sharing, clock } = useServices();
  const updateSettings = useUpdateSettings();

  return useStoppableTask(async (onProgress) => {
    await onProgress(0);
    const now = clock.getNow();
    const createdAt = now.getTime();
    const file = await exportFiles.createFile(backupStrings.fileName(now));
    try {
      const append = (bytes: Uint8Array) => file.append(bytes);
      await writeBackup({ database, imageStorage, createdAt, append, onProgress });
    } catch (error) {
      await file.discard();
      throw error;
    }
    await sharing.shareFile(await file.finish(), 'application/zip');
    await updateSettings.mutateAsync({ lastBackupAt: createdAt });
  });
}
