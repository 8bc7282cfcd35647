import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import {
  createSessionFields,
  type ExamItem,
  type ExamMode,
  type ExamSession,
  type SessionInit,
  type SessionItem,
} from '../history/session';
import { toTimestamp } from '../time/timestamp';
import { EXAM_FORMATS } from './examFormats';

export function createExamSession(
  { mode, items, shortfallCount }: { mode: ExamMode; items: ExamItem[]; shortfallCount: number },
  init: SessionInit,
): ExamSession {
  const timeLimitMs = minutesToMilliseconds(EXAM_FORMATS[mode].minuteCount);
  return {
    ...createSessionFields(items, init),
    mode,
    timeLimitMs,
    deadlineAt: toTimestamp(init.nowMs + timeLimitMs),
    remainingMs: timeLimitMs,
    shortfallCount,
    scorePercent: null,
  };
}

/** With auto-pause on, an exam that the process left running reopens paused, as last saved. */
export function reopenExam(session: ExamSession, isAutoPauseEnabled: boolean): ExamSession {
  if (session.status !== 'active' || !isAutoPauseEnabled) return session;
  return { ...session, status: 'paused', deadlineAt: null };
}

export function hasPbqs(items: readonly ExamItem[]): boolean {
  return items.some(({ kind }) => kind !== 'question');
}

export function getQuestionIds(items: readonly SessionItem[]): string[] {
  return items.flatMap((item) => (item.kind === 'question' ? item.questionId : []));
}

export function isItemAnswered(item: ExamItem): boolean {
  return item.response !== null;
}

/** Searches forward from the current item and wraps around. Null when no other is unanswered. */
export function findNextUnansweredIndex(
  items: readonly ExamItem[],
  currentIndex: number,
): number | null {
  const indexes = items.flatMap((item, index) =>
    isItemAnswered(item) || index === currentIndex ? [] : index,
  );
  return indexes.find((index) => index > currentIndex) ?? indexes[0] ?? null;
}

export function getTimeUsedMs({ timeLimitMs, remainingMs }: ExamSession): number {
  return timeLimitMs - remainingMs;
}
