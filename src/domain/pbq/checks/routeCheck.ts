import { formatAddress } from '../../ipv4/address';
import { formatCidr, getSubnet, requireCidr } from '../../ipv4/subnet';
import { sendPacket, type PacketTrace } from '../../network/forwarding';
import type { Network, StaticRoute } from '../../network/network';
import { simulateNetwork } from '../../network/simulateNetwork';
import { stripMarkup } from '../../text/format';
import { getFieldId } from '../fields';
import type { ConfigColumn } from '../task';
import { createCheckResult, type CheckResult, type NamedCheck } from './check';
import type { ConfigReader } from './configReader';

/** A route with distance 255 is never installed. */
const MAX_DISTANCE = 254;

/** Returns null for a route that a router would reject, such as one with host bits set. */
function readRoute(reader: ConfigReader, columnId: string): StaticRoute | null {
  const cidr = reader.getCidr(columnId);
  const nextHop = reader.getAddress(getFieldId(columnId, 'nextHop'));
  const distanceId = getFieldId(columnId, 'distance');
  const distance = reader.getText(distanceId) === '' ? 1 : reader.getNumber(distanceId);
  if (!cidr || getSubnet(cidr).network !== cidr.address || nextHop === null) return null;
  if (!distance || distance > MAX_DISTANCE) return null;
  return { destination: formatCidr(cidr), nextHop: formatAddress(nextHop), distance };
}

function buildNetwork(reader: ConfigReader, failedPort: string | undefined): Network {
  const { id, network, columns } = reader.task;
  if (!network) throw new Error(`task "${id}" has a routesDeliver check but no network`);
  return {
    links: network.links.filter(({ from, to }) => from !== failedPort && to !== failedPort),
    devices: network.devices.map((device) => {
      if (device.kind !== 'router') return device;
      const addedRoutes = columns
        .filter(({ nodeId }) => nodeId === device.id)
        .flatMap((column) => readRoute(reader, column.id) ?? []);
      return { ...device, routes: [...(device.routes ?? []), ...addedRoutes] };
    }),
  };
}

/** Forwarding changes only at the boundaries of a route, so these addresses cover `destination`. */
function listProbeAddresses(reader: ConfigReader, destination: string): number[] {
  const { firstHost, lastHost } = getSubnet(requireCidr(destination));
  const boundaries = reader.task.columns
    .flatMap(({ id }) => reader.getCidr(id) ?? [])
    .map(getSubnet)
    .flatMap(({ network, broadcast }) => [network, broadcast + 1]);
  return [
    firstHost,
    lastHost,
    ...boundaries.filter((address) => address > firstHost && address < lastHost),
  ];
}

function findTraceFault(
  { packet, drop, path, lastDeviceId }: PacketTrace,
  viaId: string | undefined,
): string | undefined {
  const subject = `A packet for \`${formatAddress(packet.destination)}\``;
  // The simulated subnets have no hosts: a packet has arrived once a router ARPs for its destination.
  const hasArrived = !drop || (drop.reason === 'noArpReply' && drop.nextHop === packet.destination);
  if (hasArrived)
    return viaId && !path.includes(viaId) ? `${subject} doesn't pass through ${viaId}.` : undefined;
  if (drop.reason === 'ttlExpired') return `${subject} loops until its TTL runs out.`;
  if (drop.reason === 'noArpReply')
    return `${subject} stops at ${lastDeviceId}: the next hop doesn't answer.`;
  return `${subject} stops at ${lastDeviceId}, which has no valid route for it.`;
}

function describeRoute(reader: ConfigReader, { id, nodeId }: ConfigColumn): string[] {
  const texts = ['network', 'mask', 'nextHop'].map((rowId) =>
    stripMarkup(reader.getText(getFieldId(id, rowId))),
  );
  const [network, mask, nextHop] = texts.map((text) => text || '?');
  return texts.some(Boolean) ? [`${nodeId}: \`${network} ${mask}\` via \`${nextHop}\``] : [];
}

export function checkRoutesDeliver(
  { sourceId, destinations, viaId, failedPort }: NamedCheck<'routesDeliver'>,
  reader: ConfigReader,
): CheckResult {
  const state = simulateNetwork(buildNetwork(reader, failedPort));
  const traces = destinations
    .flatMap((destination) => listProbeAddresses(reader, destination))
    .map((destination) => sendPacket(state, sourceId, { protocol: 'icmp', destination }));
  return createCheckResult(
    reader.task.columns
      .filter(({ nodeId }) => nodeId === sourceId)
      .flatMap((column) => describeRoute(reader, column)),
    traces.map((trace) => findTraceFault(trace, viaId)).find(Boolean),
  );
}
