import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/services/useServices';

const LESSON_COMPLETIONS_KEY = ['lessonCompletions'];

export function useLessonCompletions() {
  const { database } = useServices();
  return useQuery({
    queryKey: LESSON_COMPLETIONS_KEY,
    queryFn: () => database.runQuery(({ lessonCompletions }) => lessonCompletions.list()),
  });
}

export function useCompleteLesson() {
  const { database, clock } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (lessonId: string) =>
      database.runInTransaction(({ lessonCompletions }) =>
        lessonCompletions.save({ lessonId, updatedAt: clock.getNow().getTime() }),
      ),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: LESSON_COMPLETIONS_KEY }),
  });
}
