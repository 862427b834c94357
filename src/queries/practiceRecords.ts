import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { PracticeRecord } from '@/domain/entities/PracticeRecord';
import { useServices } from '@/services/useServices';

const PRACTICE_RECORDS_KEY = ['practiceRecords'];

export function usePracticeRecords() {
  const { database } = useServices();
  return useQuery({
    queryKey: PRACTICE_RECORDS_KEY,
    queryFn: () => database.runQuery(({ practiceRecords }) => practiceRecords.list()),
  });
}

export function useSavePracticeRecords() {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (records: PracticeRecord[]) =>
      database.runInTransaction(async ({ practiceRecords }) => {
        for (const record of records) await practiceRecords.save(record);
      }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PRACTICE_RECORDS_KEY }),
  });
}
