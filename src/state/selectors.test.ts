import fc from 'fast-check';
import { buildLabSessions } from '../../testing/builders/labSessions';
import {
  buildFlashcardSession,
  buildGuidedSession,
  buildScoredExam,
  TEST_NOW_MS,
} from '../../testing/builders/sessions';
import { pbqTasks } from '../catalog/pbqTasks';
import { questions } from '../catalog/questions';
import { listShownTaskIds } from '../domain/exam/drawExamTasks';
import { deriveCardStates } from '../domain/flashcards/schedule';
import { EMPTY_HISTORY } from '../domain/history/history';
import { CARD_GRADES, CONFIDENCE_LEVELS, createPbqItem } from '../domain/history/items';
import { isFlashcardSession, isLabSession, type Session } from '../domain/history/session';
import { deriveLabStats } from '../domain/lab/labStats';
import {
  deriveBestExamScores,
  deriveBestPracticeScores,
  mergeBestScores,
} from '../domain/pbq/bestScores';
import { REVIEW_QUEUE_NAMES } from '../domain/review/reviewQueues';
import { deriveRevealTimes } from '../domain/stats/exposure';
import { deriveQuestionProgress } from '../domain/stats/questionProgress';
import { deriveResultLog } from '../domain/stats/resultLog';
import { toTimestamp } from '../domain/time/timestamp';
import { selectExposure } from './exposureSelectors';
import { selectLabStats } from './labSelectors';
import { selectBestPbqScores, selectSeenTaskIds } from './pbqSelectors';
import {
  selectCardStates,
  selectOtherSessions,
  selectPreviousItem,
  selectProgress,
  selectQueueCounts,
  selectReviewQueues,
} from './selectors';

type Selector = (sessions: readonly Session[]) => unknown;

const [question, otherQuestion] = questions;
const questionArbitrary = fc.constantFrom(question, otherQuestion, { ...question, id: 'removed' });
const startMsArbitrary = fc.nat(100).map((hourCount) => TEST_NOW_MS + hourCount * 3_600_000);
const answerArbitrary = fc.record({
  question: questionArbitrary,
  isCorrect: fc.boolean(),
  confidence: fc.constantFrom(...CONFIDENCE_LEVELS),
});
const cardArbitrary = fc.record({
  question: questionArbitrary,
  grade: fc.constantFrom(...CARD_GRADES),
});
const pbqItemArbitrary = fc
  .tuple(fc.constantFrom(...pbqTasks.slice(0, 2)), fc.boolean(), fc.nat(4))
  .map(([task, wasShown, correctPartCount]) => ({
    ...createPbqItem(task),
    wasShown,
    score: { correctPartCount, partCount: 4 },
  }));
const sessionArbitrary = fc.oneof(
  fc
    .tuple(answerArbitrary, startMsArbitrary)
    .map(([answer, startMs]) => buildGuidedSession([answer], startMs)),
  fc
    .tuple(cardArbitrary, startMsArbitrary)
    .map(([card, startMs]) => buildFlashcardSession([card], startMs)),
  fc
    .tuple(
      answerArbitrary,
      startMsArbitrary,
      pbqItemArbitrary,
      fc.constantFrom('submitted', 'abandoned'),
    )
    .map(([answer, startMs, pbqItem, status]) => {
      const exam = buildScoredExam([answer], startMs);
      return { ...exam, status, items: [pbqItem, ...exam.items] };
    }),
  fc.constantFrom(...buildLabSessions(2, () => TEST_NOW_MS)),
);

/** An `index` beyond the end appends `session`, and any other replaces an element. */
const editArbitrary = fc.record({ index: fc.nat(40), session: sessionArbitrary });

function expectSelectorToEqualRecount(select: Selector, recount: Selector) {
  fc.assert(
    fc.property(fc.array(editArbitrary, { minLength: 20 }), (edits) => {
      let sessions: Session[] = [];
      for (const { index, session } of edits) {
        sessions = [...sessions.slice(0, index), session, ...sessions.slice(index + 1)];
        expect(select(sessions)).toEqual(recount(sessions));
      }
    }),
    { numRuns: 20 },
  );
}

test('question progress equals a recount', () => {
  expectSelectorToEqualRecount(selectProgress, deriveQuestionProgress);
});

test('the result log equals a recount', () => {
  expectSelectorToEqualRecount(
    (sessions) => selectExposure({ sessions, keyReveals: [] }).resultLog,
    deriveResultLog,
  );
});

test('card states equal a recount', () => {
  expectSelectorToEqualRecount(selectCardStates, (sessions) =>
    deriveCardStates(sessions.filter(isFlashcardSession)),
  );
});

test('reveal times equal a recount', () => {
  const keyReveals = [
    { questionId: question.id, revealedAt: toTimestamp(TEST_NOW_MS + 86_400_000) },
  ];
  expectSelectorToEqualRecount(
    (sessions) => selectExposure({ sessions, keyReveals }).revealTimes,
    (sessions) =>
      deriveRevealTimes([
        ...sessions.filter(isFlashcardSession).flatMap(({ items }) => items),
        ...keyReveals,
      ]),
  );
});

test('lab statistics equal a recount', () => {
  expectSelectorToEqualRecount(selectLabStats, (sessions) =>
    deriveLabStats(sessions.filter(isLabSession).flatMap(({ items }) => items)),
  );
});

describe('with a practice attempt at a PBQ', () => {
  const drillAttempts = [
    { kind: 'pbq', itemKey: pbqTasks[0].id, correctFieldCount: 2, fieldCount: 4 },
  ];

  test('best scores equal a recount', () => {
    expectSelectorToEqualRecount(
      (sessions) => selectBestPbqScores({ ...EMPTY_HISTORY, sessions, drillAttempts }),
      (sessions) =>
        mergeBestScores(deriveBestPracticeScores(drillAttempts), deriveBestExamScores(sessions)),
    );
  });

  test('seen task ids equal a recount', () => {
    expectSelectorToEqualRecount(
      (sessions) => selectSeenTaskIds({ ...EMPTY_HISTORY, sessions, drillAttempts }),
      (sessions) => new Set([pbqTasks[0].id, ...listShownTaskIds(sessions)]),
    );
  });
});

test('queue counts equal the lengths of the review queues', () => {
  expectSelectorToEqualRecount(selectQueueCounts, (sessions) =>
    Object.fromEntries(
      REVIEW_QUEUE_NAMES.map((name) => [name, selectReviewQueues(sessions)[name].length]),
    ),
  );
});

describe('during a session', () => {
  const earlier = buildGuidedSession([{ question, isCorrect: false }], TEST_NOW_MS);
  const current = buildGuidedSession([{ question, isCorrect: true }], TEST_NOW_MS + 3_600_000);

  test('the previous item is from another session', () => {
    expect(selectPreviousItem([earlier, current], current.id, question.id)).toBe(earlier.items[0]);
    expect(selectPreviousItem([current], current.id, question.id)).toBeUndefined();
  });

  test('the list of other sessions keeps its reference', () => {
    const otherSessions = selectOtherSessions([earlier, current], current.id);
    expect(selectOtherSessions([earlier, { ...current }], current.id)).toBe(otherSessions);
  });
});
