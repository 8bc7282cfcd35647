import { requireAddress, type Ipv4Address } from '../ipv4/address';
import { testConnection } from './connection';
import { listDnsRecords } from './devices';
import type { DnsRecord } from './network';
import { getDeviceState, type NetworkState } from './networkState';
import { DNS_PORT } from './packet';

export type DnsResult =
  | { outcome: 'answer'; name: string; address: Ipv4Address }
  | { outcome: 'nameError' | 'timeout' | 'refused' | 'noServer' };

function matchesQuestion({ name, address }: DnsRecord, question: string): boolean {
  return address === question || name === question.toLowerCase().replace(/\.$/, '');
}

/**
 * `question` is a name, or a dotted address for a reverse lookup. `server` defaults to the
 * client's configured DNS server.
 */
export function queryDns(
  state: NetworkState,
  clientId: string,
  question: string,
  server = getDeviceState(state, clientId).dnsServer,
): DnsResult {
  if (server === null) return { outcome: 'noServer' };
  const { failure, request } = testConnection(state, {
    sourceId: clientId,
    destination: server,
    protocol: 'udp',
    port: DNS_PORT,
  });
  if (failure) return { outcome: failure.reason === 'portClosed' ? 'refused' : 'timeout' };
  const { device } = getDeviceState(state, request.lastDeviceId);
  const record = listDnsRecords(device).find((candidate) => matchesQuestion(candidate, question));
  if (!record) return { outcome: 'nameError' };
  return { outcome: 'answer', name: record.name, address: requireAddress(record.address) };
}
