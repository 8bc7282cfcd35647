import fc from 'fast-check';
import { listRepairedDevices } from '../../../testing/builders/labSessions';
import { getElement } from '../collections/arrays';
import { labItemSchema } from '../history/items';
import { getDevice } from '../network/devices';
import { createSeededRandom } from '../random/random';
import { generateTicket, generateTicketOfKind } from './generateTicket';
import {
  answerLabItem,
  createLabItem,
  revealHint,
  scoreLabItem,
  updateEditedDevices,
} from './labItem';
import { deriveLabStats } from './labStats';

const TICKET = generateTicketOfKind('wrongMask', createSeededRandom(1));
const ITEM = createLabItem(TICKET);

test('a device that is edited back to its original settings is no longer edited', () => {
  const editedDevices = listRepairedDevices(TICKET);
  const original = getDevice(TICKET.network, getElement(editedDevices, 0).id);
  expect(updateEditedDevices(TICKET, editedDevices, original)).toEqual([]);
});

test('the hint count stops at the number of hints', () => {
  expect(revealHint({ ...ITEM, hintCounts: [3] }, 0).hintCounts).toEqual([3]);
});

test('stats count scored items only', () => {
  const repaired = answerLabItem(ITEM, listRepairedDevices(TICKET), 0);
  const { overall, byFaultKind } = deriveLabStats([
    ITEM,
    scoreLabItem(ITEM),
    scoreLabItem(repaired),
  ]);
  expect(overall).toEqual({ attemptCount: 2, correctCount: 1 });
  expect([...byFaultKind]).toEqual([['wrongMask', overall]]);
});

test('a scored item with every device edited is stored in under 16 kB and read back unchanged', () => {
  const property = fc.property(fc.nat(), (seed) => {
    const ticket = generateTicket(3, createSeededRandom(seed));
    const item = scoreLabItem(answerLabItem(createLabItem(ticket), ticket.network.devices, 0));
    const json = JSON.stringify(item);
    expect(json.length).toBeLessThan(16_000);
    expect(labItemSchema.parse(JSON.parse(json))).toEqual(item);
  });
  fc.assert(property, { numRuns: 30 });
});
