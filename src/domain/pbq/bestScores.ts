import { mergeMaps } from '../collections/maps';
import { isScoredExam } from '../exam/scoring';
import type { DrillResult } from '../history/drillAttempt';
import type { Session } from '../history/session';

/** The best percentage of each task in practice or a scored exam, indexed by task id. */
export type BestScores = ReadonlyMap<string, number>;

export function getBestScores(
  attempts: readonly DrillResult[],
  sessions: readonly Session[],
): BestScores {
  const bestScores = new Map<string, number>();
  function addScore(taskId: string, correctPartCount: number, partCount: number): void {
    const percent = (100 * correctPartCount) / partCount;
    bestScores.set(taskId, Math.max(percent, bestScores.get(taskId) ?? 0));
  }
  for (const { kind, itemKey, correctFieldCount, fieldCount } of attempts) {
    if (kind === 'pbq') addScore(itemKey, correctFieldCount, fieldCount);
  }
  for (const item of sessions.filter(isScoredExam).flatMap(({ items }) => items)) {
    if (item.kind === 'pbq' && item.wasShown && item.score) {
      addScore(item.taskId, item.score.correctPartCount, item.score.partCount);
    }
  }
  return bestScores;
}

export function mergeBestScores(earlier: BestScores, later: BestScores): BestScores {
  return mergeMaps(earlier, later, Math.max);
}

/** Searches onward from `currentId`, wrapping around: an unattempted task, else an imperfect one, else any. */
export function findNextTaskId(
  taskIds: readonly string[],
  currentId: string,
  bestScores: BestScores,
): string | undefined {
  const currentIndex = taskIds.indexOf(currentId);
  const candidateIds = [...taskIds.slice(currentIndex + 1), ...taskIds.slice(0, currentIndex)];
  return (
    candidateIds.find((id) => !bestScores.has(id)) ??
    candidateIds.find((id) => bestScores.get(id) !== 100) ??
    candidateIds[0]
  );
}
