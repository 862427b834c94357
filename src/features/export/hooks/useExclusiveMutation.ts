import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

/** A mutation that ignores `mutate` while it is pending, even before the next render. */
export function useExclusiveMutation<Data, Variables = void>(
  mutationFn: (variables: Variables) => Promise<Data>,
) {
  const isPendingRef = useRef(false);
  const mutation = useMutation({
    mutationFn,
    onSettled: () => {
      isPendingRef.current = false;
    },
  });

  const mutate: typeof mutation.mutate = (...parameters) => {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    mutation.mutate(...parameters);
  };
  return { ...mutation, mutate };
}
