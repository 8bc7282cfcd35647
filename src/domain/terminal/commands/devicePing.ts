import { countWhere } from '../../collections/arrays';
import type { ProbeResult } from '../../network/probes';
import type { Command } from '../command';
import { resolveTarget, sendEchoRequests, UNRECOGNIZED_HOST_MESSAGE } from '../probing';

type LegendEntry = { symbol: string; meaning: string };

const NO_ARP_REPLY: LegendEntry = { symbol: '.', meaning: 'no ARP reply' };

const LEGEND: Record<ProbeResult['outcome'], LegendEntry> = {
  reply: { symbol: '!', meaning: 'reply' },
  timeout: { symbol: '.', meaning: 'timed out' },
  sendFailed: { symbol: '.', meaning: 'no route to the network' },
  networkUnreachable: { symbol: 'U', meaning: 'network unreachable' },
  hostUnreachable: { symbol: 'U', meaning: 'host unreachable' },
  portUnreachable: { symbol: 'U', meaning: 'port unreachable' },
  prohibited: { symbol: 'U', meaning: 'administratively prohibited' },
  ttlExpired: { symbol: '&', meaning: 'TTL expired' },
};

/** `U` needs an ICMP error from another device. The sender's own ARP failure prints a dot. */
function getLegendEntry(result: ProbeResult): LegendEntry {
  const isLocalArpFailure = result.outcome === 'hostUnreachable' && result.linkCount === 0;
  return isLocalArpFailure ? NO_ARP_REPLY : LEGEND[result.outcome];
}

export const devicePing: Command = {
  platforms: ['switch', 'router'],
  summary: 'Test whether a host answers',
  syntaxes: ['ping <target>'],
  run(invocation) {
    const target = resolveTarget(invocation);
    if (target.address === null) return [UNRECOGNIZED_HOST_MESSAGE];
    const results = sendEchoRequests(invocation, target.address, 5);
    const entries = results.map(getLegendEntry);
    const replyCount = countWhere(results, ({ outcome }) => outcome === 'reply');
    const successPercent = (100 * replyCount) / results.length;
    return [
      `Sending ${results.length} ICMP Echos to ${target.addressText}:`,
      entries.map(({ symbol }) => symbol).join(''),
      `Success rate is ${successPercent} percent (${replyCount}/${results.length})`,
      ...[...new Set(entries)].map(({ symbol, meaning }) => `  ${symbol} = ${meaning}`),
    ];
  },
};
