import { useState } from 'react';
import { useServices } from './hooks';

/** A longer time means that the user put the phone down. */
const MAX_DURATION_MS = 10 * 60_000;

/** Returns a function that gives the milliseconds since the calling component mounted. */
export function useStopwatch(): () => number {
  const { getNowMs } = useServices();
  const [startMs] = useState(getNowMs);
  return () => Math.min(Math.max(getNowMs() - startMs, 0), MAX_DURATION_MS);
}
