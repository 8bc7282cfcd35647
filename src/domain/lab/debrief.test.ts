import { createRange, getElement } from '../collections/arrays';
import { listHosts } from '../network/devices';
import { createSeededRandom } from '../random/random';
import { createDebrief } from './debrief';
import { generateTicket, generateTicketOfKind } from './generateTicket';
import type { LabLevel, Ticket } from './ticket';

function generateTickets(level: LabLevel): Ticket[] {
  return createRange(150).map((seed) => generateTicket(level, createSeededRandom(seed)));
}

function isReportedByDhcpClient({ network, faults, requirements }: Ticket): boolean {
  const { hostId } = getElement(requirements, getElement(faults, 0).requirementIndex);
  return listHosts(network).some(({ id, address }) => id === hostId && address === 'dhcp');
}

function getPacketLabel(ticket: Ticket): string | undefined {
  return getElement(createDebrief(ticket), 0).packetPath?.label;
}

test('a DHCP client on a shut-down port stops at its DHCP request', () => {
  const labels = generateTickets(1)
    .filter(({ faults }) => getElement(faults, 0).kind === 'shutdownPort')
    .filter(isReportedByDhcpClient)
    .map(getPacketLabel);
  expect(new Set(labels)).toEqual(new Set(['DHCP request']));
});

test('a missing return route stops the DHCP or DNS reply, before any service request', () => {
  const ticket = generateTicketOfKind('missingReturnRoute', createSeededRandom(1));
  expect(getPacketLabel(ticket)).toMatch(/^(DHCP|DNS) reply from /);
});

test('an unpowered destination stops the service request', () => {
  const ticket = generateTicketOfKind('poeBudgetExceeded', createSeededRandom(1));
  expect(getPacketLabel(ticket)).toMatch(/^Request to /);
});

test('of two faults, only a duplex mismatch has a lossy packet path', () => {
  const lossyKinds = generateTickets(3)
    .flatMap(createDebrief)
    .filter(({ packetPath }) => packetPath?.outcome === 'lossy')
    .map(({ kind }) => kind);
  expect(new Set(lossyKinds)).toEqual(new Set(['duplexMismatch']));
});
