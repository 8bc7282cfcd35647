import { countWhere } from '../../collections/arrays';
import { formatAddress } from '../../ipv4/address';
import type { ProbeResult } from '../../network/probes';
import type { Command } from '../command';
import {
  formatWindowsTarget,
  getRoundTripMs,
  resolveTarget,
  sendEchoRequests,
  WINDOWS_ERROR_TEXTS,
} from '../probing';

function formatResult(result: ProbeResult): string[] {
  if (result.outcome === 'timeout') return ['Request timed out.'];
  if (result.outcome === 'sendFailed') return ['PING: transmit failed. General failure.'];
  const prefix = `Reply from ${formatAddress(result.responder)}:`;
  if (result.outcome !== 'reply') return [prefix, `  ${WINDOWS_ERROR_TEXTS[result.outcome]}`];
  const roundTripMs = getRoundTripMs(result);
  const time = roundTripMs < 1 ? '<1' : `=${Math.round(roundTripMs)}`;
  return [`${prefix} time${time}ms TTL=${result.ttl}`];
}

export const windowsPing: Command = {
  platforms: ['windows'],
  summary: 'Test whether a host answers',
  syntaxes: ['ping <target>'],
  aliases: ['ping -n <count> <target>', 'ping <target> -n <count>'],
  run(invocation) {
    const target = resolveTarget(invocation);
    if (target.address === null) {
      return [
        'Ping request could not find host',
        `${target.name}.`,
        'Please check the name and try again.',
      ];
    }
    const results = sendEchoRequests(invocation, target.address, 4);
    // Windows counts an ICMP error as a received packet.
    const receivedCount = countWhere(results, (result) => 'responder' in result);
    const lostCount = results.length - receivedCount;
    return [
      `Pinging ${formatWindowsTarget(target)}`,
      'with 32 bytes of data:',
      ...results.flatMap(formatResult),
      '',
      `Ping statistics for ${target.addressText}:`,
      `  Sent = ${results.length}, Received = ${receivedCount},`,
      `  Lost = ${lostCount} (${Math.round((100 * lostCount) / results.length)}% loss)`,
    ];
  },
};
