import type { Ipv4Address } from '../ipv4/address';
import { containsAddress, requireCidr } from '../ipv4/subnet';
import { evaluateAcl, type CompiledAcl } from './acl';
import { resolveArp, type Neighbor } from './arp';
import type { Device } from './network';
import {
  getDeviceState,
  type DeviceState,
  type IpInterface,
  type NetworkState,
} from './networkState';
import type { Packet } from './packet';
import { selectRoute } from './routing';

const LOOPBACK_BLOCK = requireCidr('127.0.0.0/8');

export type Drop =
  | { reason: 'linkDown' | 'noRoute' | 'ttlExpired' | 'notForwarding' }
  | { reason: 'noArpReply'; nextHop: Ipv4Address }
  | { reason: 'aclDenied'; aclName: string; ruleIndex: number | null };

/** The one-way transit of a packet. */
export type PacketTrace = {
  packet: Packet;
  /** Device ids from the sender to `lastDeviceId`, switches included. */
  path: string[];
  /** The device that accepted or dropped the packet. */
  lastDeviceId: string;
  /** The interface on which `lastDeviceId` received the packet; null at the sender. */
  ingress: IpInterface | null;
  /** Null when the packet was delivered. */
  drop: Drop | null;
  remainingTtl: number;
  /** True when the path has a duplex mismatch. */
  isLossy: boolean;
};

type SendOptions = Omit<Packet, 'source'> & { source?: Ipv4Address; ttl?: number };

function getInitialTtl(device: Device): number {
  if (device.kind !== 'host') return 255;
  return device.os === 'windows' ? 128 : 64;
}

function ownsAddress({ interfaces }: DeviceState, address: Ipv4Address): boolean {
  return (
    interfaces.some(({ isUp, cidr }) => isUp && cidr?.address === address) ||
    containsAddress(LOOPBACK_BLOCK, address)
  );
}

function findEgress({ routes, interfaces }: DeviceState, destination: Ipv4Address) {
  const route = selectRoute(routes, destination);
  const ipInterface = interfaces.find(({ name }) => name === route?.interfaceName);
  return route && ipInterface ? { ipInterface, nextHop: route.nextHop ?? destination } : null;
}

function selectSourceAddress(sender: DeviceState, destination: Ipv4Address): Ipv4Address {
  if (ownsAddress(sender, destination)) return destination;
  return findEgress(sender, destination)?.ipInterface.cidr?.address ?? 0;
}

function filterPacket(acl: CompiledAcl | null, packet: Packet): Drop | null {
  if (!acl) return null;
  const { isPermitted, ruleIndex } = evaluateAcl(acl, packet);
  return isPermitted ? null : { reason: 'aclDenied', aclName: acl.name, ruleIndex };
}

/**
 * Applies, in order: inbound ACL, local delivery, route lookup, TTL, outbound ACL and ARP.
 * Returns null on local delivery. A device's own packets bypass its outbound ACL.
 */
function processPacket(state: NetworkState, trace: PacketTrace): Neighbor | Drop | null {
  const { packet, ingress } = trace;
  const current = getDeviceState(state, trace.lastDeviceId);
  const inboundDrop = ingress && filterPacket(ingress.inboundAcl, packet);
  if (inboundDrop) return inboundDrop;
  if (ownsAddress(current, packet.destination)) return null;
  if (ingress && current.device.kind !== 'router') return { reason: 'notForwarding' };
  if (!current.interfaces.some(({ isUp }) => isUp)) return { reason: 'linkDown' };

  const egress = findEgress(current, packet.destination);
  if (!egress) return { reason: 'noRoute' };
  if (ingress && trace.remainingTtl <= 1) return { reason: 'ttlExpired' };
  const { ipInterface, nextHop } = egress;
  const outboundDrop = ingress && filterPacket(ipInterface.outboundAcl, packet);
  if (outboundDrop) return outboundDrop;
  return resolveArp(state, ipInterface, nextHop) ?? { reason: 'noArpReply', nextHop };
}

export function sendPacket(
  state: NetworkState,
  senderId: string,
  { protocol, port, destination, source, ttl }: SendOptions,
): PacketTrace {
  const sender = getDeviceState(state, senderId);
  const sourceAddress = source ?? selectSourceAddress(sender, destination);
  const trace: PacketTrace = {
    packet: { protocol, port, destination, source: sourceAddress },
    path: [senderId],
    lastDeviceId: senderId,
    ingress: null,
    drop: null,
    remainingTtl: ttl ?? getInitialTtl(sender.device),
    isLossy: false,
  };
  let result = processPacket(state, trace);
  while (result && 'ipInterface' in result) {
    if (trace.ingress) trace.remainingTtl -= 1;
    trace.path.push(...result.path.deviceIds);
    trace.isLossy ||= result.path.isLossy;
    trace.ingress = result.ipInterface;
    trace.lastDeviceId = result.ipInterface.deviceId;
    result = processPacket(state, trace);
  }
  trace.drop = result;
  return trace;
}
