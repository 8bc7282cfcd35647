import { formatAddress, parseAddress } from '../../ipv4/address';
import { queryDns, type DnsResult } from '../../network/dns';
import type { Command } from '../command';

function formatResult(result: DnsResult, question: string): string[] {
  switch (result.outcome) {
    case 'answer':
      return [`Name:    ${result.name}`, `Address: ${formatAddress(result.address)}`];
    case 'nameError':
      return [`*** Can't find ${question}:`, '    Non-existent domain'];
    case 'refused':
      return [`*** Can't find ${question}:`, '    No response from server'];
    default:
      return ['DNS request timed out.', '    timeout was 2 seconds.'];
  }
}

export const windowsNslookup: Command = {
  platforms: ['windows'],
  summary: 'Look up a name; add a server to ask it',
  syntaxes: ['nslookup <name>', 'nslookup <name> <address>'],
  run({ state, device, dnsServer, tokens }) {
    const question = tokens.get('<name>') ?? '';
    const server = parseAddress(tokens.get('<address>') ?? '') ?? dnsServer;
    if (server === null) return ['*** Default servers are not available'];
    const serverLookup = queryDns(state, device.id, formatAddress(server), server);
    return [
      `Server:  ${serverLookup.outcome === 'answer' ? serverLookup.name : 'UnKnown'}`,
      `Address: ${formatAddress(server)}`,
      '',
      ...formatResult(queryDns(state, device.id, question, server), question),
    ];
  },
};
