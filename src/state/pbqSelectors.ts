import type { History } from '../domain/history/history';
import { getBestScores } from '../domain/pbq/bestScores';
import { memoizeByReference } from './memoize';
import { selectUnfinishedExam } from './selectors';

const getScoreSelector = memoizeByReference((drillAttempts: History['drillAttempts']) =>
  memoizeByReference((sessions: History['sessions']) => getBestScores(drillAttempts, sessions)),
);

export function selectBestPbqScores({ drillAttempts, sessions }: History): Map<string, number> {
  return getScoreSelector(drillAttempts)(sessions);
}

/** The PBQ tasks of the unfinished exam, whose solutions must stay hidden. */
export const selectWithheldTaskIds = memoizeByReference((sessions: History['sessions']) => {
  const items = selectUnfinishedExam(sessions)?.items ?? [];
  return new Set(items.flatMap((item) => (item.kind === 'pbq' ? item.taskId : [])));
});
