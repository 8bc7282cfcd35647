import { findQuestion, findQuestions, questions } from '../catalog/questions';
import { sortBy } from '../domain/collections/arrays';
import type { Question } from '../domain/content/question';
import { isScoredExam } from '../domain/exam/scoring';
import { deriveCardStates } from '../domain/flashcards/schedule';
import {
  isExamSession,
  isFlashcardSession,
  isStudySession,
  isUnfinished,
  type ExamSession,
  type Session,
  type StudySession,
} from '../domain/history/session';
import { getQueuedQuestionIds, type ReviewQueueName } from '../domain/review/reviewQueues';
import { deriveAccuracy } from '../domain/stats/accuracy';
import { deriveQuestionProgress } from '../domain/stats/questionProgress';
import { memoizeByReference } from './memoize';

type Sessions = readonly Session[];

export const selectProgress = memoizeByReference(deriveQuestionProgress);

export const selectAccuracy = memoizeByReference((sessions: Sessions) =>
  deriveAccuracy(selectProgress(sessions), (questionId) => findQuestion(questionId)?.topic),
);

export const selectCardStates = memoizeByReference((sessions: Sessions) =>
  deriveCardStates(sessions.filter(isFlashcardSession)),
);

/** Oldest first. */
export const selectScoredExams = memoizeByReference((sessions: Sessions) =>
  sortBy(sessions.filter(isScoredExam), (exam) => exam.submittedAt),
);

export function selectReviewQueue(sessions: Sessions, name: ReviewQueueName): Question[] {
  return findQuestions(getQueuedQuestionIds(selectProgress(sessions), name));
}

export function selectUnfinishedExam(sessions: Sessions): ExamSession | undefined {
  return sessions.filter(isExamSession).filter(isUnfinished).at(-1);
}

export function selectOpenStudySession(sessions: Sessions): StudySession | undefined {
  return sessions.filter(isStudySession).filter(isUnfinished).at(-1);
}

/** Leaves out the questions of an unfinished exam, whose keys must stay hidden. */
export function selectAvailableQuestions(
  sessions: Sessions,
  candidates: readonly Question[] = questions,
): Question[] {
  const examItems = selectUnfinishedExam(sessions)?.items ?? [];
  const examQuestionIds = new Set(
    examItems.flatMap((item) => (item.kind === 'question' ? item.questionId : [])),
  );
  return candidates.filter(({ id }) => !examQuestionIds.has(id));
}

export function selectSeenPercent(sessions: Sessions): number {
  const seenQuestions = findQuestions([...selectProgress(sessions).seenQuestionIds]);
  return (100 * seenQuestions.length) / questions.length;
}
