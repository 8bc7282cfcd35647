import { getDomainId } from '../content/blueprint';
import { isHardQuestion, type Question } from '../content/question';
import type { Scope } from '../history/session';

function isInScope(question: Question, { domainIds, objectiveIds, topics }: Scope): boolean {
  return (
    domainIds.length + objectiveIds.length + topics.length === 0 ||
    domainIds.includes(getDomainId(question.objectiveId)) ||
    objectiveIds.includes(question.objectiveId) ||
    topics.includes(question.topic)
  );
}

export function filterByScope(questions: readonly Question[], scope: Scope): Question[] {
  return questions.filter((question) => isInScope(question, scope));
}

export function filterByDifficulty(
  questions: readonly Question[],
  isHardOnly: boolean,
): readonly Question[] {
  return isHardOnly ? questions.filter(isHardQuestion) : questions;
}
