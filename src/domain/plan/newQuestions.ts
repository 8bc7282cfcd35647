import { countWhere, getElement, groupBy, sortBy } from '../collections/arrays';
import type { Domain } from '../content/blueprint';
import type { Question } from '../content/question';
import { allocateByWeight } from '../exam/allocation';
import { createSeededRandom, shuffleElements, type Random } from '../random/random';
import type { DaySnapshot, QuestionRecord } from './daySnapshot';
import { allocateReserve, RESERVE_COUNT } from './reserve';

/** Assumed misses, so that an objective counts as weak until answers show otherwise. */
const PRIOR_MISS_COUNT = 2;

/** Each further question of an objective has a lower priority, so a day mixes objectives. */
function rankObjective(records: readonly QuestionRecord[], examWeight: number, random: Random) {
  const answerCount = countWhere(records, ({ results }) => results.length > 0);
  const missCount = countWhere(records, ({ results }) => results[0]?.item.isCorrect === false);
  const weakness = (missCount + PRIOR_MISS_COUNT) / (answerCount + PRIOR_MISS_COUNT);
  const unseenRecords = records.filter(({ isUnseen }) => isUnseen);
  return shuffleElements(unseenRecords, random).map(({ question }, index) => {
    const isFirstSample = answerCount === 0 && index === 0;
    return { question, priority: isFirstSample ? Infinity : (examWeight * weakness) / (index + 1) };
  });
}

/**
 * The unseen questions outside the reserve, by exam weight times weakness. Each domain keeps its
 * own share of the reserve, and of the `checkpointQuestionCount` questions that a checkpoint may
 * draw on the same day. The order depends only on the snapshot.
 */
export function rankNewQuestions(
  { records, dayNumber }: DaySnapshot,
  domains: readonly Domain[],
  checkpointQuestionCount = 0,
): Question[] {
  const random = createSeededRandom(dayNumber);
  const recordsByObjectiveId = groupBy(records, ({ question }) => question.objectiveId);
  const weights = domains.map(({ weightPercent }) => weightPercent);
  const reserveCounts = allocateReserve(domains);
  const checkpointCounts = allocateByWeight(weights, checkpointQuestionCount);
  const candidates = domains.flatMap(({ objectives, weightPercent }, domainIndex) => {
    const ranked = objectives.flatMap(({ id }) =>
      rankObjective(recordsByObjectiveId.get(id) ?? [], weightPercent / objectives.length, random),
    );
    const surplusCount =
      ranked.length -
      getElement(reserveCounts, domainIndex) -
      getElement(checkpointCounts, domainIndex);
    return sortBy(ranked, ({ priority }) => -priority).slice(0, Math.max(surplusCount, 0));
  });
  const surplusCount = countWhere(records, ({ isUnseen }) => isUnseen) - RESERVE_COUNT;
  return sortBy(candidates, ({ priority }) => -priority)
    .slice(0, Math.max(surplusCount, 0))
    .map(({ question }) => question);
}
