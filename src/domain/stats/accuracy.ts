import { groupBy, sortBy } from '../collections/arrays';
import { getDomainId, type Objective } from '../content/blueprint';
import type { QuestionProgress, QuestionStat } from './questionProgress';
import { getAccuracyPercent, MIN_ATTEMPT_COUNT, sumTallies, type Tally } from './tally';

export type Accuracy = {
  overall: Tally;
  byDomainId: Map<string, Tally>;
  byObjectiveId: Map<string, Tally>;
  /** Questions that no longer exist are under `undefined`. */
  byTopic: Map<string | undefined, Tally>;
};

type ObjectiveAccuracy = { objective: Objective; percent: number; attemptCount: number };

const STUDY_NEXT_COUNT = 3;

export function deriveAccuracy(
  progress: QuestionProgress,
  findTopic: (questionId: string) => string | undefined,
): Accuracy {
  const stats = [...progress.statsByQuestionId.values()];
  function tallyBy<Key>(getKey: (stat: QuestionStat) => Key): Map<Key, Tally> {
    return new Map([...groupBy(stats, getKey)].map(([key, group]) => [key, sumTallies(group)]));
  }
  return {
    overall: sumTallies(stats),
    byDomainId: tallyBy((stat) => getDomainId(stat.lastItem.objectiveId)),
    byObjectiveId: tallyBy((stat) => stat.lastItem.objectiveId),
    byTopic: tallyBy((stat) => findTopic(stat.questionId)),
  };
}

/** The "Study next" list: the least accurate objectives that have enough attempts. */
export function findWeakestObjectives(
  objectives: readonly Objective[],
  talliesByObjectiveId: ReadonlyMap<string, Tally>,
): ObjectiveAccuracy[] {
  const measuredObjectives = objectives.flatMap((objective) => {
    const tally = talliesByObjectiveId.get(objective.id);
    const percent = getAccuracyPercent(tally, MIN_ATTEMPT_COUNT);
    return tally && percent !== null
      ? { objective, percent, attemptCount: tally.attemptCount }
      : [];
  });
  return sortBy(measuredObjectives, ({ percent }) => percent).slice(0, STUDY_NEXT_COUNT);
}
