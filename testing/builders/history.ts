import { objectives } from '../../src/catalog/blueprint';
import { questions } from '../../src/catalog/questions';
import { createRange, getElement, sortBy } from '../../src/domain/collections/arrays';
import type { History } from '../../src/domain/history/history';
import { CARD_GRADES } from '../../src/domain/history/items';
import type { Session } from '../../src/domain/history/session';
import {
  createSeededRandom,
  drawElement,
  shuffleElements,
  type Random,
} from '../../src/domain/random/random';
import { toTimestamp } from '../../src/domain/time/timestamp';
import { buildDrillAttempts } from './drillAttempts';
import { buildLabSessions } from './labSessions';
import {
  buildFlashcardSession,
  buildGuidedSession,
  buildScoredExam,
  type Answer,
} from './sessions';

const DAY_MS = 86_400_000;

export const HISTORY_SIZES = {
  sample: { responseCount: 600, dayCount: 28 },
  usual: { responseCount: 3000, dayCount: 60 },
  tenfold: { responseCount: 30_000, dayCount: 365 },
};

export type HistorySize = (typeof HISTORY_SIZES)['sample'];

/** The question counts of the sessions in one cycle. 30 is a checkpoint, and 90 a simulation. */
const SESSION_LENGTHS = [20, 20, 30, 20, 40, 30, 20, 20, 10, 90];
const CYCLE_RESPONSE_COUNT = 300;
const RESPONSES_PER_LAB = 150;
const RESPONSES_PER_BOOKMARK = 150;

/** A candidate who improves as `progress` goes from 0 to 1, and is uneven across objectives. */
function drawAnswers(answerCount: number, progress: number, random: Random): Answer[] {
  const drawn = shuffleElements(questions, random).slice(0, answerCount);
  return drawn.map((question) => {
    const objectiveIndex = objectives.findIndex(({ id }) => id === question.objectiveId);
    const isCorrect =
      random() < 0.76 + 0.2 * progress - 0.007 * objectiveIndex - 0.05 * (objectiveIndex % 3);
    const confidences = isCorrect
      ? (['high', 'high', 'high', 'medium', 'medium', 'medium', 'low'] as const)
      : (['high', 'medium', 'medium', 'medium', 'low', 'low'] as const);
    return { question, isCorrect, confidence: drawElement(confidences, random) };
  });
}

function buildSessions(answers: Answer[], startMs: number, random: Random): Session[] {
  if (answers.length === 90) return [buildScoredExam(answers, startMs, 'simulation')];
  if (answers.length === 30) return [buildScoredExam(answers, startMs, 'checkpoint')];
  const guidedSession = buildGuidedSession(answers, startMs);
  if (answers.length !== 10) return [guidedSession];
  const cards = answers.map(({ question }) => ({
    question,
    grade: drawElement(CARD_GRADES, random),
  }));
  return [guidedSession, buildFlashcardSession(cards, startMs + 3_600_000)];
}

/** A reproducible history that ends the day before `nowMs`, with as many drill attempts as responses. */
export function buildHistory({ responseCount, dayCount }: HistorySize, nowMs: number): History {
  const random = createSeededRandom(responseCount);
  const getTimeMs = (progress: number) =>
    Math.round(nowMs - DAY_MS * (1 + dayCount * (1 - progress)));
  const sessionCount = (responseCount / CYCLE_RESPONSE_COUNT) * SESSION_LENGTHS.length;
  const questionSessions = createRange(sessionCount).flatMap((index) => {
    const progress = (index + 1) / sessionCount;
    const answerCount = getElement(SESSION_LENGTHS, index % SESSION_LENGTHS.length);
    return buildSessions(drawAnswers(answerCount, progress, random), getTimeMs(progress), random);
  });
  const labSessions = buildLabSessions(responseCount / RESPONSES_PER_LAB, getTimeMs);
  return {
    sessions: sortBy([...questionSessions, ...labSessions], ({ startedAt }) => startedAt),
    drillAttempts: buildDrillAttempts(responseCount, getTimeMs, random),
    bookmarks: shuffleElements(questions, random)
      .slice(0, responseCount / RESPONSES_PER_BOOKMARK)
      .map(({ id }) => ({
        questionId: id,
        isBookmarked: true,
        updatedAt: toTimestamp(getTimeMs(1)),
      })),
    keyReveals: [],
  };
}
