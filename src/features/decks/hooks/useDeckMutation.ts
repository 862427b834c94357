import { useQueryClient } from '@tanstack/react-query';

import { useSingleMutation } from '@/hooks/useSingleMutation';
import { DECKS_KEY } from '@/queries/decks';

/** A `useSingleMutation` that changes decks, and reloads them before it succeeds. */
export function useDeckMutation<Input = void, Result = void>(
  mutationFn: (input: Input) => Promise<Result>,
  onSuccess?: (result: Result, input: Input) => void,
) {
  const queryClient = useQueryClient();
  return useSingleMutation(async (input: Input) => {
    const result = await mutationFn(input);
    await queryClient.invalidateQueries({ queryKey: DECKS_KEY });
    return result;
  }, onSuccess);
}
