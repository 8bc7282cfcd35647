import { formatAddress, parseAddress } from '../../ipv4/address';
import { queryDns } from '../../network/dns';
import { findCommunicationsError, formatServerSocket, NO_SERVERS_LINE } from '../bindOutput';
import type { Command } from '../command';

export const dig: Command = {
  platforms: ['linux'],
  summary: 'Look up a name; add @server to ask it',
  syntaxes: ['dig <name>', 'dig <name> +short', 'dig <name> <@server>'],
  aliases: ['dig <@server> <name>', 'dig +short <name>', 'dig <name> a'],
  run({ state, device, dnsServer, tokens }) {
    const name = `${(tokens.get('<name>') ?? '').replace(/\.$/, '')}.`;
    const server = parseAddress(tokens.get('<@server>')?.slice(1) ?? '') ?? dnsServer;
    if (server === null) return [NO_SERVERS_LINE];
    const result = queryDns(state, device.id, name, server);
    const errorLines = findCommunicationsError(server, result);
    if (errorLines) return errorLines;
    const answers = result.outcome === 'answer' ? [formatAddress(result.address)] : [];
    if (tokens.has('+short')) return answers;
    return [
      `;; status: ${answers.length > 0 ? 'NOERROR' : 'NXDOMAIN'}, ANSWER: ${answers.length}`,
      ';; QUESTION SECTION:',
      `;${name} IN A`,
      ...answers.flatMap((answer) => [';; ANSWER SECTION:', `${name} 300 IN A ${answer}`]),
      `;; SERVER: ${formatServerSocket(server)} (UDP)`,
    ];
  },
};
