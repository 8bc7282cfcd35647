import type { LabItem } from '../domain/history/items';
import {
  createSessionFields,
  isLabSession,
  isUnfinished,
  type LabSession,
} from '../domain/history/session';
import { generateTicket, generateTicketOfKind } from '../domain/lab/generateTicket';
import { answerLabItem, createLabItem, revealHint, scoreLabItem } from '../domain/lab/labItem';
import type { FaultKind, LabLevel } from '../domain/lab/ticket';
import type { Device } from '../domain/network/network';
import { toTimestamp } from '../domain/time/timestamp';
import { selectUnfinishedLab } from './labSelectors';
import type { StoreContext } from './storeContext';

export type LabRequest = { level: LabLevel } | { faultKind: FaultKind };

export function createLabActions(context: StoreContext) {
  const { store, saveSession } = context;
  const { getNowMs, random } = context.services;

  /** Does nothing once the session is finished, so a late command cannot change a result. */
  function updateSession(sessionId: string, update: (session: LabSession) => LabSession): void {
    const session = context.findSession(sessionId);
    if (session && isLabSession(session) && isUnfinished(session)) saveSession(update(session));
  }

  function updateItem(sessionId: string, update: (item: LabItem) => LabItem): void {
    updateSession(sessionId, (session) => ({ ...session, items: session.items.map(update) }));
  }

  return {
    findUnfinishedLabId(): string | undefined {
      return selectUnfinishedLab(store.getState().history.sessions)?.id;
    },

    /** Abandons any unfinished ticket. Returns the id of the new session. */
    startLab(request: LabRequest): string {
      const ticket =
        'level' in request
          ? generateTicket(request.level, random)
          : generateTicketOfKind(request.faultKind, random);
      const { sessions } = store.getState().history;
      for (const unfinished of sessions.filter(isLabSession).filter(isUnfinished)) {
        saveSession({ ...unfinished, status: 'abandoned' });
      }
      const fields = createSessionFields([createLabItem(ticket)], context.createSessionInit());
      saveSession({ ...fields, mode: 'lab' });
      return fields.id;
    },

    setLabDevices(sessionId: string, editedDevices: Device[]): void {
      updateItem(sessionId, (item) => answerLabItem(item, editedDevices, getNowMs()));
    },

    revealLabHint(sessionId: string, faultIndex: number): void {
      updateItem(sessionId, (item) => revealHint(item, faultIndex));
    },

    addLabDuration(sessionId: string, elapsedMs: number): void {
      updateItem(sessionId, (item) => ({ ...item, durationMs: item.durationMs + elapsedMs }));
    },

    submitLab(sessionId: string): void {
      updateSession(sessionId, (session) => ({
        ...session,
        status: 'submitted',
        submittedAt: toTimestamp(getNowMs()),
        items: session.items.map(scoreLabItem),
      }));
    },
  };
}
