import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { getElement, groupBy, sortBy } from '../collections/arrays';
import { mergeMaps } from '../collections/maps';
import type { Question } from '../content/question';
import type { CardGrade } from '../history/items';
import type { FlashcardSession } from '../history/session';
import type { Random } from '../random/random';
import type { QuestionProgress } from '../stats/questionProgress';
import { drawFromPools } from '../study/selectQuestions';
import type { Timestamp } from '../time/timestamp';

type CardResponse = { grade: CardGrade; gradedAt: Timestamp };

/** `responses` is oldest first, and never empty. */
type CardState = { box: number; dueAt: Timestamp; responses: readonly CardResponse[] };

/** Indexed by question id. A card that was never graded has no state. */
export type CardStates = ReadonlyMap<string, CardState>;

const FIRST_BOX = 1;
const INTERVAL_DAYS_BY_BOX = [0, 1, 3, 7, 14];

export function getNextBox(box: number, grade: CardGrade): number {
  if (grade === 'again') return FIRST_BOX;
  return Math.min(box + (grade === 'easy' ? 2 : 1), INTERVAL_DAYS_BY_BOX.length);
}

export function getIntervalDays(box: number): number {
  return getElement(INTERVAL_DAYS_BY_BOX, box - FIRST_BOX);
}

function replayResponses(unsortedResponses: readonly CardResponse[]): CardState {
  const responses = sortBy(unsortedResponses, ({ gradedAt }) => gradedAt);
  const box = responses.reduce((lastBox, { grade }) => getNextBox(lastBox, grade), FIRST_BOX);
  const { gradedAt } = getElement(responses, responses.length - 1);
  return { box, dueAt: addDays(gradedAt, getIntervalDays(box)).toISOString(), responses };
}

export function deriveCardStates(sessions: readonly FlashcardSession[]): CardStates {
  const responses = sessions.flatMap(({ items }) =>
    items.flatMap(({ questionId, response }) => (response ? { questionId, ...response } : [])),
  );
  const groups = groupBy(responses, (response) => response.questionId);
  return new Map([...groups].map(([questionId, group]) => [questionId, replayResponses(group)]));
}

/** Combines the card states of two consecutive ranges of sessions. */
export function mergeCardStates(earlier: CardStates, later: CardStates): CardStates {
  return mergeMaps(earlier, later, (a, b) => replayResponses(a.responses.concat(b.responses)));
}

export function getCardBox(cardStates: CardStates, questionId: string): number {
  return cardStates.get(questionId)?.box ?? FIRST_BOX;
}

/** Longest overdue first. A card is due from the start of the local day of `dueAt`. */
export function getDueQuestions(
  questions: readonly Question[],
  cardStates: CardStates,
  nowMs: number,
): Question[] {
  const endOfToday = endOfDay(nowMs).toISOString();
  const dueCards = questions.flatMap((question) => {
    const dueAt = cardStates.get(question.id)?.dueAt;
    return dueAt && dueAt <= endOfToday ? { question, dueAt } : [];
  });
  return sortBy(dueCards, ({ dueAt }) => dueAt).map(({ question }) => question);
}

type CardDrawInput = {
  cardStates: CardStates;
  progress: QuestionProgress;
  nowMs: number;
  random: Random;
};

/** Draws due cards first, then new cards of answered questions, other new cards, and the rest. */
export function drawCards(
  questions: readonly Question[],
  count: number,
  { cardStates, progress, nowMs, random }: CardDrawInput,
): Question[] {
  const dueCards = getDueQuestions(questions, cardStates, nowMs);
  if (dueCards.length >= count) return dueCards.slice(0, count);
  const dueCardSet = new Set(dueCards);
  const groups = groupBy(
    questions.filter((question) => !dueCardSet.has(question)),
    ({ id }) => {
      if (cardStates.has(id)) return 'graded';
      return progress.statsByQuestionId.get(id)?.attemptCount ? 'answered' : 'new';
    },
  );
  const pools = (['answered', 'new', 'graded'] as const).map((status) => groups.get(status) ?? []);
  return [...dueCards, ...drawFromPools(pools, count - dueCards.length, random)];
}
