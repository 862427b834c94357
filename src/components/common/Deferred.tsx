import { useDeferredValue, type PropsWithChildren } from 'react';

/** Mounts and updates its children after the rest of the screen has been drawn. */
export function Deferred({ children }: PropsWithChildren) {
  return useDeferredValue(children, null);
}
