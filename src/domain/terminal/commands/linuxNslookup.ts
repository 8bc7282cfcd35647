import { formatAddress, parseAddress } from '../../ipv4/address';
import { queryDns } from '../../network/dns';
import { findCommunicationsError, formatServerSocket, NO_SERVERS_LINE } from '../bindOutput';
import type { Command } from '../command';

export const linuxNslookup: Command = {
  platforms: ['linux'],
  summary: 'Look up a name; add a server to ask it',
  syntaxes: ['nslookup <name>', 'nslookup <name> <address>'],
  run({ state, device, dnsServer, tokens }) {
    const question = tokens.get('<name>') ?? '';
    const server = parseAddress(tokens.get('<address>') ?? '') ?? dnsServer;
    if (server === null) return [NO_SERVERS_LINE];
    const result = queryDns(state, device.id, question, server);
    const errorLines = findCommunicationsError(server, result);
    if (errorLines) return errorLines;
    return [
      `Server:  ${formatAddress(server)}`,
      `Address: ${formatServerSocket(server)}`,
      '',
      ...(result.outcome === 'answer'
        ? [`Name:    ${result.name}`, `Address: ${formatAddress(result.address)}`]
        : [`** server can't find ${question}: NXDOMAIN`]),
    ];
  },
};
