import { useDeferredValue, type ReactNode } from 'react';

/** False until the caller's first paint. It becomes true in a render that input can interrupt. */
export function useHasPainted(): boolean {
  return useDeferredValue(true, false);
}

/**
 * Mounts `children` after the first paint, in a render that input can interrupt. For content that
 * is not visible at first.
 */
export function Deferred({ children }: { children: ReactNode }) {
  return useHasPainted() ? children : null;
}
