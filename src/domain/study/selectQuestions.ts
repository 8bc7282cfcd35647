import { groupBy, sortBy } from '../collections/arrays';
import { getDomainId } from '../content/blueprint';
import type { Question } from '../content/question';
import { drawSample, type Random } from '../random/random';
import { getQuestionStatus, type Exposure } from '../stats/exposure';

/** Draws up to `count` questions. Every prefix holds each domain in proportion to its size. */
export function drawAcrossDomains(
  questions: readonly Question[],
  count: number,
  random: Random,
): Question[] {
  const domainGroups = groupBy(questions, (question) => getDomainId(question.objectiveId));
  const entries = [...domainGroups.values()].flatMap((group) =>
    drawSample(group, count, random).map((question, index) => ({
      question,
      position: (index + random()) / group.length,
    })),
  );
  return sortBy(entries, ({ position }) => position)
    .slice(0, count)
    .map(({ question }) => question);
}

/** Draws up to `count` questions, and exhausts each of `pools` before it uses the next. */
export function drawFromPools(
  pools: readonly Question[][],
  count: number,
  random: Random,
): Question[] {
  const drawn: Question[] = [];
  for (const pool of pools) {
    if (drawn.length < count) drawn.push(...drawAcrossDomains(pool, count - drawn.length, random));
  }
  return drawn;
}

/** Draws unseen questions first, then missed ones, then the rest. */
export function drawGuidedQuestions(
  questions: readonly Question[],
  count: number,
  exposure: Exposure,
  random: Random,
): Question[] {
  const groups = groupBy(questions, ({ id }) => getQuestionStatus(exposure, id));
  const pools = (['unseen', 'missed', 'seen'] as const).map((status) => groups.get(status) ?? []);
  return drawFromPools(pools, count, random);
}
