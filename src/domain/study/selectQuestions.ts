import { groupBy, sortBy } from '../collections/arrays';
import { getDomainId } from '../content/blueprint';
import type { Question } from '../content/question';
import { shuffleElements, type Random } from '../random/random';
import { getQuestionStatus, type Exposure } from '../stats/exposure';

/** Shuffles so that every prefix of the result holds each domain in proportion to its size. */
export function interleaveDomains(questions: readonly Question[], random: Random): Question[] {
  const domainGroups = groupBy(questions, (question) => getDomainId(question.objectiveId));
  const entries = [...domainGroups.values()].flatMap((group) =>
    shuffleElements(group, random).map((question, index) => ({
      question,
      position: (index + random()) / group.length,
    })),
  );
  return sortBy(entries, ({ position }) => position).map(({ question }) => question);
}

/** Orders unseen questions first, then missed ones, then the rest. */
export function orderGuidedQuestions(
  questions: readonly Question[],
  exposure: Exposure,
  random: Random,
): Question[] {
  const groups = groupBy(questions, ({ id }) => getQuestionStatus(exposure, id));
  return (['unseen', 'missed', 'seen'] as const).flatMap((status) =>
    interleaveDomains(groups.get(status) ?? [], random),
  );
}
