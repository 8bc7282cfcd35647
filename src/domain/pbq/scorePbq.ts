import { countWhere } from '../collections/arrays';
import type { PbqAnswer } from './answer';
import type { CheckResult } from './checks/check';
import { createConfigReader } from './checks/configReader';
import { runCheck } from './checks/runCheck';
import { getFieldValues } from './fields';
import { findAssignedChoice } from './matching';
import { isStepInOrder, listAnsweredSteps } from './ordering';
import type { ConfigTask, MatchTask, OrderTask, PbqTask } from './task';

/** Its texts may hold `RichText` markup. */
export type PartResult = {
  id: string;
  label: string;
  isCorrect: boolean;
  /** Empty when the part is unanswered. */
  answerLines: string[];
  /** From the reference solution, and empty for a step. A configuration may have other solutions. */
  expectedLines: string[];
  failureReason?: string;
  explanation: string;
};

export type PbqScore = { parts: PartResult[]; correctPartCount: number; partCount: number };

function scoreMatchParts(task: MatchTask, answer: PbqAnswer | null): PartResult[] {
  return task.slots.map(({ id, text, choiceId, explanation }) => {
    const choice = findAssignedChoice(task, answer, id);
    return {
      id,
      label: text,
      isCorrect: choice?.id === choiceId,
      answerLines: choice ? [choice.text] : [],
      expectedLines: task.choices
        .filter((other) => other.id === choiceId)
        .map((other) => other.text),
      explanation,
    };
  });
}

function scoreOrderParts(task: OrderTask, answer: PbqAnswer | null): PartResult[] {
  const answeredSteps = listAnsweredSteps(task, answer);
  return task.steps.map((step, expectedIndex) => {
    const index = answeredSteps.indexOf(step);
    const isCorrect = isStepInOrder(task, answeredSteps, step);
    const suffix =
      isCorrect && index !== expectedIndex ? `, straight after step ${expectedIndex}` : '';
    return {
      id: step.id,
      label: step.text,
      isCorrect,
      answerLines: index === -1 ? [] : [`You put it at ${index + 1}${suffix}`],
      expectedLines: [],
      explanation: step.explanation,
    };
  });
}

function mergeAnswerLines(results: readonly CheckResult[]): string[] {
  return [...new Set(results.flatMap(({ answerLines }) => answerLines))];
}

function scoreConfigParts(task: ConfigTask, answer: PbqAnswer | null): PartResult[] {
  const answerReader = createConfigReader(task, getFieldValues(task, answer));
  const solutionReader = createConfigReader(task, task.solution);
  return task.parts.map(({ checks, ...part }) => {
    const results = checks.map((check) => runCheck(check, answerReader));
    return {
      ...part,
      isCorrect: answer !== null && results.every(({ isPassed }) => isPassed),
      answerLines: mergeAnswerLines(results),
      expectedLines: mergeAnswerLines(checks.map((check) => runCheck(check, solutionReader))),
      failureReason: results.find(
        ({ answerLines, failureReason }) => answerLines.length > 0 && failureReason,
      )?.failureReason,
    };
  });
}

function scoreParts(task: PbqTask, answer: PbqAnswer | null): PartResult[] {
  switch (task.kind) {
    case 'match':
      return scoreMatchParts(task, answer);
    case 'order':
      return scoreOrderParts(task, answer);
    case 'config':
      return scoreConfigParts(task, answer);
  }
}

/** A null `answer` earns nothing. Ids in `answer` that `task` lacks are ignored. */
export function scorePbq(task: PbqTask, answer: PbqAnswer | null): PbqScore {
  const parts = scoreParts(task, answer);
  return {
    parts,
    correctPartCount: countWhere(parts, ({ isCorrect }) => isCorrect),
    partCount: parts.length,
  };
}
