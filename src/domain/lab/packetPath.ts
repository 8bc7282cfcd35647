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

type Exchange = { label: string; isAffected: boolean; path: string[]; actual: Connection };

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

/** Lists the exchanges that using a service depends on: the service itself, DNS and DHCP. */
function listExchanges(
  faulted: NetworkState,
  healthy: NetworkState,
  reported: ServiceRequirement,
): Exchange[] {
  const { hostId: sourceId, service } = reported;
  const leased = assignHealthyLease(faulted, healthy, sourceId);
  const { dnsServer, addressOrigin } = getDeviceState(healthy, sourceId);
  const serviceAddress = resolveServiceAddress(healthy, reported);
  if (serviceAddress === null || dnsServer === null) return [];

  const actual = connectToService(leased, reported, serviceAddress);
  const label = `Request to ${service.targetId}`;
  if (reported.kind === 'blocked')
    return [{ label, isAffected: true, path: actual.request.path, actual }];

  const traceUdp = (destination: Ipv4Address, port: number) => {
    const query = { sourceId, destination, protocol: 'udp', port } as const;
    return {
      path: testConnection(healthy, query).request.path,
      actual: testConnection(leased, query),
    };
  };
  const { path } = connectToService(healthy, reported, serviceAddress).request;
  const exchanges = [
    { label, isAffected: actual.failure !== null || actual.isLossy, path, actual },
    {
      label: 'DNS query',
      isAffected: resolveServiceAddress(leased, reported) !== serviceAddress,
      ...traceUdp(dnsServer, DNS_PORT),
    },
  ];
  if (addressOrigin.kind !== 'lease') return exchanges;
  const isAffected = getDeviceState(faulted, sourceId).addressOrigin.kind !== 'lease';
  const dhcpTrace = traceUdp(addressOrigin.serverAddress, DHCP_SERVER_PORT);
  return [...exchanges, { label: 'DHCP request', isAffected, ...dhcpTrace }];
}

/** A path through a router on a trunk crosses a switch twice; `actualPath` selects the crossing. */
function findStopIndex(deviceIds: string[], faultDeviceId: string, actualPath: string[]): number {
  const laterIndex = deviceIds.indexOf(faultDeviceId, actualPath.length - 1);
  return laterIndex === -1 ? deviceIds.indexOf(faultDeviceId) : laterIndex;
}

/** Returns the first exchange that the fault breaks on its way through `faultDeviceId`. */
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
    label: isReply ? `Reply from ${request.lastDeviceId}` : exchange.label,
    deviceIds,
    stopIndex: findStopIndex(deviceIds, faultDeviceId, (isReply && reply ? reply : request).path),
    outcome: reported.kind === 'blocked' ? 'leaked' : outageOutcome,
  };
}
