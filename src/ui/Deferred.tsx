import { useDeferredValue, type ReactNode } from 'react';

/**
 * Mounts `children` after the first paint, in a render that input can interrupt. For content that
 * is not visible at first.
 */
export function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
