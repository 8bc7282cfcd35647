/** Android's double-tap timeout. */
export const DOUBLE_PRESS_WINDOW_MS = 300;

/**
 * Ignores the second press of a double press. It is shared by all buttons, because the first press
 * often replaces its button with another: Submit becomes Next.
 */
export function createPressGuard() {
  let lockTimeout: ReturnType<typeof setTimeout> | undefined;

  function releaseLock(): void {
    clearTimeout(lockTimeout);
    lockTimeout = undefined;
  }

  function tryAcquireLock(): boolean {
    if (lockTimeout !== undefined) return false;
    lockTimeout = setTimeout(releaseLock, DOUBLE_PRESS_WINDOW_MS);
    return true;
  }

  return { tryAcquireLock, releaseLock };
}
