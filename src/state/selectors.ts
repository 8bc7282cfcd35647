import { findQuestion, findQuestions, questions } from '../catalog/questions';
import { sortBy } from '../domain/collections/arrays';
import type { Question } from '../domain/content/question';
import { getQuestionIds } from '../domain/exam/examSession';
import { listScoredExams } from '../domain/exam/scoring';
import {
  deriveCardStates,
  getCardBox,
  mergeCardStates,
  type CardStates,
} from '../domain/flashcards/schedule';
import type { History } from '../domain/history/history';
import type { QuestionItem } from '../domain/history/items';
import {
  isExamSession,
  isFlashcardSession,
  isStudySession,
  isUnfinished,
  type ExamSession,
  type Session,
  type StudySession,
} from '../domain/history/session';
import {
  countQueuedItems,
  getQueuedQuestionIds,
  type ReviewQueueName,
} from '../domain/review/reviewQueues';
import { deriveAccuracy } from '../domain/stats/accuracy';
import { deriveQuestionProgress, mergeQuestionProgress } from '../domain/stats/questionProgress';
import { createDependencyCache, memoizeByPrefix, memoizeByReference } from './memoize';

type Sessions = readonly Session[];

export const selectProgress = memoizeByPrefix(deriveQuestionProgress, mergeQuestionProgress);

export const selectAccuracy = memoizeByReference((sessions: Sessions) =>
  deriveAccuracy(selectProgress(sessions), (questionId) => findQuestion(questionId)?.topic),
);

const getCachedOtherSessions = createDependencyCache<Sessions>();

/** Keeps its reference, and with it its memoized selectors, while only `sessionId` changes. */
export function selectOtherSessions(sessions: Sessions, sessionId: string): Sessions {
  const otherSessions = sessions.filter(({ id }) => id !== sessionId);
  return getCachedOtherSessions(otherSessions, () => otherSessions);
}

/** The latest scored item of `questionId` outside the session `sessionId`. */
export function selectPreviousItem(
  sessions: Sessions,
  sessionId: string,
  questionId: string,
): QuestionItem | undefined {
  const { statsByQuestionId } = selectProgress(selectOtherSessions(sessions, sessionId));
  return statsByQuestionId.get(questionId)?.lastItem;
}

export const selectCardSessions = memoizeByReference((sessions: Sessions) =>
  sessions.filter(isFlashcardSession),
);

const getMemoizedCardStates = memoizeByPrefix(deriveCardStates, mergeCardStates);

export function selectCardStates(sessions: Sessions): CardStates {
  return getMemoizedCardStates(selectCardSessions(sessions));
}

export function selectCardBox(sessions: Sessions, questionId: string): number {
  return getCardBox(selectCardStates(sessions), questionId);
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

/** The lengths of `selectReviewQueues`, without its sorting. */
export const selectQueueCounts = memoizeByReference((sessions: Sessions) => {
  const { statsByQuestionId } = selectProgress(sessions);
  const lastItems = questions.map(({ id }) => statsByQuestionId.get(id)?.lastItem);
  return countQueuedItems(lastItems.filter((item) => item !== undefined));
});

/** Least recently answered first, like the other review queues. */
export function selectBookmarkedQuestions({ sessions, bookmarks }: History): Question[] {
  const { statsByQuestionId } = selectProgress(sessions);
  const questionIds = bookmarks.flatMap(({ questionId, isBookmarked }) =>
    isBookmarked ? questionId : [],
  );
  return findQuestions(sortBy(questionIds, (id) => statsByQuestionId.get(id)?.lastScoredAt ?? ''));
}

export const selectUnfinishedSessions = memoizeByReference((sessions: Sessions) =>
  sessions.filter(isUnfinished),
);

export function selectUnfinishedExam(sessions: Sessions): ExamSession | undefined {
  return selectUnfinishedSessions(sessions).filter(isExamSession).at(-1);
}

export function selectOpenStudySession(sessions: Sessions): StudySession | undefined {
  return selectUnfinishedSessions(sessions).filter(isStudySession).at(-1);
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
