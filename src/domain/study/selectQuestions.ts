import { groupBy, sortBy } from '../collections/arrays';
import { getDomainId } from '../content/blueprint';
import type { Question } from '../content/question';
import { shuffleElements, type Random } from '../random/random';
import { getFamiliarity, type QuestionProgress } from '../stats/questionProgress';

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
  progress: QuestionProgress,
  random: Random,
): Question[] {
  const groups = groupBy(questions, ({ id }) => getFamiliarity(progress, id));
  return (['unseen', 'missed', 'seen'] as const).flatMap((familiarity) =>
    interleaveDomains(groups.get(familiarity) ?? [], random),
  );
}
