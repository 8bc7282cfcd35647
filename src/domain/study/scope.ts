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

export function filterQuestions(
  questions: readonly Question[],
  scope: Scope,
  isHardOnly: boolean,
): Question[] {
  return questions.filter(
    (question) => isInScope(question, scope) && (!isHardOnly || isHardQuestion(question)),
  );
}
