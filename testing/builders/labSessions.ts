import { createRange, getElement } from '../../src/domain/collections/arrays';
import type { LabItem } from '../../src/domain/history/items';
import { createSessionFields, type LabSession } from '../../src/domain/history/session';
import { generateTicket } from '../../src/domain/lab/generateTicket';
import { getHealthyNetwork } from '../../src/domain/lab/healthyNetwork';
import { answerLabItem, createLabItem, scoreLabItem } from '../../src/domain/lab/labItem';
import type { Ticket } from '../../src/domain/lab/ticket';
import type { Device } from '../../src/domain/network/network';
import { createSeededRandom, drawElement, type Random } from '../../src/domain/random/random';
import { toTimestamp } from '../../src/domain/time/timestamp';
import { buildSessionInit } from './sessions';

const TICKET_DURATION_MS = 220_000;
const FIX_PROBABILITY = 0.7;
/** Longer histories repeat tickets, because generating each one would slow the tests. */
const MAX_TICKET_COUNT = 20;

/** The devices that the reference fixes change, after those fixes. */
export function listRepairedDevices(ticket: Ticket): Device[] {
  return getHealthyNetwork(ticket).devices.filter(({ id }) =>
    ticket.faults.some(({ deviceId }) => deviceId === id),
  );
}

export function buildOpenLab(ticket: Ticket, startMs?: number): LabSession {
  return {
    ...createSessionFields([createLabItem(ticket)], buildSessionInit(startMs)),
    mode: 'lab',
  };
}

function drawScoredItem(random: Random): LabItem {
  const ticket = generateTicket(drawElement([1, 2, 3] as const, random), random);
  const editedDevices = random() < FIX_PROBABILITY ? listRepairedDevices(ticket) : [];
  return scoreLabItem(answerLabItem(createLabItem(ticket), editedDevices, 0));
}

function buildScoredLab(item: LabItem, startMs: number): LabSession {
  const submittedAt = toTimestamp(startMs + TICKET_DURATION_MS);
  const response = item.response && { ...item.response, answeredAt: submittedAt };
  const items = [{ ...item, response, durationMs: TICKET_DURATION_MS }];
  return {
    ...createSessionFields(items, buildSessionInit(startMs)),
    mode: 'lab',
    status: 'submitted',
    submittedAt,
    updatedAt: submittedAt,
  };
}

/** `getTimeMs` maps a progress from 0 to 1 to a start time. */
export function buildLabSessions(
  sessionCount: number,
  getTimeMs: (progress: number) => number,
): LabSession[] {
  const random = createSeededRandom(sessionCount);
  const items = createRange(Math.min(sessionCount, MAX_TICKET_COUNT)).map(() =>
    drawScoredItem(random),
  );
  return createRange(sessionCount).map((index) =>
    buildScoredLab(
      getElement(items, index % items.length),
      getTimeMs((index + 0.5) / sessionCount),
    ),
  );
}
