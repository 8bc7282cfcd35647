import { getElement, sortBy } from '../collections/arrays';
import type { DrillResult } from '../history/drillAttempt';
import type { Tally } from '../stats/tally';
import type { DrillLog } from './drillLog';

/** The answer time is the median of this many of the latest correct answers. */
const SPEED_WINDOW_SIZE = 20;
const MIN_TREND_WINDOW_SIZE = 5;
/** A relative change in answer time below this counts as steady. */
const MIN_TREND_CHANGE = 0.1;

export type SpeedTrend = 'faster' | 'steady' | 'slower';

export type DrillStats = {
  tally: Tally;
  streak: number;
  bestStreak: number;
  medianDurationMs: number | null;
  speedTrend: SpeedTrend | null;
};

export function isFullyCorrect({ correctFieldCount, fieldCount }: DrillResult): boolean {
  return correctFieldCount === fieldCount;
}

function getMedian(values: readonly number[]): number {
  const sorted = sortBy(values, (value) => value);
  const middle = (sorted.length - 1) / 2;
  return (getElement(sorted, Math.floor(middle)) + getElement(sorted, Math.ceil(middle))) / 2;
}

/** Compares the latest window of `durationsMs` with the window before it. */
function getSpeedTrend(durationsMs: readonly number[]): SpeedTrend | null {
  const windowSize = Math.min(SPEED_WINDOW_SIZE, Math.floor(durationsMs.length / 2));
  if (windowSize < MIN_TREND_WINDOW_SIZE) return null;
  const latestMs = getMedian(durationsMs.slice(-windowSize));
  const earlierMs = getMedian(durationsMs.slice(-2 * windowSize, -windowSize));
  if (Math.abs(latestMs - earlierMs) <= MIN_TREND_CHANGE * earlierMs) return 'steady';
  return latestMs < earlierMs ? 'faster' : 'slower';
}

export function getDrillStats({
  tally,
  streak,
  bestStreak,
  correctDurationsMs,
}: DrillLog): DrillStats {
  const latestDurationsMs = correctDurationsMs.slice(-SPEED_WINDOW_SIZE);
  const medianDurationMs = latestDurationsMs.length > 0 ? getMedian(latestDurationsMs) : null;
  const speedTrend = getSpeedTrend(correctDurationsMs);
  return { tally, streak, bestStreak, medianDurationMs, speedTrend };
}

/** Tenths of a second below 10 s, and whole seconds from there. */
export function formatAnswerTime(durationMs: number): string {
  const seconds = Math.round(durationMs / 100) / 10;
  return `${seconds.toFixed(seconds < 10 ? 1 : 0)}\u00A0s`;
}
