import { useMutation, useQueryClient } from '@tanstack/react-query';

import { reloadAllQueries } from '@/queries/queryClient';
import { useServices } from '@/services/useServices';
import { clearReadingEdits } from '@/state/readingEditStore';
import { resetReadingFlow } from '@/state/readingFlowStore';

export function useResetAllData() {
  const { database, exportFiles, imageStorage } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      // Rows go first, so that a failure never leaves a deck without its images.
      await database.reset();
      clearReadingEdits();
      resetReadingFlow();
      await imageStorage.deleteAll();
      await exportFiles.deleteAll();
    },
    onSettled: () => reloadAllQueries(queryClient),
  });
}
