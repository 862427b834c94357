import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/services/useServices';

const LESSON_COMPLETIONS_KEY = ['lessonCompletions'];

export function useLessonCompletions() {
  const { database } = useServices();
  return useQuery({
    queryKey: LESSON_COMPLETIONS_KEY,
    queryFn: () => database.runQuery(({ lessonCompletions }) => lessonCompletions.list()),
  });
}
