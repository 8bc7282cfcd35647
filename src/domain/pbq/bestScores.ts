import { mergeMaps } from '../collections/maps';
import { isScoredExam } from '../exam/scoring';
import type { DrillResult } from '../history/drillAttempt';
import type { Session } from '../history/session';

/** The best percentage of each task in practice or a scored exam, indexed by task id. */
export type BestScores = ReadonlyMap<string, number>;

type TaskScore = { taskId: string; correctPartCount: number; partCount: number };

function findBestScores(scores: readonly TaskScore[]): BestScores {
  const bestScores = new Map<string, number>();
  for (const { taskId, correctPartCount, partCount } of scores) {
    const percent = (100 * correctPartCount) / partCount;
    bestScores.set(taskId, Math.max(percent, bestScores.get(taskId) ?? 0));
  }
  return bestScores;
}

export function deriveBestPracticeScores(pbqAttempts: readonly DrillResult[]): BestScores {
  return findBestScores(
    pbqAttempts.map(({ itemKey, correctFieldCount, fieldCount }) => ({
      taskId: itemKey,
      correctPartCount: correctFieldCount,
      partCount: fieldCount,
    })),
  );
}

export function deriveBestExamScores(sessions: readonly Session[]): BestScores {
  return findBestScores(
    sessions
      .filter(isScoredExam)
      .flatMap(({ items }) => items.filter((item) => item.kind === 'pbq'))
      .flatMap(({ taskId, wasShown, score }) => (wasShown && score ? { taskId, ...score } : [])),
  );
}

export function mergeBestScores(first: BestScores, second: BestScores): BestScores {
  return mergeMaps(first, second, Math.max);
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
