import { countWhere, sortBy, upsertElements } from '../collections/arrays';
import { reopenExam } from '../exam/examSession';
import { getQuestionId, type History } from '../history/history';
import {
  isExamSession,
  isLabSession,
  isStudySession,
  isUnfinished,
  type Session,
} from '../history/session';
import type { Settings } from '../settings/settings';
import { markUpdated, type Timestamp } from '../time/timestamp';
import type { UserData } from './backup';

/** The records to add or replace. `settings` is undefined if the local settings stay. */
type RestorePlan = History & { settings: Settings | undefined };

const getId = ({ id }: { id: string }) => id;

function isNewer(record: { updatedAt: Timestamp }, other: { updatedAt: Timestamp }): boolean {
  return record.updatedAt > other.updatedAt;
}

/**
 * Discarding an exam finishes it. Any other session is abandoned only because another one started,
 * which must not outrank answers that were added to it later.
 */
function getCompletionRank(session: Session): number {
  if (session.submittedAt !== null) return 2;
  return isExamSession(session) && !isUnfinished(session) ? 1 : 0;
}

/** 0 for an exam or lab: only the responses of a study session are append-only. */
function countStudyResponses(session: Session): number {
  if (!isStudySession(session)) return 0;
  return countWhere<{ response: unknown }>(session.items, ({ response }) => response !== null);
}

function isSessionPreferred(session: Session, other: Session): boolean {
  const difference =
    getCompletionRank(session) - getCompletionRank(other) ||
    countStudyResponses(session) - countStudyResponses(other);
  return difference === 0 ? isNewer(session, other) : difference > 0;
}

/** Returns the `incoming` records that are new or preferred to their local copy, one for each key. */
function selectIncoming<T>(
  local: readonly T[],
  incoming: readonly T[],
  getKey: (record: T) => string,
  isPreferred: (record: T, other: T) => boolean,
): T[] {
  const localByKey = new Map(local.map((record) => [getKey(record), record]));
  const selectedByKey = new Map<string, T>();
  for (const record of incoming) {
    const key = getKey(record);
    const current = selectedByKey.get(key) ?? localByKey.get(key);
    if (!current || isPreferred(record, current)) selectedByKey.set(key, record);
  }
  return [...selectedByKey.values()];
}

/** `updatedAt` advances by 1 ms only, so that a later backup of the same session still wins. */
function abandonAllButNewest(sessions: readonly Session[]): Session[] {
  return sortBy(sessions.filter(isUnfinished), ({ startedAt }) => startedAt)
    .slice(0, -1)
    .map((session) => markUpdated<Session>({ ...session, status: 'abandoned' }, 0));
}

function planSessions(local: readonly Session[], incoming: readonly Session[]): Session[] {
  // The time that a running exam spent in a backup file does not count against it.
  const selected = selectIncoming(local, incoming, getId, isSessionPreferred).map((session) =>
    isExamSession(session) ? reopenExam(session, true) : session,
  );
  const merged = upsertElements(local, selected, getId);
  const abandoned = [isStudySession, isLabSession].flatMap((hasMode) =>
    abandonAllButNewest(merged.filter(hasMode)),
  );
  return upsertElements(selected, abandoned, getId);
}

export function hasNewerSettings(local: UserData, backup: UserData): boolean {
  return isNewer(backup.settings, local.settings);
}

/** True if the merged history has more than one unfinished exam. */
export function hasExamConflict({ history }: UserData, backup: UserData): boolean {
  const changes = planSessions(history.sessions, backup.history.sessions);
  const merged = upsertElements(history.sessions, changes, getId);
  return merged.filter(isExamSession).filter(isUnfinished).length > 1;
}

/** Merges whole records by id. The exam actor abandons the older of two unfinished exams. */
export function planRestore(local: UserData, backup: UserData): RestorePlan {
  const { sessions, drillAttempts, bookmarks, keyReveals } = backup.history;
  return {
    sessions: planSessions(local.history.sessions, sessions),
    drillAttempts: selectIncoming(local.history.drillAttempts, drillAttempts, getId, () => false),
    bookmarks: selectIncoming(local.history.bookmarks, bookmarks, getQuestionId, isNewer),
    keyReveals: selectIncoming(
      local.history.keyReveals,
      keyReveals,
      getQuestionId,
      (reveal, other) => reveal.revealedAt < other.revealedAt,
    ),
    settings: hasNewerSettings(local, backup) ? backup.settings : undefined,
  };
}

export function hasChanges({ settings, ...collections }: RestorePlan): boolean {
  return settings !== undefined || Object.values(collections).some(({ length }) => length > 0);
}
