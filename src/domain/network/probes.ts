import type { Ipv4Address } from '../ipv4/address';
import { testConnection, type ConnectionFailure, type ConnectionQuery } from './connection';
import { sendPacket, type PacketTrace } from './forwarding';
import type { NetworkState } from './networkState';

const TRACEROUTE_UDP_PORT = 33434;

export type ProbeError =
  'networkUnreachable' | 'hostUnreachable' | 'portUnreachable' | 'prohibited' | 'ttlExpired';

/** What the sender of one packet observes. `sendFailed` means that it has no route. */
export type ProbeResult =
  | { outcome: 'reply'; responder: Ipv4Address; ttl: number; linkCount: number; isLossy: boolean }
  | { outcome: ProbeError; responder: Ipv4Address; linkCount: number }
  | { outcome: 'timeout' }
  | { outcome: 'sendFailed' };

const ERROR_BY_REASON: Record<ConnectionFailure['reason'], ProbeError | null> = {
  linkDown: 'networkUnreachable',
  noRoute: 'networkUnreachable',
  noArpReply: 'hostUnreachable',
  portClosed: 'portUnreachable',
  aclDenied: 'prohibited',
  ttlExpired: 'ttlExpired',
  notForwarding: null,
};

/** An ICMP error is itself a packet: the sender sees it only if it can be routed back. */
function returnError(
  state: NetworkState,
  sourceId: string,
  { packet, ingress, lastDeviceId, path }: PacketTrace,
  outcome: ProbeError,
): ProbeResult {
  if (!ingress && outcome === 'networkUnreachable') return { outcome: 'sendFailed' };
  const responder =
    outcome === 'portUnreachable' ? packet.destination : (ingress?.cidr?.address ?? packet.source);
  const error = sendPacket(state, lastDeviceId, {
    protocol: 'icmp',
    source: responder,
    destination: packet.source,
  });
  if (error.drop || error.lastDeviceId !== sourceId) return { outcome: 'timeout' };
  return { outcome, responder, linkCount: path.length - 1 };
}

export function sendProbe(state: NetworkState, query: ConnectionQuery): ProbeResult {
  const { failure, request, reply, isLossy } = testConnection(state, query);
  if (reply && !failure) {
    const linkCount = request.path.length - 1;
    const responder = query.destination;
    return { outcome: 'reply', responder, ttl: reply.remainingTtl, linkCount, isLossy };
  }
  const error = failure?.direction === 'request' ? ERROR_BY_REASON[failure.reason] : null;
  return error ? returnError(state, query.sourceId, request, error) : { outcome: 'timeout' };
}

/** Returns one result per TTL, until the destination or an unreachable error answers. */
export function traceRoute(
  state: NetworkState,
  query: { sourceId: string; destination: Ipv4Address; protocol: 'icmp' | 'udp' },
  maxHopCount: number,
): ProbeResult[] {
  const port = query.protocol === 'udp' ? TRACEROUTE_UDP_PORT : undefined;
  const hops: ProbeResult[] = [];
  for (let ttl = 1; ttl <= maxHopCount; ttl += 1) {
    const hop = sendProbe(state, { ...query, port, ttl });
    hops.push(hop);
    if (hop.outcome !== 'ttlExpired' && hop.outcome !== 'timeout') break;
  }
  return hops;
}
