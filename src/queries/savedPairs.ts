import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { isSamePair, type CardPair } from '@/domain/pairing/cardPair';
import { useServices } from '@/services/useServices';

const SAVED_PAIRS_KEY = ['savedPairs'];

/** Newest first. */
export function useSavedPairs() {
  const { database } = useServices();
  return useQuery({
    queryKey: SAVED_PAIRS_KEY,
    queryFn: () => database.runQuery(async ({ savedPairs }) => (await savedPairs.list()).reverse()),
  });
}

/** Saving a pair that is already stored changes nothing. */
export function useSavePair() {
  const { database, clock, random } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (pair: CardPair) =>
      database.runInTransaction(async ({ savedPairs }) => {
        if ((await savedPairs.list()).some((savedPair) => isSamePair(savedPair, pair))) return;
        const now = clock.getNow().getTime();
        await savedPairs.save({ ...pair, id: random.createId(), createdAt: now, updatedAt: now });
      }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SAVED_PAIRS_KEY }),
  });
}

export function useDeleteSavedPair() {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (pairId: string) =>
      database.runInTransaction(({ savedPairs }) => savedPairs.delete(pairId)),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SAVED_PAIRS_KEY }),
  });
}
