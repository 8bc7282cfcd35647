import { createRange } from '../collections/arrays';
import { formatAddress, parseAddress, type Ipv4Address } from '../ipv4/address';
import { queryDns } from '../network/dns';
import { sendProbe, traceRoute, type ProbeError, type ProbeResult } from '../network/probes';
import type { Invocation } from './command';

/** Real tools try 30 hops; a lab path has at most 4, and 8 shows a loop on one screen. */
export const MAX_HOP_COUNT = 8;

const ROUND_TRIP_MS_PER_LINK = 0.35;
const LOCAL_ROUND_TRIP_MS = 0.1;

export const UNRECOGNIZED_HOST_MESSAGE = '% Unrecognized host or address.';

/** Windows reports an ACL denial (ICMP type 3, code 13) as an unreachable network. */
export const WINDOWS_ERROR_TEXTS: Record<ProbeError, string> = {
  networkUnreachable: 'Destination net unreachable.',
  prohibited: 'Destination net unreachable.',
  hostUnreachable: 'Destination host unreachable.',
  portUnreachable: 'Destination port unreachable.',
  ttlExpired: 'TTL expired in transit.',
};

/** `name` is null when an address was typed. */
type ResolvedTarget = { address: Ipv4Address; addressText: string; name: string | null };
type UnresolvedTarget = { address: null; name: string; isNameError: boolean };

export function resolveTarget({
  state,
  device,
  tokens,
}: Invocation): ResolvedTarget | UnresolvedTarget {
  const name = tokens.get('<target>') ?? '';
  const address = parseAddress(name === 'localhost' ? '127.0.0.1' : name);
  if (address !== null) return { address, addressText: formatAddress(address), name: null };
  const result = queryDns(state, device.id, name);
  return result.outcome === 'answer'
    ? { address: result.address, addressText: formatAddress(result.address), name }
    : { address: null, name, isNameError: result.outcome === 'nameError' };
}

export function formatWindowsTarget({ name, addressText }: ResolvedTarget): string {
  return name === null ? addressText : `${name} [${addressText}]`;
}

export function formatResolverError({ name, isNameError }: UnresolvedTarget): string[] {
  return [
    `${name}:`,
    isNameError ? '  Name or service not known' : '  Temporary failure in name resolution',
  ];
}

/** A path with a duplex mismatch loses every second echo. */
export function sendEchoRequests(
  { state, device, tokens }: Invocation,
  destination: Ipv4Address,
  defaultCount: number,
): ProbeResult[] {
  const result = sendProbe(state, { sourceId: device.id, destination, protocol: 'icmp' });
  const isLossy = result.outcome === 'reply' && result.isLossy;
  return createRange(Number(tokens.get('<count>') ?? defaultCount)).map((index) =>
    isLossy && index % 2 === 1 ? { outcome: 'timeout' } : result,
  );
}

export function traceHops(
  { state, device }: Invocation,
  destination: Ipv4Address,
  protocol: 'icmp' | 'udp',
): ProbeResult[] {
  return traceRoute(state, { sourceId: device.id, destination, protocol }, MAX_HOP_COUNT);
}

export function getRoundTripMs({ linkCount }: { linkCount: number }): number {
  return LOCAL_ROUND_TRIP_MS + linkCount * ROUND_TRIP_MS_PER_LINK;
}
