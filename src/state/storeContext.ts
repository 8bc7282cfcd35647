import type { StoreApi } from 'zustand';
import type { ExamActor } from '../domain/exam/examMachine';
import type { History } from '../domain/history/history';
import type { Session, SessionInit } from '../domain/history/session';
import { drawSeed } from '../domain/random/random';
import type { Settings } from '../domain/settings/settings';
import { markUpdated } from '../domain/time/timestamp';
import type { Services } from '../services/services';
import type { RecordChanges, Repository } from '../storage/repository';
import { applyChanges } from './applyChanges';
import type { NoticeKind } from './notices';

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

/** The dependencies and write functions that all action groups share. */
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

  function createSessionInit(): SessionInit {
    const { createUuid, getNowMs, random } = services;
    return { id: createUuid(), nowMs: getNowMs(), shuffleSeed: drawSeed(random) };
  }

  return {
    store,
    services,
    saveRecords,
    findSession,
    saveSession,
    createSessionInit,
  };
}
