import { useQueryClient } from '@tanstack/react-query';

import type { BackupArchive } from '@/domain/backup/openBackupArchive';
import { restoreBackup } from '@/domain/backup/restoreBackup';
import { reloadAllQueries } from '@/queries/queryClient';
import { useServices } from '@/services/useServices';

import { useStoppableTask } from './useStoppableTask';

export function useRestoreTask(archive: BackupArchive) {
  const { database, imageStorage, random } = useServices();
  const queryClient = useQueryClient();

  return useStoppableTask(async (onProgress) => {
    await onProgress(0);
    const result = await restoreBackup(archive, { database, imageStorage, random, onProgress });
    await reloadAllQueries(queryClient);
    return result;
  });
}
