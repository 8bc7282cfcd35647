import { getElement, replaceElement } from '../collections/arrays';
import type { Question } from '../content/question';
import type { CardGrade, Confidence } from '../history/items';
import {
  markItemShown,
  type FlashcardSession,
  type GuidedSession,
  type StudySession,
} from '../history/session';
import { toTimestamp } from '../time/timestamp';
import { scoreQuestion } from './answers';

/** A command names its item, so a repeated or late one returns the session unchanged. */
type ItemCommand = { itemIndex: number; nowMs: number };

export type GuidedAnswer = { selectedIds: string[]; confidence: Confidence; durationMs: number };

function isCurrentItem(session: StudySession, itemIndex: number): boolean {
  return session.status === 'active' && session.currentIndex === itemIndex;
}

export function getCurrentQuestionId({ items, currentIndex }: StudySession): string {
  return getElement<{ questionId: string }>(items, currentIndex).questionId;
}

function advanceSession<T extends StudySession>(session: T, nowMs: number): T {
  const nextIndex = session.currentIndex + 1;
  if (nextIndex === session.items.length) {
    return { ...session, status: 'submitted', submittedAt: toTimestamp(nowMs) };
  }
  const items = markItemShown<T['items'][number]>(session.items, nextIndex);
  return { ...session, currentIndex: nextIndex, items };
}

export function answerQuestion(
  session: GuidedSession,
  question: Question,
  { itemIndex, nowMs, selectedIds, confidence, durationMs }: ItemCommand & GuidedAnswer,
): GuidedSession {
  const item = getElement(session.items, itemIndex);
  if (!isCurrentItem(session, itemIndex) || item.response) return session;
  const answeredItem = {
    ...item,
    response: { selectedIds, answeredAt: toTimestamp(nowMs) },
    confidence,
    durationMs,
    isCorrect: scoreQuestion(question, selectedIds),
  };
  return { ...session, items: replaceElement(session.items, itemIndex, answeredItem) };
}

/** Moves past an answered question, or skips a card. After the last item, ends the session. */
export function advancePastItem(
  session: StudySession,
  { itemIndex, nowMs }: ItemCommand,
): StudySession {
  return isCurrentItem(session, itemIndex) ? advanceSession(session, nowMs) : session;
}

export function revealCard(
  session: FlashcardSession,
  { itemIndex, nowMs }: ItemCommand,
): FlashcardSession {
  const item = getElement(session.items, itemIndex);
  if (!isCurrentItem(session, itemIndex) || item.revealedAt) return session;
  const revealedItem = { ...item, revealedAt: toTimestamp(nowMs) };
  return { ...session, items: replaceElement(session.items, itemIndex, revealedItem) };
}

export function gradeCard(
  session: FlashcardSession,
  { itemIndex, nowMs, grade, durationMs }: ItemCommand & { grade: CardGrade; durationMs: number },
): FlashcardSession {
  const item = getElement(session.items, itemIndex);
  if (!isCurrentItem(session, itemIndex) || !item.revealedAt) return session;
  const gradedItem = { ...item, durationMs, response: { grade, gradedAt: toTimestamp(nowMs) } };
  const items = replaceElement(session.items, itemIndex, gradedItem);
  return advanceSession({ ...session, items }, nowMs);
}
