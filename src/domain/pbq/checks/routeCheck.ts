import { moveElement } from '../../collections/arrays';
import { formatAddress, type Ipv4Address } from '../../ipv4/address';
import { formatCidr, getSubnet, requireCidr } from '../../ipv4/subnet';
import { sendPacket, type PacketTrace } from '../../network/forwarding';
import { staticRouteSchema, type Network, type StaticRoute } from '../../network/network';
import { simulateNetwork } from '../../network/simulateNetwork';
import { stripMarkup } from '../../text/format';
import { getFieldId } from '../fields';
import type { ConfigColumn } from '../task';
import { createCheckResult, type CheckResult, type NamedCheck } from './check';
import type { ConfigReader } from './configReader';

/** Returns null for a route that a router would reject, such as one with host bits set. */
function readRoute(reader: ConfigReader, columnId: string): StaticRoute | null {
  const cidr = reader.getCidr(columnId);
  const nextHop = reader.getAddress(getFieldId(columnId, 'nextHop'));
  const distanceId = getFieldId(columnId, 'distance');
  const distance = reader.getText(distanceId) === '' ? 1 : reader.getNumber(distanceId);
  if (!cidr || getSubnet(cidr).network !== cidr.address || nextHop === null) return null;
  const route = { destination: formatCidr(cidr), nextHop: formatAddress(nextHop), distance };
  return staticRouteSchema.safeParse(route).data ?? null;
}

/** Adds the routes in the order of `columns`. */
function buildNetwork(
  reader: ConfigReader,
  columns: readonly ConfigColumn[],
  failedPort: string | undefined,
): Network {
  const { id, network } = reader.task;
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
function listProbeAddresses(reader: ConfigReader, destination: string): Ipv4Address[] {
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

function findTraceFailure(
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

function findDeliveryFailure(
  { sourceId, destinations, viaId, failedPort }: NamedCheck<'routesDeliver'>,
  reader: ConfigReader,
  columns: readonly ConfigColumn[],
): string | undefined {
  const state = simulateNetwork(buildNetwork(reader, columns, failedPort));
  return destinations
    .flatMap((destination) => listProbeAddresses(reader, destination))
    .map((destination) => sendPacket(state, sourceId, { protocol: 'icmp', destination }))
    .map((trace) => findTraceFailure(trace, viaId))
    .find(Boolean);
}

/**
 * A router balances traffic over equal-cost routes, whereas the simulator uses the first. Each
 * route is therefore also tried as the first.
 */
function findEqualCostFailure(
  check: NamedCheck<'routesDeliver'>,
  reader: ConfigReader,
): string | undefined {
  const { columns } = reader.task;
  for (let index = 1; index < columns.length; index += 1) {
    const failure = findDeliveryFailure(check, reader, moveElement(columns, index, 0));
    if (failure) return `Routes with the same prefix and distance share the traffic. ${failure}`;
  }
  return undefined;
}

export function checkRoutesDeliver(
  check: NamedCheck<'routesDeliver'>,
  reader: ConfigReader,
): CheckResult {
  const { columns } = reader.task;
  return createCheckResult(
    columns
      .filter(({ nodeId }) => nodeId === check.sourceId)
      .flatMap((column) => describeRoute(reader, column)),
    findDeliveryFailure(check, reader, columns) ?? findEqualCostFailure(check, reader),
  );
}
