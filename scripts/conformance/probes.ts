import { formatAddress, requireAddress } from '../../src/domain/ipv4/address';
import type { NetworkState } from '../../src/domain/network/networkState';
import { sendProbe, traceRoute, type ProbeResult } from '../../src/domain/network/probes';
import { MAX_HOP_COUNT } from '../../src/domain/terminal/probing';
import { runInNamespace } from './namespaces';

/** `tracert` is traceroute with ICMP echo requests, as on Windows. */
export type Probe = { tool: 'ping' | 'traceroute' | 'tracert'; destination: string };

const TRACEROUTE_COMMAND = `traceroute -n -q 1 -w 1 -m ${MAX_HOP_COUNT}`;
const COMMANDS: Record<Probe['tool'], string> = {
  ping: 'ping -n -c 1 -W 1',
  traceroute: TRACEROUTE_COMMAND,
  tracert: `${TRACEROUTE_COMMAND} -I`,
};

const SEND_FAILURE_TEXT = 'Network is unreachable';

/** The words of iputils ping and the annotations of Linux traceroute. */
const OUTCOME_TEXTS: Record<ProbeResult['outcome'], { ping: string; annotation?: string }> = {
  reply: { ping: 'reply' },
  timeout: { ping: 'timeout' },
  sendFailed: { ping: SEND_FAILURE_TEXT },
  ttlExpired: { ping: 'Time to live exceeded' },
  portUnreachable: { ping: 'Destination Port Unreachable' },
  networkUnreachable: { ping: 'Destination Net Unreachable', annotation: ' !N' },
  hostUnreachable: { ping: 'Destination Host Unreachable', annotation: ' !H' },
  prohibited: { ping: 'Packet filtered', annotation: ' !X' },
};

function summarizeSimulatedPing(result: ProbeResult): string {
  const text = OUTCOME_TEXTS[result.outcome].ping;
  if (!('responder' in result)) return text;
  const ttlSuffix = result.outcome === 'reply' ? ` ttl=${result.ttl}` : '';
  return `${text} from ${formatAddress(result.responder)}${ttlSuffix}`;
}

function summarizeSimulatedHop(hop: ProbeResult): string {
  if (hop.outcome === 'sendFailed') return SEND_FAILURE_TEXT;
  if (hop.outcome === 'timeout') return '*';
  return formatAddress(hop.responder) + (OUTCOME_TEXTS[hop.outcome].annotation ?? '');
}

export function runSimulatorProbe(state: NetworkState, sourceId: string, probe: Probe): string {
  const protocol = probe.tool === 'traceroute' ? 'udp' : 'icmp';
  const query = { sourceId, destination: requireAddress(probe.destination), protocol } as const;
  if (probe.tool === 'ping') return summarizeSimulatedPing(sendProbe(state, query));
  return traceRoute(state, query, MAX_HOP_COUNT).map(summarizeSimulatedHop).join(', ');
}

/** Unrecognized output is returned whole, so that it counts as a disagreement. */
function summarizePingOutput(output: string): string {
  const reply = /bytes from (\S+): icmp_seq=1 (ttl=\d+)/.exec(output);
  if (reply) return `reply from ${reply[1]} ${reply[2]}`;
  const error = /From (\S+) icmp_seq=1 (.+)/.exec(output);
  if (error) return `${error[2]} from ${error[1]}`;
  return output.includes('1 packets transmitted, 0 received') ? 'timeout' : output;
}

function summarizeOutput({ tool }: Probe, output: string): string {
  if (output.includes(SEND_FAILURE_TEXT)) return SEND_FAILURE_TEXT;
  if (tool === 'ping') return summarizePingOutput(output);
  const hops = [...output.matchAll(/^ *\d+ +(\S+)(?: +\S+ ms( !\S+)?)?/gm)];
  return hops.map(([, responder, annotation = '']) => responder + annotation).join(', ') || output;
}

/** Runs the probes in parallel inside `namespace`. Each output line starts with its probe's index. */
export async function runKernelProbes(namespace: string, probes: Probe[]): Promise<string[]> {
  const commands = probes.map(
    ({ tool, destination }, index) =>
      `${COMMANDS[tool]} ${destination} 2>&1 | while read -r line; do echo "${index} $line"; done &`,
  );
  const lines = (await runInNamespace(namespace, [...commands, 'wait'])).split('\n');
  return probes.map((probe, index) => {
    const prefix = `${index} `;
    const probeLines = lines.filter((line) => line.startsWith(prefix));
    return summarizeOutput(probe, probeLines.map((line) => line.slice(prefix.length)).join('\n'));
  });
}
