import { findQuestion, findQuestions, questions } from '../catalog/questions';
import { sortBy } from '../domain/collections/arrays';
import type { Question } from '../domain/content/question';
import { getQuestionIds } from '../domain/exam/examSession';
import { listScoredExams } from '../domain/exam/scoring';
import { deriveCardStates, type CardState } from '../domain/flashcards/schedule';
import type { History } from '../domain/history/history';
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
import { deriveQuestionProgress, mergeQuestionProgress } from '../domain/stats/questionProgress';
import { createDependencyCache, memoizeByPrefix, memoizeByReference } from './memoize';

type Sessions = readonly Session[];

export const selectProgress = memoizeByPrefix(deriveQuestionProgress, mergeQuestionProgress);

export const selectAccuracy = memoizeByReference((sessions: Sessions) =>
  deriveAccuracy(selectProgress(sessions), (questionId) => findQuestion(questionId)?.topic),
);

const getCachedCardStates = createDependencyCache<Map<string, CardState>>();

export function selectCardStates(sessions: Sessions): Map<string, CardState> {
  const cardSessions = sessions.filter(isFlashcardSession);
  return getCachedCardStates(cardSessions, () => deriveCardStates(cardSessions));
}

export const selectScoredExams = memoizeByReference(listScoredExams);

export const selectReviewQueues = memoizeByReference(
  (sessions: Sessions): Record<ReviewQueueName, Question[]> => {
    const getQueue = (name: ReviewQueueName) =>
      findQuestions(getQueuedQuestionIds(selectProgress(sessions), name));
    return {
      missed: getQueue('missed'),
      lowConfidence: getQueue('lowConfidence'),
      confidentlyIncorrect: getQueue('confidentlyIncorrect'),
    };
  },
);

/** Least recently answered first, like the other review queues. */
export function selectBookmarkedQuestions({ sessions, bookmarks }: History): Question[] {
  const { statsByQuestionId } = selectProgress(sessions);
  const questionIds = bookmarks.flatMap(({ questionId, isBookmarked }) =>
    isBookmarked ? questionId : [],
  );
  return findQuestions(sortBy(questionIds, (id) => statsByQuestionId.get(id)?.lastScoredAt ?? ''));
}

export function selectUnfinishedExam(sessions: Sessions): ExamSession | undefined {
  return sessions.filter(isExamSession).filter(isUnfinished).at(-1);
}

export function selectOpenStudySession(sessions: Sessions): StudySession | undefined {
  return sessions.filter(isStudySession).filter(isUnfinished).at(-1);
}

/** The questions of the unfinished exam, whose keys must stay hidden. */
export const selectWithheldQuestionIds = memoizeByReference((sessions: Sessions) => {
  const items = selectUnfinishedExam(sessions)?.items ?? [];
  return new Set(getQuestionIds(items));
});

export function selectAvailableQuestions(
  sessions: Sessions,
  candidates: readonly Question[] = questions,
): Question[] {
  const withheldIds = selectWithheldQuestionIds(sessions);
  return candidates.filter(({ id }) => !withheldIds.has(id));
}
