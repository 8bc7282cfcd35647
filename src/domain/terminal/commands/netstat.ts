import { formatAddress } from '../../ipv4/address';
import { listListeningPorts, testConnection } from '../../network/connection';
import { queryDns } from '../../network/dns';
import { EPHEMERAL_PORT } from '../../network/packet';
import type { Command, Invocation } from '../command';
import { formatTable } from '../layout';

/** A session has no socket when its name does not resolve, it has no route, or it is refused. */
function listSessionRows({ state, device }: Invocation): string[][] {
  const sessions = device.kind === 'host' ? (device.tcpSessions ?? []) : [];
  return sessions.flatMap(({ name, port }, index) => {
    const lookup = queryDns(state, device.id, name);
    if (lookup.outcome !== 'answer') return [];
    const destination = lookup.address;
    const { failure } = testConnection(state, {
      sourceId: device.id,
      destination,
      protocol: 'tcp',
      port,
    });
    const hasNoRoute = failure?.reason === 'noRoute' && failure.deviceId === device.id;
    if (hasNoRoute || failure?.reason === 'portClosed') return [];
    const foreign = `${formatAddress(destination)}:${port}`;
    return [[`TCP :${EPHEMERAL_PORT + index}`, foreign, failure ? 'SYN_SENT' : 'ESTABLISHED']];
  });
}

function listListenerRows({ device }: Invocation): string[][] {
  const listenState = device.kind === 'host' && device.os === 'windows' ? 'LISTENING' : 'LISTEN';
  return [
    ...listListeningPorts(device, 'tcp').map((port) => [`TCP :${port}`, '*:*', listenState]),
    ...listListeningPorts(device, 'udp').map((port) => [`UDP :${port}`, '*:*', '']),
  ];
}

const LISTENER_OPTIONS = ['-a', '-an', '-na', '-ano'];

export const netstat: Command = {
  platforms: ['windows', 'linux'],
  summary: 'Connections; -a adds listening ports',
  syntaxes: ['netstat', 'netstat -a'],
  aliases: ['netstat -n', 'netstat -an', 'netstat -na', 'netstat -ano'],
  run(invocation) {
    const includesListeners = LISTENER_OPTIONS.some((option) => invocation.tokens.has(option));
    const rows = [
      ...(includesListeners ? listListenerRows(invocation) : []),
      ...listSessionRows(invocation),
    ];
    return ['Active Connections', ...formatTable(['Local', 'Foreign Address', 'State'], rows)];
  },
};
