import type { LabItem } from '../domain/history/items';
import {
  isLabSession,
  isUnfinished,
  type LabSession,
  type Session,
} from '../domain/history/session';
import { deriveLabStats } from '../domain/lab/labStats';
import { isScoredExam } from '../domain/exam/scoring';
import { memoizeByReference } from './memoize';

type Item = Session['items'][number];

/** A ticket that an exam left unanswered is not an attempt. */
function listAttemptedItems(session: Session): LabItem[] {
  if (isLabSession(session)) return session.items;
  const examItems: readonly Item[] = isScoredExam(session) ? session.items : [];
  return examItems.filter((item) => item.kind === 'lab').filter(({ response }) => response);
}

export const selectLabStats = memoizeByReference((sessions: readonly Session[]) =>
  deriveLabStats(sessions.flatMap(listAttemptedItems)),
);

export function selectUnfinishedLab(sessions: readonly Session[]): LabSession | undefined {
  return sessions.filter(isLabSession).filter(isUnfinished).at(-1);
}
