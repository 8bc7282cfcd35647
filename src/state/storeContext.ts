import type { StoreApi } from 'zustand';
import { replaceElement, sortBy, upsertElements } from '../domain/collections/arrays';
import type { ExamActor } from '../domain/exam/examMachine';
import type { DrillAttempt } from '../domain/history/drillAttempt';
import type { History } from '../domain/history/history';
import type { Session, SessionOrigin } from '../domain/history/session';
import { drawSeed } from '../domain/random/random';
import type { Settings } from '../domain/settings/settings';
import { markUpdated } from '../domain/time/timestamp';
import type { Services } from '../services/services';
import type { RecordChanges, Repository } from '../storage/repository';

export type NoticeKind = 'saveFailed' | 'readFailed' | 'corruptData' | 'newerData' | 'noQuestions';

export type StoreState = {
  history: History;
  settings: Settings;
  /** The actor of the exam that was most recently unfinished. */
  examActor: ExamActor | null;
  notices: readonly NoticeKind[];
  /** True if a stored value was unreadable, corrupt or of a newer format at this launch. */
  isHistoryIncomplete: boolean;
};

export type StoreContext = ReturnType<typeof createStoreContext>;

/** Skips the sort in the usual case, a single attempt that is the newest. */
function addDrillAttempts(attempts: readonly DrillAttempt[], additions: readonly DrillAttempt[]) {
  const lastAttemptedAt = attempts.at(-1)?.attemptedAt ?? '';
  const isOrdered =
    additions.length === 1 && additions.every(({ attemptedAt }) => attemptedAt >= lastAttemptedAt);
  const combined = attempts.concat(additions);
  return isOrdered ? combined : sortBy(combined, ({ attemptedAt }) => attemptedAt);
}

/** Skips the sort in the usual case, an update of one session that keeps its `startedAt`. */
function upsertSessions(sessions: readonly Session[], updates: readonly Session[]) {
  const [update] = updates;
  if (update && updates.length === 1) {
    const index = sessions.findIndex(({ id }) => id === update.id);
    if (sessions[index]?.startedAt === update.startedAt)
      return replaceElement(sessions, index, update);
  }
  const combined = upsertElements(sessions, updates, ({ id }) => id);
  return sortBy(combined, ({ startedAt }) => startedAt);
}

/** A collection without changes keeps its reference, and with it its memoized selectors. */
function applyChanges(history: History, changes: RecordChanges): History {
  const { sessions, drillAttempts, bookmarks, keyReveals } = changes;
  const getQuestionId = ({ questionId }: { questionId: string }) => questionId;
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

/** What every group of actions works with. */
export function createStoreContext(
  store: StoreApi<StoreState>,
  repository: Repository,
  services: Services,
) {
  /** Updates memory at once, then storage. Resolves to whether the write succeeded. */
  function saveRecords(changes: RecordChanges): Promise<boolean> {
    store.setState(({ history, settings }) => ({
      history: applyChanges(history, changes),
      settings: changes.settings ?? settings,
    }));
    return repository.saveRecords(changes);
  }

  function findSession(sessionId: string): Session | undefined {
    return store.getState().history.sessions.find(({ id }) => id === sessionId);
  }

  /** Does nothing when `session` is the stored object, as a stale command returns. */
  function saveSession(session: Session): void {
    const stored = findSession(session.id);
    if (session === stored) return;
    const updated = stored
      ? markUpdated({ ...session, updatedAt: stored.updatedAt }, services.getNowMs())
      : session;
    void saveRecords({ sessions: [updated] });
  }

  function createSessionOrigin(): SessionOrigin {
    const { createUuid, getNowMs, random } = services;
    return { id: createUuid(), nowMs: getNowMs(), shuffleSeed: drawSeed(random) };
  }

  return {
    store,
    repository,
    services,
    saveRecords,
    findSession,
    saveSession,
    createSessionOrigin,
  };
}

export function setNotice(store: StoreApi<StoreState>, kind: NoticeKind, isShown: boolean): void {
  const { notices } = store.getState();
  if (notices.includes(kind) === isShown) return;
  store.setState({
    notices: isShown ? [...notices, kind] : notices.filter((other) => other !== kind),
  });
}
