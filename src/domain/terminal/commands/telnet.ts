import { sendProbe, type ProbeResult } from '../../network/probes';
import type { Command } from '../command';
import { resolveTarget } from '../probing';

const OUTCOME_TEXTS: Record<ProbeResult['outcome'], string> = {
  reply: 'Connected.',
  portUnreachable: 'Connect failed: Connection refused',
  timeout: 'Connect failed: Connection timed out',
  sendFailed: 'Connect failed: Network is unreachable',
  networkUnreachable: 'Connect failed: Network is unreachable',
  hostUnreachable: 'Connect failed: No route to host',
  ttlExpired: 'Connect failed: No route to host',
  prohibited: 'Connect failed: Packet filtered',
};

export const telnet: Command = {
  platforms: ['windows', 'linux'],
  summary: 'Test whether a TCP port is open',
  syntaxes: ['telnet <target> <port>'],
  run(invocation) {
    const { state, device, tokens } = invocation;
    const target = resolveTarget(invocation);
    if (target.address === null) return [`Could not resolve ${target.name}`];
    const port = Number(tokens.get('<port>'));
    const destination = target.address;
    const { outcome } = sendProbe(state, {
      sourceId: device.id,
      destination,
      protocol: 'tcp',
      port,
    });
    return [`Trying ${target.addressText} port ${port}...`, OUTCOME_TEXTS[outcome]];
  },
};
