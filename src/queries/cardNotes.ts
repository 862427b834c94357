import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { CardNote } from '@/domain/entities/CardNote';
import { useServices } from '@/services/useServices';

const CARD_NOTES_KEY = ['cardNotes'];

/** Each typed character changes the notes, so a long list subscribes only while it is focused. */
export function useCardNotes({ subscribed = true } = {}) {
  const { database } = useServices();
  return useQuery({
    queryKey: CARD_NOTES_KEY,
    queryFn: () => database.runQuery(({ cardNotes }) => cardNotes.list()),
    meta: { showsReloadError: true },
    subscribed,
  });
}

export function useSaveCardNote() {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (note: CardNote) =>
      database.runInTransaction(({ cardNotes }) => cardNotes.save(note)),
    // A reload could fail and leave old text in the cache, which the next edit would store again.
    onSuccess: (_, note) =>
      queryClient.setQueryData<CardNote[]>(
        CARD_NOTES_KEY,
        (notes) =>
          notes && [...notes.filter((other) => other.cardNumber !== note.cardNumber), note],
      ),
  });
}
