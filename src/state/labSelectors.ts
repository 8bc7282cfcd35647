import { isScoredExam } from '../domain/exam/scoring';
import type { LabItem } from '../domain/history/items';
import {
  isLabSession,
  type LabSession,
  type Session,
  type SessionItem,
} from '../domain/history/session';
import { deriveLabStats } from '../domain/lab/labStats';
import { memoizeByPrefix, memoizeByReference } from './memoize';
import { selectUnfinishedSessions } from './selectors';

/** A ticket that an exam left unanswered is not an attempt. */
function listAttemptedItems(session: Session): LabItem[] {
  if (isLabSession(session)) return session.items;
  const examItems: readonly SessionItem[] = isScoredExam(session) ? session.items : [];
  return examItems.filter((item) => item.kind === 'lab').filter(({ response }) => response);
}

const selectAttemptedItems = memoizeByPrefix(
  (sessions: readonly Session[]) => sessions.flatMap(listAttemptedItems),
  (earlier, later) => earlier.concat(later),
);

export const selectLabStats = memoizeByReference((sessions: readonly Session[]) =>
  deriveLabStats(selectAttemptedItems(sessions)),
);

export function selectUnfinishedLab(sessions: readonly Session[]): LabSession | undefined {
  return selectUnfinishedSessions(sessions).filter(isLabSession).at(-1);
}
