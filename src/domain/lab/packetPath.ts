import { formatAddress, type Ipv4Address } from '../ipv4/address';
import { formatCidr } from '../ipv4/subnet';
import { testConnection, type Connection } from '../network/connection';
import { findDeviceCidr, getDeviceState, type NetworkState } from '../network/networkState';
import { DHCP_SERVER_PORT, DNS_PORT } from '../network/packet';
import { simulateNetwork } from '../network/simulateNetwork';
import { applyEdits } from './edits';
import { connectToService, resolveServiceAddress, type ServiceRequirement } from './requirement';

export type PacketPath = {
  /** Which packet is drawn, for example "Reply from WEB1". */
  label: string;
  /** The devices that the packet crosses when nothing stops it, in order. */
  deviceIds: string[];
  /** The index of the device that has the fault. */
  stopIndex: number;
  /** `lossy`: some packets get past that device. `leaked`: it should have stopped them. */
  outcome: 'stopped' | 'lossy' | 'leaked';
};

type Exchange = {
  requestLabel: string;
  replyName: string;
  isAffected: boolean;
  /** The path of the request when nothing stops it. */
  path: string[];
  actual: Connection;
};

/** `leased` is `faulted` after `assignHealthyLease`. */
type NetworkStates = Record<'healthy' | 'faulted' | 'leased', NetworkState>;

function formatOptionalAddress(address: Ipv4Address | null): string | undefined {
  return address === null ? undefined : formatAddress(address);
}

/** Gives a DHCP client its healthy lease, so that each exchange can be tested apart from DHCP. */
function assignHealthyLease(
  faulted: NetworkState,
  healthy: NetworkState,
  hostId: string,
): NetworkState {
  const { addressOrigin, gateway, dnsServer } = getDeviceState(healthy, hostId);
  const cidr = findDeviceCidr(healthy, hostId);
  if (addressOrigin.kind !== 'lease' || !cidr) return faulted;
  const addressing = {
    address: formatCidr(cidr),
    gateway: formatOptionalAddress(gateway),
    dnsServer: formatOptionalAddress(dnsServer),
  };
  return simulateNetwork(
    applyEdits(faulted.network, [{ type: 'setHostAddressing', deviceId: hostId, addressing }]),
  );
}

function traceUdp(
  { healthy, leased }: NetworkStates,
  sourceId: string,
  destination: Ipv4Address,
  port: number,
): Pick<Exchange, 'path' | 'actual'> {
  const query = { sourceId, destination, protocol: 'udp', port } as const;
  return {
    path: testConnection(healthy, query).request.path,
    actual: testConnection(leased, query),
  };
}

function traceDhcp(states: NetworkStates, { hostId }: ServiceRequirement): Exchange | null {
  const { addressOrigin } = getDeviceState(states.healthy, hostId);
  if (addressOrigin.kind !== 'lease') return null;
  return {
    requestLabel: 'DHCP request',
    replyName: 'DHCP reply',
    isAffected: getDeviceState(states.faulted, hostId).addressOrigin.kind !== 'lease',
    ...traceUdp(states, hostId, addressOrigin.serverAddress, DHCP_SERVER_PORT),
  };
}

function traceDns(states: NetworkStates, reported: ServiceRequirement): Exchange | null {
  const { healthy, leased } = states;
  const { dnsServer } = getDeviceState(healthy, reported.hostId);
  if (dnsServer === null || reported.service.name === undefined) return null;
  return {
    requestLabel: 'DNS query',
    replyName: 'DNS reply',
    isAffected:
      resolveServiceAddress(leased, reported) !== resolveServiceAddress(healthy, reported),
    ...traceUdp(states, reported.hostId, dnsServer, DNS_PORT),
  };
}

function traceService(
  { healthy, leased }: NetworkStates,
  reported: ServiceRequirement,
): Exchange | null {
  const address = resolveServiceAddress(healthy, reported);
  if (address === null) return null;
  const actual = connectToService(leased, reported, address);
  const isLeak = reported.kind === 'blocked';
  const delivered = isLeak ? actual : connectToService(healthy, reported, address);
  return {
    requestLabel: `Request to ${reported.service.targetId}`,
    replyName: 'Reply',
    isAffected: isLeak || actual.failure !== null || actual.isLossy,
    path: delivered.request.path,
    actual,
  };
}

/** Lists the exchanges that using a service depends on, in the order that a client makes them. */
function listExchanges(
  faulted: NetworkState,
  healthy: NetworkState,
  reported: ServiceRequirement,
): Exchange[] {
  const leased = assignHealthyLease(faulted, healthy, reported.hostId);
  const states = { healthy, faulted, leased };
  return [
    traceDhcp(states, reported),
    traceDns(states, reported),
    traceService(states, reported),
  ].filter((exchange) => exchange !== null);
}

/** A path through a router on a trunk crosses a switch twice; `actualPath` selects the crossing. */
function findStopIndex(deviceIds: string[], faultDeviceId: string, actualPath: string[]): number {
  const laterIndex = deviceIds.indexOf(faultDeviceId, actualPath.length - 1);
  return laterIndex === -1 ? deviceIds.indexOf(faultDeviceId) : laterIndex;
}

/** Traces the first exchange that the fault breaks. `faulted` must have no other fault. */
export function tracePacketPath(
  faulted: NetworkState,
  healthy: NetworkState,
  reported: ServiceRequirement,
  faultDeviceId: string,
): PacketPath | null {
  const exchange = listExchanges(faulted, healthy, reported).find(
    ({ isAffected, path }) => isAffected && path.includes(faultDeviceId),
  );
  if (!exchange) return null;
  const { failure, isLossy, request, reply } = exchange.actual;
  const isReply = failure?.direction === 'reply';
  const deviceIds = isReply ? [...exchange.path].reverse() : exchange.path;
  const outageOutcome = isLossy && !failure ? 'lossy' : 'stopped';
  return {
    label: isReply ? `${exchange.replyName} from ${request.lastDeviceId}` : exchange.requestLabel,
    deviceIds,
    stopIndex: findStopIndex(deviceIds, faultDeviceId, (isReply && reply ? reply : request).path),
    outcome: reported.kind === 'blocked' ? 'leaked' : outageOutcome,
  };
}
