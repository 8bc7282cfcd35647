import { startOfDay } from 'date-fns/startOfDay';
import type { Question } from '../content/question';
import { getQuestionIds } from '../exam/examSession';
import { listScoredExams, type ScoredExam } from '../exam/scoring';
import { deriveCardStates, getDueQuestions } from '../flashcards/schedule';
import { isExamSession, isFlashcardSession, isUnfinished, type Session } from '../history/session';
import { wasSeenBefore, type Exposure } from '../stats/exposure';
import type { QuestionResult } from '../stats/resultLog';
import { getDayNumber } from '../time/calendarDate';
import type { Timestamp } from '../time/timestamp';

export type SnapshotInput = Exposure & {
  questions: readonly Question[];
  sessions: readonly Session[];
  nowMs: number;
};

export type QuestionRecord = {
  question: Question;
  /** Oldest first. */
  results: readonly QuestionResult[];
  isUnseen: boolean;
};

/** The history as it stood at the start of the local day. */
export type DaySnapshot = {
  dayNumber: number;
  /** Leaves out the questions of an exam that was unfinished. */
  records: QuestionRecord[];
  dueCards: Question[];
  scoredExams: ScoredExam[];
  /** Undefined before the first session. */
  firstSessionAt?: Timestamp;
  lastSessionAt?: Timestamp;
};

function findWithheldIds(sessions: readonly Session[], dayStartAt: Timestamp): Set<string> {
  const items = sessions
    .filter(isExamSession)
    .filter((exam) => isUnfinished(exam) || (exam.submittedAt ?? exam.updatedAt) >= dayStartAt)
    .flatMap((exam) => exam.items);
  return new Set(getQuestionIds(items));
}

function deriveEarlierCardStates(sessions: readonly Session[], dayStartAt: Timestamp) {
  return deriveCardStates(
    sessions.filter(isFlashcardSession).map((session) => ({
      ...session,
      items: session.items.filter(({ response }) => response && response.gradedAt < dayStartAt),
    })),
  );
}

function getEarlierResults(results: readonly QuestionResult[], dayStartAt: Timestamp) {
  const isEarlier = ({ countedAt }: QuestionResult) => countedAt < dayStartAt;
  const lastResult = results.at(-1);
  return lastResult && isEarlier(lastResult) ? results : results.filter(isEarlier);
}

export function takeDaySnapshot(input: SnapshotInput): DaySnapshot {
  const { resultLog, nowMs } = input;
  const dayStartAt = startOfDay(nowMs).toISOString();
  const sessions = input.sessions.filter(({ startedAt }) => startedAt < dayStartAt);
  const withheldIds = findWithheldIds(sessions, dayStartAt);
  const questions = input.questions.filter(({ id }) => !withheldIds.has(id));
  return {
    dayNumber: getDayNumber(nowMs),
    records: questions.map((question) => ({
      question,
      results: getEarlierResults(resultLog.get(question.id) ?? [], dayStartAt),
      isUnseen: !wasSeenBefore(input, question.id, dayStartAt),
    })),
    dueCards: getDueQuestions(questions, deriveEarlierCardStates(sessions, dayStartAt), nowMs),
    scoredExams: listScoredExams(sessions).filter((exam) => exam.submittedAt < dayStartAt),
    firstSessionAt: sessions[0]?.startedAt,
    lastSessionAt: sessions.at(-1)?.startedAt,
  };
}
