import { getElement, replaceElement } from '../collections/arrays';
import type { ExamSession } from '../history/session';
import { toTimestamp } from '../time/timestamp';

/** An exam in memory. `session` is the stored record, and changes only when it must be saved. */
export type ExamState = {
  session: ExamSession;
  /** The time left at the latest clock reading. */
  remainingMs: number;
  deadlineMs: number;
  /** The time left when an item's `durationMs` was last increased. */
  attributedRemainingMs: number;
};

export function createExamState(session: ExamSession, nowMs: number): ExamState {
  const { remainingMs, deadlineAt } = session;
  const deadlineMs = deadlineAt ? Date.parse(deadlineAt) : nowMs + remainingMs;
  return { session, remainingMs, deadlineMs, attributedRemainingMs: remainingMs };
}

/** The time left never grows: when the clock goes back, the deadline moves back equally. */
export function applyClockReading(state: ExamState, nowMs: number): ExamState {
  const deadlineMs = Math.min(state.deadlineMs, nowMs + state.remainingMs);
  return { ...state, deadlineMs, remainingMs: Math.max(0, deadlineMs - nowMs) };
}

/** Adds the exam time since the previous call to the current item. */
export function attributeElapsedTime(state: ExamState): ExamState {
  const { session, remainingMs, attributedRemainingMs } = state;
  const item = getElement(session.items, session.currentIndex);
  const durationMs = item.durationMs + attributedRemainingMs - remainingMs;
  const items = replaceElement(session.items, session.currentIndex, { ...item, durationMs });
  return { ...state, session: { ...session, items }, attributedRemainingMs: remainingMs };
}

/** Copies `status` and the timer into the stored record. */
export function recordStatus(state: ExamState, status: ExamSession['status']): ExamState {
  const deadlineAt = status === 'active' ? toTimestamp(state.deadlineMs) : null;
  const session = { ...state.session, status, deadlineAt, remainingMs: state.remainingMs };
  return { ...state, session };
}
