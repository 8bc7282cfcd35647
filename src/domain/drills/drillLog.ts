import { groupBy } from '../collections/arrays';
import { mergeMaps } from '../collections/maps';
import type { DrillKind, DrillResult } from '../history/drillAttempt';
import { addAttempt, createTally, sumTallies, type Tally } from '../stats/tally';
import { isFullyCorrect } from './drillStats';

/** The attempts of one drill, oldest first. An assisted attempt counts in no other field. */
export type DrillLog = {
  attempts: readonly DrillResult[];
  tally: Tally;
  correctDurationsMs: readonly number[];
  /** The correct attempts before the first miss, which continue the streak of an earlier log. */
  leadingStreak: number;
  streak: number;
  bestStreak: number;
};

type DrillLogs = ReadonlyMap<DrillKind, DrillLog>;

export function deriveDrillLog(attempts: readonly DrillResult[]): DrillLog {
  const tally = createTally();
  const correctDurationsMs: number[] = [];
  let leadingStreak = 0;
  let streak = 0;
  let bestStreak = 0;
  for (const attempt of attempts) {
    if (attempt.isAssisted) continue;
    const isCorrect = isFullyCorrect(attempt);
    addAttempt(tally, isCorrect);
    if (isCorrect) correctDurationsMs.push(attempt.durationMs);
    streak = isCorrect ? streak + 1 : 0;
    if (streak === tally.attemptCount) leadingStreak = streak;
    if (streak > bestStreak) bestStreak = streak;
  }
  return { attempts, tally, correctDurationsMs, leadingStreak, streak, bestStreak };
}

function hasMiss({ tally }: DrillLog): boolean {
  return tally.correctCount < tally.attemptCount;
}

function concatLogs(earlier: DrillLog, later: DrillLog): DrillLog {
  const joinedStreak = earlier.streak + later.leadingStreak;
  return {
    attempts: earlier.attempts.concat(later.attempts),
    tally: sumTallies([earlier.tally, later.tally]),
    correctDurationsMs: earlier.correctDurationsMs.concat(later.correctDurationsMs),
    leadingStreak: hasMiss(earlier) ? earlier.leadingStreak : joinedStreak,
    streak: hasMiss(later) ? later.streak : joinedStreak,
    bestStreak: Math.max(earlier.bestStreak, joinedStreak, later.bestStreak),
  };
}

export function deriveDrillLogs(attempts: readonly DrillResult[]): DrillLogs {
  const groups = groupBy(attempts, ({ kind }) => kind);
  return new Map([...groups].map(([kind, group]) => [kind, deriveDrillLog(group)]));
}

/** Combines the logs of two consecutive ranges of attempts. */
export function mergeDrillLogs(earlier: DrillLogs, later: DrillLogs): DrillLogs {
  return mergeMaps(earlier, later, concatLogs);
}
