import { countWhere, sortBy, sumBy } from '../collections/arrays';
import type { GuidedSession } from '../history/session';
import { isUnseen, type Exposure } from '../stats/exposure';
import type { QuestionProgress } from '../stats/questionProgress';
import { getAccuracyPercent, MIN_ATTEMPT_COUNT, sumTallies, type Tally } from '../stats/tally';

/** In percentage points. A smaller change of accuracy is not reported. */
const MIN_REPORTED_CHANGE = 2;

export type ObjectiveChange = { objectiveId: string; beforePercent: number; afterPercent: number };

function findLargestChange(
  { items }: GuidedSession,
  earlierTallies: ReadonlyMap<string, Tally>,
): ObjectiveChange | undefined {
  const changes = [...earlierTallies].flatMap(([objectiveId, earlierTally]) => {
    const answered = items.filter((item) => item.objectiveId === objectiveId && item.response);
    const sessionTally = {
      attemptCount: answered.length,
      correctCount: countWhere(answered, (item) => item.isCorrect === true),
    };
    const beforePercent = getAccuracyPercent(earlierTally, MIN_ATTEMPT_COUNT);
    const afterPercent = getAccuracyPercent(sumTallies([earlierTally, sessionTally]));
    if (beforePercent === null || afterPercent === null) return [];
    return Math.abs(afterPercent - beforePercent) < MIN_REPORTED_CHANGE
      ? []
      : { objectiveId, beforePercent, afterPercent };
  });
  return sortBy(changes, (change) => Math.abs(change.afterPercent - change.beforePercent)).at(-1);
}

/** The `earlier` arguments leave out `session`. `earlierTallies` is indexed by objective id. */
export function summarizeSession(
  session: GuidedSession,
  earlierProgress: QuestionProgress,
  earlierExposure: Exposure,
  earlierTallies: ReadonlyMap<string, Tally>,
) {
  const answeredItems = session.items.filter((item) => item.response);
  const correctItems = answeredItems.filter((item) => item.isCorrect);
  const { statsByQuestionId } = earlierProgress;
  return {
    answeredCount: answeredItems.length,
    correctCount: correctItems.length,
    durationMs: sumBy(answeredItems, (item) => item.durationMs),
    fixedMissCount: countWhere(
      correctItems,
      (item) => statsByQuestionId.get(item.questionId)?.lastItem.isCorrect === false,
    ),
    newQuestionCount: countWhere(answeredItems, (item) =>
      isUnseen(earlierExposure, item.questionId),
    ),
    largestChange: findLargestChange(session, earlierTallies),
  };
}
