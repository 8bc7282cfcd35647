import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { countWhere, getElement } from '../collections/arrays';
import type { Question } from '../content/question';
import { getQuestionIds } from '../exam/examSession';
import { isScoredExam } from '../exam/scoring';
import type { DrillAttempt } from '../history/drillAttempt';
import { isFlashcardSession, isLabSession, type Session } from '../history/session';
import type { ResultLog } from '../stats/resultLog';
import type { Timestamp } from '../time/timestamp';
import { estimateMinutes, type PlanTask, type TaskKind } from './planTask';

type ActivityInput = {
  sessions: readonly Session[];
  drillAttempts: readonly DrillAttempt[];
  resultLog: ResultLog;
  nowMs: number;
};

type DayActivity = {
  answeredIds: ReadonlySet<string>;
  gradedIds: ReadonlySet<string>;
  /** Work that counts toward a kind of task whatever its content was. */
  unitCounts: Partial<Record<TaskKind, number>>;
};

export type TaskProgress = PlanTask & {
  remainingCount: number;
  remainingMinuteCount: number;
  remainingQuestions: Question[];
};

/** The trailing elements that satisfy `predicate`. It does not read the earlier ones. */
function takeLastWhile<T>(elements: readonly T[], predicate: (element: T) => boolean): T[] {
  let startIndex = elements.length;
  while (startIndex > 0 && predicate(getElement(elements, startIndex - 1))) startIndex -= 1;
  return elements.slice(startIndex);
}

function summarizeAnswers(
  sessions: readonly Session[],
  resultLog: ResultLog,
  startAt: Timestamp,
  endAt: Timestamp,
) {
  const answeredIds = new Set<string>();
  let newQuestionCount = 0;
  for (const questionId of new Set(sessions.flatMap(({ items }) => getQuestionIds(items)))) {
    const results = resultLog.get(questionId) ?? [];
    const recentResults = takeLastWhile(results, ({ countedAt }) => countedAt >= startAt);
    const result = recentResults.find(({ item, countedAt }) => countedAt <= endAt && item.response);
    if (!result) continue;
    answeredIds.add(questionId);
    if (result === results[0]) newQuestionCount += 1;
  }
  return { answeredIds, newQuestionCount };
}

/** What was done on the local day of `nowMs`, wherever in the app it was started. */
export function deriveDayActivity({
  sessions,
  drillAttempts,
  resultLog,
  nowMs,
}: ActivityInput): DayActivity {
  const startAt = startOfDay(nowMs).toISOString();
  const endAt = endOfDay(nowMs).toISOString();
  const isToday = (timestamp: Timestamp) => timestamp >= startAt && timestamp <= endAt;

  const updatedSessions = sessions.filter(({ updatedAt }) => updatedAt >= startAt);
  const { answeredIds, newQuestionCount } = summarizeAnswers(
    updatedSessions,
    resultLog,
    startAt,
    endAt,
  );
  const gradedCards = updatedSessions
    .filter(isFlashcardSession)
    .flatMap(({ items }) => items.filter(({ response }) => response && isToday(response.gradedAt)));
  const exams = updatedSessions.filter(isScoredExam).filter((exam) => isToday(exam.submittedAt));
  const labs = updatedSessions.filter(isLabSession);
  const recentAttempts = takeLastWhile(drillAttempts, ({ attemptedAt }) => attemptedAt >= startAt);
  const attempts = recentAttempts.filter(({ attemptedAt }) => isToday(attemptedAt));
  return {
    answeredIds,
    gradedIds: new Set(gradedCards.map(({ questionId }) => questionId)),
    unitCounts: {
      newQuestions: newQuestionCount,
      port: countWhere(attempts, ({ kind }) => kind === 'port'),
      subnet: countWhere(attempts, ({ kind }) => kind === 'subnet'),
      pbq: countWhere(attempts, ({ kind }) => kind === 'pbq'),
      lab: countWhere(labs, ({ submittedAt }) => submittedAt !== null && isToday(submittedAt)),
      checkpoint: exams.length,
      simulation: countWhere(exams, ({ mode }) => mode === 'simulation'),
    },
  };
}

export function getTaskProgress(task: PlanTask, activity: DayActivity): TaskProgress {
  const completedIds = task.kind === 'flashcards' ? activity.gradedIds : activity.answeredIds;
  const pendingQuestions = task.questions.filter(({ id }) => !completedIds.has(id));
  const completedCount = Math.max(
    task.questions.length - pendingQuestions.length,
    activity.unitCounts[task.kind] ?? 0,
  );
  const remainingCount = Math.max(task.targetCount - completedCount, 0);
  return {
    ...task,
    remainingCount,
    remainingMinuteCount: estimateMinutes(task.kind, remainingCount),
    remainingQuestions: pendingQuestions.slice(0, remainingCount),
  };
}
