import { type ReactNode, useDeferredValue } from 'react';

/** Mounts `children` after the rest of the screen is drawn, in a render that a tap can interrupt. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
