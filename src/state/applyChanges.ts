import { replaceElement, sortBy, upsertElements } from '../domain/collections/arrays';
import type { DrillAttempt } from '../domain/history/drillAttempt';
import { getQuestionId, type History } from '../domain/history/history';
import type { Session } from '../domain/history/session';
import type { RecordChanges } from '../storage/repository';

/** Skips the sort in the usual case, a single attempt that is the newest. */
function addDrillAttempts(attempts: readonly DrillAttempt[], additions: readonly DrillAttempt[]) {
  const lastAttemptedAt = attempts.at(-1)?.attemptedAt ?? '';
  const isOrdered =
    additions.length === 1 && additions.every(({ attemptedAt }) => attemptedAt >= lastAttemptedAt);
  const combined = attempts.concat(additions);
  return isOrdered ? combined : sortBy(combined, ({ attemptedAt }) => attemptedAt);
}

/** Skips the sort in the usual cases: one session that keeps its `startedAt`, or is the newest. */
function upsertSessions(sessions: readonly Session[], updates: readonly Session[]) {
  const [update] = updates;
  if (update && updates.length === 1) {
    const index = sessions.findIndex(({ id }) => id === update.id);
    if (sessions[index]?.startedAt === update.startedAt)
      return replaceElement(sessions, index, update);
    if (index === -1 && update.startedAt >= (sessions.at(-1)?.startedAt ?? ''))
      return sessions.concat(update);
  }
  const combined = upsertElements(sessions, updates, ({ id }) => id);
  return sortBy(combined, ({ startedAt }) => startedAt);
}

/** A collection without changes keeps its reference, and with it its memoized selectors. */
export function applyChanges(history: History, changes: RecordChanges): History {
  const { sessions, drillAttempts, bookmarks, keyReveals } = changes;
  return {
    sessions: sessions ? upsertSessions(history.sessions, sessions) : history.sessions,
    drillAttempts: drillAttempts
      ? addDrillAttempts(history.drillAttempts, drillAttempts)
      : history.drillAttempts,
    bookmarks: bookmarks
      ? upsertElements(history.bookmarks, bookmarks, getQuestionId)
      : history.bookmarks,
    keyReveals: keyReveals
      ? upsertElements(history.keyReveals, keyReveals, getQuestionId)
      : history.keyReveals,
  };
}
