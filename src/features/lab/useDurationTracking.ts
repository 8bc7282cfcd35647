import { useCallback, useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { useActions, useServices } from '../../state/hooks';

const SAVE_INTERVAL_MS = 30_000;

/**
 * Adds the foreground time since mounting to the ticket's `durationMs`: at each interval, on
 * backgrounding, on unmounting, and when the returned function is called.
 */
export function useDurationTracking(sessionId: string): () => void {
  const { getNowMs } = useServices();
  const { addLabDuration } = useActions();
  /** Null in the background. */
  const startMsRef = useRef<number | null>(null);

  const saveDuration = useCallback(() => {
    if (startMsRef.current === null) return;
    const elapsedMs = getNowMs() - startMsRef.current;
    startMsRef.current += elapsedMs;
    // A value outside this range means that the clock was changed.
    addLabDuration(sessionId, Math.min(Math.max(elapsedMs, 0), SAVE_INTERVAL_MS));
  }, [addLabDuration, getNowMs, sessionId]);

  useEffect(() => {
    startMsRef.current = getNowMs();
    const intervalId = setInterval(saveDuration, SAVE_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', (status) => {
      saveDuration();
      startMsRef.current = status === 'background' ? null : getNowMs();
    });
    return () => {
      clearInterval(intervalId);
      subscription.remove();
      saveDuration();
    };
  }, [getNowMs, saveDuration]);

  return saveDuration;
}
