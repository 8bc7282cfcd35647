import { countWhere } from '../../collections/arrays';
import { formatAddress } from '../../ipv4/address';
import type { ProbeError, ProbeResult } from '../../network/probes';
import type { Command } from '../command';
import { formatResolverError, getRoundTripMs, resolveTarget, sendEchoRequests } from '../probing';

const ERROR_TEXTS: Record<ProbeError, string> = {
  networkUnreachable: 'Destination Net Unreachable',
  hostUnreachable: 'Destination Host Unreachable',
  portUnreachable: 'Destination Port Unreachable',
  prohibited: 'Packet filtered',
  ttlExpired: 'Time to live exceeded',
};

function formatResult(result: ProbeResult, index: number): string[] {
  if (!('responder' in result)) return [];
  const responder = formatAddress(result.responder);
  const sequence = `icmp_seq=${index + 1}`;
  if (result.outcome !== 'reply') {
    return [`From ${responder} ${sequence}`, `  ${ERROR_TEXTS[result.outcome]}`];
  }
  const time = getRoundTripMs(result).toFixed(2);
  return [`64 bytes from ${responder}:`, `  ${sequence} ttl=${result.ttl} time=${time} ms`];
}

export const linuxPing: Command = {
  platforms: ['linux'],
  summary: 'Test whether a host answers',
  syntaxes: ['ping <target>'],
  aliases: ['ping -c <count> <target>', 'ping <target> -c <count>'],
  run(invocation) {
    const target = resolveTarget(invocation);
    if (target.address === null) return formatResolverError(target);
    const results = sendEchoRequests(invocation, target.address, 4);
    if (results[0]?.outcome === 'sendFailed') return ['ping: connect: Network is unreachable'];
    const receivedCount = countWhere(results, ({ outcome }) => outcome === 'reply');
    const errorCount = countWhere(results, (result) => 'responder' in result) - receivedCount;
    const lossPercent = Math.round(100 - (100 * receivedCount) / results.length);
    return [
      `PING ${target.name ?? target.addressText} (${target.addressText})`,
      ...results.flatMap(formatResult),
      '',
      `--- ${target.addressText} ping statistics ---`,
      `${results.length} packets transmitted, ${receivedCount} received,`,
      `${errorCount > 0 ? `+${errorCount} errors, ` : ''}${lossPercent}% packet loss`,
    ];
  },
};
