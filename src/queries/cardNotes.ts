import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/services/useServices';

const CARD_NOTES_KEY = ['cardNotes'];

export function useCardNotes() {
  const { database } = useServices();
  return useQuery({
    queryKey: CARD_NOTES_KEY,
    queryFn: () => database.runQuery(({ cardNotes }) => cardNotes.list()),
  });
}
