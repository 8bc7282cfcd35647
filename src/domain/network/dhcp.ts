import { countWhere } from '../collections/arrays';
import { requireAddress, type Ipv4Address } from '../ipv4/address';
import { containsAddress, getSubnet, requireCidr, type Cidr } from '../ipv4/subnet';
import { evaluateAcl } from './acl';
import { listNeighbors } from './arp';
import { testConnection } from './connection';
import { listDhcpScopes } from './devices';
import type { DhcpScope } from './network';
import {
  getDeviceState,
  listInterfaces,
  type IpInterface,
  type NetworkState,
} from './networkState';
import { DHCP_SERVER_PORT, type Packet } from './packet';

type DhcpServer = { serverId: string; serverAddress: Ipv4Address };
type Lease = DhcpServer & { cidr: Cidr; scope: DhcpScope };

const DISCOVER_PACKET: Packet = {
  protocol: 'udp',
  source: requireAddress('0.0.0.0'),
  destination: requireAddress('255.255.255.255'),
  port: DHCP_SERVER_PORT,
};

/** The scope's range, limited to its subnet, and the addresses in it that devices hold. */
function inspectPool(state: NetworkState, scope: DhcpScope) {
  const { firstHost, lastHost } = getSubnet(requireCidr(scope.subnet));
  const first = Math.max(firstHost, requireAddress(scope.firstAddress));
  const last = Math.min(lastHost, requireAddress(scope.lastAddress));
  const holders = listInterfaces(state).flatMap(({ cidr, deviceId }) => {
    if (!cidr || cidr.address < first || cidr.address > last) return [];
    const isLeased = getDeviceState(state, deviceId).addressOrigin.kind === 'lease';
    return [{ address: cidr.address, isLeased }];
  });
  return { first, last, holders };
}

/** `totalCount` excludes statically assigned addresses, which the server detects and skips. */
export function getScopeUsage(
  state: NetworkState,
  scope: DhcpScope,
): { totalCount: number; leasedCount: number } {
  const { first, last, holders } = inspectPool(state, scope);
  const staticCount = countWhere(holders, ({ isLeased }) => !isLeased);
  const totalCount = Math.max(0, last - first + 1 - staticCount);
  const clientCount = holders.length - staticCount + (scope.otherClientCount ?? 0);
  return { totalCount, leasedCount: Math.min(totalCount, clientCount) };
}

function findFreeAddress(state: NetworkState, scope: DhcpScope): Ipv4Address | null {
  const { first, last, holders } = inspectPool(state, scope);
  const heldAddresses = new Set(holders.map(({ address }) => address));
  let unservedClientCount = scope.otherClientCount ?? 0;
  for (let address = first; address <= last; address += 1) {
    if (heldAddresses.has(address)) continue;
    if (unservedClientCount === 0) return address;
    unservedClientCount -= 1;
  }
  return null;
}

/** `linkAddress` identifies the client's subnet: it is the server's own address, or the relay's. */
function offerLease(
  state: NetworkState,
  server: DhcpServer,
  linkAddress: Ipv4Address,
): Lease | null {
  const scopes = listDhcpScopes(getDeviceState(state, server.serverId).device);
  const scope = scopes.find(({ subnet }) => containsAddress(requireCidr(subnet), linkAddress));
  const address = scope ? findFreeAddress(state, scope) : null;
  if (!scope || address === null) return null;
  return { ...server, scope, cidr: { ...requireCidr(scope.subnet), address } };
}

function answerDiscover(state: NetworkState, receiver: IpInterface): Lease | null {
  const { deviceId, cidr, inboundAcl, dhcpRelay } = receiver;
  if (!cidr || (inboundAcl && !evaluateAcl(inboundAcl, DISCOVER_PACKET).isPermitted)) return null;
  const localServer = { serverId: deviceId, serverAddress: cidr.address };
  const localLease = offerLease(state, localServer, cidr.address);
  if (localLease || dhcpRelay === null) return localLease;
  const { failure, request } = testConnection(state, {
    sourceId: deviceId,
    source: cidr.address,
    destination: dhcpRelay,
    protocol: 'udp',
    port: DHCP_SERVER_PORT,
  });
  const remoteServer = { serverId: request.lastDeviceId, serverAddress: dhcpRelay };
  return failure ? null : offerLease(state, remoteServer, cidr.address);
}

export function requestLease(state: NetworkState, client: IpInterface): Lease | null {
  for (const { ipInterface } of listNeighbors(state, client)) {
    const lease = answerDiscover(state, ipInterface);
    if (lease) return lease;
  }
  return null;
}
