import { getElement, replaceElement, upsertElements } from '../collections/arrays';
import type { LabItem } from '../history/items';
import type { LabSession } from '../history/session';
import { getDevice } from '../network/devices';
import type { Device, Network } from '../network/network';
import { toTimestamp } from '../time/timestamp';
import { FAULT_DEFINITIONS } from './faultTable';
import { countChanges } from './forms/countChanges';
import { formatDeviceForm } from './forms/deviceForm';
import { gradeTicket } from './gradeTicket';
import type { Ticket } from './ticket';

export function createLabItem(ticket: Ticket): LabItem {
  return {
    kind: 'lab',
    objectiveId: FAULT_DEFINITIONS[getElement(ticket.faults, 0).kind].objectiveId,
    wasShown: false,
    durationMs: 0,
    ticket,
    response: null,
    hintCounts: ticket.faults.map(() => 0),
    isFlagged: false,
    grade: null,
  };
}

export function getLabItem({ items }: LabSession): LabItem {
  return getElement(items, 0);
}

/** One shared array, so that an unedited item yields a stable reference. */
const NO_DEVICES: readonly Device[] = [];

export function getEditedDevices({ response }: LabItem): readonly Device[] {
  return response?.editedDevices ?? NO_DEVICES;
}

export function getEditedNetwork({ network }: Ticket, editedDevices: readonly Device[]): Network {
  return { ...network, devices: upsertElements(network.devices, editedDevices, ({ id }) => id) };
}

/** Puts `device` in `editedDevices`, or removes it when its settings equal the ticket's again. */
export function updateEditedDevices(
  { network }: Ticket,
  editedDevices: readonly Device[],
  device: Device,
): Device[] {
  const otherDevices = editedDevices.filter(({ id }) => id !== device.id);
  const originalValues = formatDeviceForm(getDevice(network, device.id));
  const isEdited = countChanges(originalValues, formatDeviceForm(device)) > 0;
  return isEdited ? [...otherDevices, device] : otherDevices;
}

/** An empty `editedDevices` resets the item to unanswered. */
export function answerLabItem(item: LabItem, editedDevices: Device[], nowMs: number): LabItem {
  const answeredAt = toTimestamp(nowMs);
  return { ...item, response: editedDevices.length > 0 ? { editedDevices, answeredAt } : null };
}

export function revealHint(item: LabItem, faultIndex: number): LabItem {
  const { hints } = getElement(item.ticket.faults, faultIndex);
  const hintCount = Math.min(getElement(item.hintCounts, faultIndex) + 1, hints.length);
  return { ...item, hintCounts: replaceElement(item.hintCounts, faultIndex, hintCount) };
}

export function scoreLabItem(item: LabItem): LabItem {
  const network = getEditedNetwork(item.ticket, getEditedDevices(item));
  return { ...item, grade: gradeTicket(item.ticket, network) };
}

export function isSolved({ grade }: LabItem): boolean {
  return grade !== null && grade.correctCount === grade.parts.length;
}
