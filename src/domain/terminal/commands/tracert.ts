import { formatAddress } from '../../ipv4/address';
import type { ProbeResult } from '../../network/probes';
import type { Command } from '../command';
import {
  formatWindowsTarget,
  getRoundTripMs,
  MAX_HOP_COUNT,
  resolveTarget,
  traceHops,
  WINDOWS_ERROR_TEXTS,
} from '../probing';

function formatHop(hop: ProbeResult, index: number): string[] {
  const hopNumber = String(index + 1).padStart(2);
  if (hop.outcome === 'sendFailed') return [`${hopNumber}  Transmit error: General failure.`];
  if (hop.outcome === 'timeout') return [`${hopNumber}${'   *  '.repeat(3)}  Request timed out.`];
  const responder = formatAddress(hop.responder);
  if (hop.outcome !== 'reply' && hop.outcome !== 'ttlExpired') {
    return [`${hopNumber}  ${responder} reports:`, `    ${WINDOWS_ERROR_TEXTS[hop.outcome]}`];
  }
  const roundTripMs = getRoundTripMs(hop);
  const time = `${roundTripMs < 1 ? '<1' : Math.round(roundTripMs)} ms`.padStart(6);
  return [`${hopNumber}${time.repeat(3)}  ${responder}`];
}

export const tracert: Command = {
  platforms: ['windows'],
  summary: 'List the routers on the way to a host',
  syntaxes: ['tracert <target>'],
  aliases: ['tracert -d <target>'],
  run(invocation) {
    const target = resolveTarget(invocation);
    if (target.address === null) return ['Unable to resolve target system name', `${target.name}.`];
    return [
      `Tracing route to ${formatWindowsTarget(target)}`,
      `over a maximum of ${MAX_HOP_COUNT} hops:`,
      ...traceHops(invocation, target.address, 'icmp').flatMap(formatHop),
      'Trace complete.',
    ];
  },
};
