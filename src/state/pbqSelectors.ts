import { listShownTaskIds } from '../domain/exam/drawExamTasks';
import type { History } from '../domain/history/history';
import {
  deriveBestExamScores,
  deriveBestPracticeScores,
  mergeBestScores,
  type BestScores,
} from '../domain/pbq/bestScores';
import { selectDrillAttempts } from './drillSelectors';
import { memoizeByPrefix, memoizeByReference } from './memoize';
import { selectUnfinishedExam } from './selectors';

const selectBestExamScores = memoizeByPrefix(deriveBestExamScores, mergeBestScores);
const selectShownTaskIds = memoizeByPrefix(listShownTaskIds, (earlier, later) =>
  earlier.concat(later),
);

export function selectBestPbqScores({ drillAttempts, sessions }: History): BestScores {
  const practiceScores = deriveBestPracticeScores(selectDrillAttempts(drillAttempts, 'pbq'));
  return mergeBestScores(practiceScores, selectBestExamScores(sessions));
}

export function selectSeenTaskIds({ drillAttempts, sessions }: History): Set<string> {
  const attemptedIds = selectDrillAttempts(drillAttempts, 'pbq').map(({ itemKey }) => itemKey);
  return new Set([...attemptedIds, ...selectShownTaskIds(sessions)]);
}

/** The PBQ tasks of the unfinished exam, whose solutions must stay hidden. */
export const selectWithheldTaskIds = memoizeByReference((sessions: History['sessions']) => {
  const items = selectUnfinishedExam(sessions)?.items ?? [];
  return new Set(items.flatMap((item) => (item.kind === 'pbq' ? item.taskId : [])));
});
