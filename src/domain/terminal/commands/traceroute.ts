import { formatAddress } from '../../ipv4/address';
import type { ProbeResult } from '../../network/probes';
import type { Command } from '../command';
import {
  formatResolverError,
  getRoundTripMs,
  MAX_HOP_COUNT,
  resolveTarget,
  traceHops,
  UNRECOGNIZED_HOST_MESSAGE,
} from '../probing';

const ANNOTATIONS: Partial<Record<ProbeResult['outcome'], string>> = {
  networkUnreachable: '!N (no route)',
  hostUnreachable: '!H (no host)',
  prohibited: '!X (filtered)',
};

function formatHop(hop: ProbeResult, index: number): string {
  if (hop.outcome === 'sendFailed') return 'connect: Network is unreachable';
  const hopNumber = String(index + 1).padStart(2);
  if (hop.outcome === 'timeout') return `${hopNumber}  * * *`;
  const time = `${getRoundTripMs(hop).toFixed(2)} ms`;
  return `${hopNumber}  ${formatAddress(hop.responder)}  ${time} ${ANNOTATIONS[hop.outcome] ?? ''}`;
}

export const traceroute: Command = {
  platforms: ['linux', 'switch', 'router'],
  summary: 'List the routers on the way to a host',
  syntaxes: ['traceroute <target>'],
  aliases: ['traceroute -n <target>'],
  run(invocation) {
    const target = resolveTarget(invocation);
    if (target.address === null) {
      const isHost = invocation.device.kind === 'host';
      return isHost ? formatResolverError(target) : [UNRECOGNIZED_HOST_MESSAGE];
    }
    return [
      `traceroute to ${target.addressText}, ${MAX_HOP_COUNT} hops max`,
      ...traceHops(invocation, target.address, 'udp').map(formatHop),
    ];
  },
};
