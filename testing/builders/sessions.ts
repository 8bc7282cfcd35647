import type { Question } from '../../src/domain/content/question';
import { createExamSession } from '../../src/domain/exam/examSession';
import { getScorePercent, sumPoints } from '../../src/domain/exam/scoring';
import {
  createFlashcardItem,
  createQuestionItem,
  type CardGrade,
  type Confidence,
  type QuestionItem,
} from '../../src/domain/history/items';
import {
  createSessionFields,
  EMPTY_SCOPE,
  type ExamMode,
  type ExamSession,
  type FlashcardSession,
  type GuidedSession,
  type SessionInit,
} from '../../src/domain/history/session';
import { createSeededRandom } from '../../src/domain/random/random';
import { toTimestamp } from '../../src/domain/time/timestamp';
import { createSeededUuids } from '../fakes/createSeededUuids';

/** The time at which tests run. */
export const TEST_NOW_MS = Date.parse('2027-01-09T12:00:00.000Z');

const DEFAULT_START_MS = TEST_NOW_MS - 3 * 3_600_000;
const ANSWER_DURATION_MS = 42_000;

const createUuid = createSeededUuids(createSeededRandom(3));

export type Answer = { question: Question; isCorrect: boolean; confidence?: Confidence | null };

export function buildSessionInit(nowMs = DEFAULT_START_MS): SessionInit {
  return { id: createUuid(), nowMs, shuffleSeed: 1 };
}

function buildAnsweredItems(answers: readonly Answer[], startMs: number): QuestionItem[] {
  return answers.map(({ question, isCorrect, confidence = 'medium' }, index) => {
    const distractorIds = question.options
      .map(({ id }) => id)
      .filter((id) => !question.correctIds.includes(id));
    return {
      ...createQuestionItem(question),
      wasShown: true,
      durationMs: ANSWER_DURATION_MS,
      response: {
        selectedIds: isCorrect ? question.correctIds : distractorIds.slice(0, question.selectCount),
        answeredAt: toTimestamp(startMs + (index + 1) * ANSWER_DURATION_MS),
      },
      confidence,
      isCorrect,
    };
  });
}

function buildSubmission(startMs: number, itemCount: number) {
  const submittedAt = toTimestamp(startMs + itemCount * ANSWER_DURATION_MS);
  return {
    status: 'submitted',
    submittedAt,
    updatedAt: submittedAt,
    currentIndex: itemCount - 1,
  } as const;
}

export function buildGuidedSession(
  answers: readonly Answer[],
  startMs = DEFAULT_START_MS,
): GuidedSession {
  return {
    ...createSessionFields(buildAnsweredItems(answers, startMs), buildSessionInit(startMs)),
    ...buildSubmission(startMs, answers.length),
    mode: 'guided',
    scope: EMPTY_SCOPE,
  };
}

export function buildFlashcardSession(
  cards: readonly { question: Question; grade: CardGrade }[],
  startMs = DEFAULT_START_MS,
): FlashcardSession {
  const gradedAt = toTimestamp(startMs);
  const items = cards.map(({ question, grade }) => ({
    ...createFlashcardItem(question),
    wasShown: true,
    revealedAt: gradedAt,
    response: { grade, gradedAt },
  }));
  return {
    ...createSessionFields(items, buildSessionInit(startMs)),
    ...buildSubmission(startMs, cards.length),
    mode: 'flashcards',
    scope: EMPTY_SCOPE,
  };
}

export function buildActiveExam(
  questions: readonly Question[],
  startMs = TEST_NOW_MS,
  mode: ExamMode = 'checkpoint',
): ExamSession {
  return createExamSession(
    { mode, items: questions.map(createQuestionItem), shortfallCount: 0 },
    buildSessionInit(startMs),
  );
}

export function buildScoredExam(
  answers: readonly Answer[],
  startMs = DEFAULT_START_MS,
  mode: ExamMode = 'checkpoint',
): ExamSession {
  const exam = buildActiveExam(
    answers.map(({ question }) => question),
    startMs,
    mode,
  );
  const items = buildAnsweredItems(answers, startMs);
  return {
    ...exam,
    ...buildSubmission(startMs, items.length),
    items,
    deadlineAt: null,
    remainingMs: Math.max(0, exam.timeLimitMs - items.length * ANSWER_DURATION_MS),
    scorePercent: getScorePercent(sumPoints(items)),
  };
}

export function buildOpenGuidedSession(questions: readonly Question[]): GuidedSession {
  return {
    ...createSessionFields(questions.map(createQuestionItem), buildSessionInit()),
    mode: 'guided',
    scope: EMPTY_SCOPE,
  };
}
