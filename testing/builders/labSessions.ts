import { createRange } from '../../src/domain/collections/arrays';
import { createSessionFields, type LabSession } from '../../src/domain/history/session';
import { generateTicket } from '../../src/domain/lab/generateTicket';
import { getHealthyNetwork } from '../../src/domain/lab/healthyNetwork';
import { answerLabItem, createLabItem, scoreLabItem } from '../../src/domain/lab/labItem';
import type { Ticket } from '../../src/domain/lab/ticket';
import type { Device } from '../../src/domain/network/network';
import { createSeededRandom, drawElement } from '../../src/domain/random/random';
import { toTimestamp } from '../../src/domain/time/timestamp';
import { buildOrigin } from './sessions';

const TICKET_DURATION_MS = 220_000;
const FIX_PROBABILITY = 0.7;

/** The devices that the reference fixes change, after those fixes. */
export function listRepairedDevices(ticket: Ticket): Device[] {
  return getHealthyNetwork(ticket).devices.filter(({ id }) =>
    ticket.faults.some(({ deviceId }) => deviceId === id),
  );
}

export function buildOpenLab(ticket: Ticket, startMs?: number): LabSession {
  return { ...createSessionFields([createLabItem(ticket)], buildOrigin(startMs)), mode: 'lab' };
}

function buildScoredLab(ticket: Ticket, editedDevices: Device[], startMs: number): LabSession {
  const session = buildOpenLab(ticket, startMs);
  const endMs = startMs + TICKET_DURATION_MS;
  return {
    ...session,
    status: 'submitted',
    submittedAt: toTimestamp(endMs),
    updatedAt: toTimestamp(endMs),
    items: session.items.map((item) => ({
      ...scoreLabItem(answerLabItem(item, editedDevices, endMs)),
      durationMs: TICKET_DURATION_MS,
    })),
  };
}

/** `getTimeMs` maps a progress from 0 to 1 to a start time. */
export function buildLabSessions(
  sessionCount: number,
  getTimeMs: (progress: number) => number,
): LabSession[] {
  const random = createSeededRandom(sessionCount);
  return createRange(sessionCount).map((index) => {
    const ticket = generateTicket(drawElement([1, 2, 3] as const, random), random);
    const editedDevices = random() < FIX_PROBABILITY ? listRepairedDevices(ticket) : [];
    return buildScoredLab(ticket, editedDevices, getTimeMs((index + 0.5) / sessionCount));
  });
}
