import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { getElement, groupBy, sortBy } from '../collections/arrays';
import type { Question } from '../content/question';
import type { CardGrade } from '../history/items';
import type { FlashcardSession } from '../history/session';
import type { Random } from '../random/random';
import type { QuestionProgress } from '../stats/questionProgress';
import { interleaveDomains } from '../study/selectQuestions';
import type { Timestamp } from '../time/timestamp';

export type CardState = { box: number; dueAt: Timestamp; lastGrade: CardGrade };

const FIRST_BOX = 1;
const INTERVAL_DAYS_BY_BOX = [0, 1, 3, 7, 14];

export function getNextBox(box: number, grade: CardGrade): number {
  if (grade === 'again') return FIRST_BOX;
  return Math.min(box + (grade === 'easy' ? 2 : 1), INTERVAL_DAYS_BY_BOX.length);
}

export function getIntervalDays(box: number): number {
  return getElement(INTERVAL_DAYS_BY_BOX, box - FIRST_BOX);
}

/** Replays every grade in order. A card that was never graded has no state. */
export function deriveCardStates(sessions: readonly FlashcardSession[]): Map<string, CardState> {
  const responses = sessions.flatMap(({ items }) =>
    items.flatMap(({ questionId, response }) => (response ? { questionId, ...response } : [])),
  );
  const cardStates = new Map<string, CardState>();
  for (const [questionId, group] of groupBy(responses, (response) => response.questionId)) {
    const grades = sortBy(group, ({ gradedAt }) => gradedAt);
    const box = grades.reduce((lastBox, { grade }) => getNextBox(lastBox, grade), FIRST_BOX);
    const { grade, gradedAt } = getElement(grades, grades.length - 1);
    const dueAt = addDays(gradedAt, getIntervalDays(box)).toISOString();
    cardStates.set(questionId, { box, dueAt, lastGrade: grade });
  }
  return cardStates;
}

/** Replays the grades of one card only. */
export function deriveCardBox(sessions: readonly FlashcardSession[], questionId: string): number {
  const cardSessions = sessions.flatMap((session) => {
    const items = session.items.filter((item) => item.questionId === questionId);
    return items.length > 0 ? { ...session, items } : [];
  });
  return deriveCardStates(cardSessions).get(questionId)?.box ?? FIRST_BOX;
}

/** Longest overdue first. A card is due from the start of the local day of `dueAt`. */
export function getDueQuestions(
  questions: readonly Question[],
  cardStates: ReadonlyMap<string, CardState>,
  nowMs: number,
): Question[] {
  const endOfToday = endOfDay(nowMs).toISOString();
  const dueCards = questions.flatMap((question) => {
    const dueAt = cardStates.get(question.id)?.dueAt;
    return dueAt && dueAt <= endOfToday ? { question, dueAt } : [];
  });
  return sortBy(dueCards, ({ dueAt }) => dueAt).map(({ question }) => question);
}

type CardOrderInput = {
  cardStates: ReadonlyMap<string, CardState>;
  progress: QuestionProgress;
  nowMs: number;
  random: Random;
};

/** Orders due cards first, then new cards of answered questions, other new cards, and the rest. */
export function orderCards(
  questions: readonly Question[],
  { cardStates, progress, nowMs, random }: CardOrderInput,
): Question[] {
  const shuffled = interleaveDomains(questions, random);
  const newCards = shuffled.filter(({ id }) => !cardStates.has(id));
  const answeredNewCards = newCards.filter(
    ({ id }) => (progress.statsByQuestionId.get(id)?.attemptCount ?? 0) > 0,
  );
  const dueCards = getDueQuestions(questions, cardStates, nowMs);
  return [...new Set([...dueCards, ...answeredNewCards, ...newCards, ...shuffled])];
}
