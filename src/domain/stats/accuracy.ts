import { sortBy } from '../collections/arrays';
import { getDomainId, type Objective } from '../content/blueprint';
import type { QuestionProgress } from './questionProgress';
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

/** Mutates `tallies`, to avoid an allocation for each answered question. */
function addTally<Key>(tallies: Map<Key, Tally>, key: Key, { attemptCount, correctCount }: Tally) {
  const sum = tallies.get(key);
  if (sum) {
    sum.attemptCount += attemptCount;
    sum.correctCount += correctCount;
  } else {
    tallies.set(key, { attemptCount, correctCount });
  }
}

export function deriveAccuracy(
  progress: QuestionProgress,
  findTopic: (questionId: string) => string | undefined,
): Accuracy {
  const byDomainId: Accuracy['byDomainId'] = new Map();
  const byObjectiveId: Accuracy['byObjectiveId'] = new Map();
  const byTopic: Accuracy['byTopic'] = new Map();
  for (const stat of progress.statsByQuestionId.values()) {
    addTally(byObjectiveId, stat.lastItem.objectiveId, stat);
    addTally(byTopic, findTopic(stat.questionId), stat);
  }
  for (const [objectiveId, tally] of byObjectiveId) {
    addTally(byDomainId, getDomainId(objectiveId), tally);
  }
  return { overall: sumTallies(byDomainId.values()), byDomainId, byObjectiveId, byTopic };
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
