import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

/** A mutation that ignores a second tap while it runs. `onSuccess` is skipped after unmounting. */
export function useSingleMutation<Input = void, Result = void>(
  mutationFn: (input: Input) => Promise<Result>,
  onSuccess?: (result: Result, input: Input) => void,
) {
  const { mutate, isPending, error, reset, variables } = useMutation({ mutationFn });
  // isPending reaches the screen one render too late to stop a double tap.
  const isRunningRef = useRef(false);

  function run(input: Input) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutate(input, { onSuccess, onSettled: () => (isRunningRef.current = false) });
  }

  return { run, retry: () => run(variables as Input), reset, isPending, error };
}
