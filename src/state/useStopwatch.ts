import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { useServices } from './hooks';

const DEFAULT_MAX_DURATION_MS = 10 * 60_000;

/** `startMs` is null while stopped. `earlierMs` is the sum of the finished intervals. */
type Stopwatch = { earlierMs: number; startMs: number | null };

function getElapsedMs({ earlierMs, startMs }: Stopwatch, nowMs: number): number {
  return earlierMs + (startMs === null ? 0 : Math.max(nowMs - startMs, 0));
}

type Options = { resetKey?: number; maxDurationMs?: number };

/**
 * Returns a function that gives the foreground milliseconds since the calling component mounted or
 * `resetKey` changed. Time beyond `maxDurationMs` is treated as idle.
 */
export function useStopwatch({
  resetKey,
  maxDurationMs = DEFAULT_MAX_DURATION_MS,
}: Options = {}): () => number {
  const { getNowMs } = useServices();
  const stopwatchRef = useRef<Stopwatch>({ earlierMs: 0, startMs: null });
  useEffect(() => {
    function setIsRunning(isRunning: boolean) {
      const nowMs = getNowMs();
      const earlierMs = getElapsedMs(stopwatchRef.current, nowMs);
      stopwatchRef.current = { earlierMs, startMs: isRunning ? nowMs : null };
    }
    stopwatchRef.current = { earlierMs: 0, startMs: getNowMs() };
    const subscription = AppState.addEventListener('change', (status) =>
      setIsRunning(status !== 'background'),
    );
    return () => subscription.remove();
  }, [getNowMs, resetKey]);
  return () => Math.min(getElapsedMs(stopwatchRef.current, getNowMs()), maxDurationMs);
}
