import { useDeferredValue, type ReactNode } from 'react';

/**
 * Mounts `children` after the first paint, in a render that input can interrupt. For content that
 * starts below the viewport.
 */
export function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
