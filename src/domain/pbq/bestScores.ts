import type { DrillAttempt } from '../history/drillAttempt';

/** Returns the best percentage of each attempted task, indexed by task id. */
export function getBestScores(attempts: readonly DrillAttempt[]): Map<string, number> {
  const bestScores = new Map<string, number>();
  for (const { kind, itemKey, correctFieldCount, fieldCount } of attempts) {
    if (kind !== 'pbq') continue;
    const percent = (100 * correctFieldCount) / fieldCount;
    bestScores.set(itemKey, Math.max(percent, bestScores.get(itemKey) ?? 0));
  }
  return bestScores;
}

/** Searches onward from `currentId`, wrapping around: an unattempted task, else an imperfect one, else any. */
export function findNextTaskId(
  taskIds: readonly string[],
  currentId: string,
  bestScores: ReadonlyMap<string, number>,
): string | undefined {
  const currentIndex = taskIds.indexOf(currentId);
  const candidateIds = [...taskIds.slice(currentIndex + 1), ...taskIds.slice(0, currentIndex)];
  return (
    candidateIds.find((id) => !bestScores.has(id)) ??
    candidateIds.find((id) => bestScores.get(id) !== 100) ??
    candidateIds[0]
  );
}
