import { formatAddress, type Ipv4Address } from '../ipv4/address';
import type { DnsResult } from '../network/dns';
import { DNS_PORT } from '../network/packet';

// On Linux, `dig` and `nslookup` are both BIND tools and print the same errors.
export const NO_SERVERS_LINE = ';; no servers could be reached';

export function formatServerSocket(server: Ipv4Address): string {
  return `${formatAddress(server)}#${DNS_PORT}`;
}

/** Returns null when `server` responded. */
export function findCommunicationsError(
  server: Ipv4Address,
  { outcome }: DnsResult,
): string[] | null {
  if (outcome === 'answer' || outcome === 'nameError') return null;
  return [
    `;; communications error to ${formatServerSocket(server)}:`,
    `;;   ${outcome === 'refused' ? 'connection refused' : 'timed out'}`,
    NO_SERVERS_LINE,
  ];
}
