export type Tally = { attemptCount: number; correctCount: number };

/** Below this many attempts, the accuracy of an objective or topic is not shown. */
export const MIN_ATTEMPT_COUNT = 5;

export function createTally(): Tally {
  return { attemptCount: 0, correctCount: 0 };
}

/** Mutates `tally`, to avoid an allocation for each response in the history. */
export function addAttempt(tally: Tally, isCorrect: boolean): void {
  tally.attemptCount += 1;
  if (isCorrect) tally.correctCount += 1;
}

export function sumTallies(tallies: Iterable<Tally>): Tally {
  const sum = createTally();
  for (const { attemptCount, correctCount } of tallies) {
    sum.attemptCount += attemptCount;
    sum.correctCount += correctCount;
  }
  return sum;
}

/** Unrounded, or null below `minAttemptCount`. */
export function getAccuracyPercent(tally: Tally | undefined, minAttemptCount = 1): number | null {
  if (!tally || tally.attemptCount < minAttemptCount) return null;
  return (100 * tally.correctCount) / tally.attemptCount;
}

export function hasEnoughAttempts(tally: Tally | undefined): boolean {
  return (tally?.attemptCount ?? 0) >= MIN_ATTEMPT_COUNT;
}
