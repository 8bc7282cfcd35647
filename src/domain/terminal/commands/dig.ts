import { formatAddress, parseAddress } from '../../ipv4/address';
import { queryDns } from '../../network/dns';
import type { Command } from '../command';

const UNREACHABLE_LINE = ';; no servers could be reached';

export const dig: Command = {
  platforms: ['linux'],
  summary: 'Look up a name; add @server to ask it',
  syntaxes: ['dig <name>', 'dig <name> +short', 'dig <name> <@server>'],
  aliases: ['dig <@server> <name>', 'dig +short <name>', 'dig <name> a'],
  run({ state, device, dnsServer, tokens }) {
    const name = `${(tokens.get('<name>') ?? '').replace(/\.$/, '')}.`;
    const server = parseAddress(tokens.get('<@server>')?.slice(1) ?? '') ?? dnsServer;
    if (server === null) return [UNREACHABLE_LINE];
    const serverText = `${formatAddress(server)}#53`;
    const result = queryDns(state, device.id, name, server);
    if (result.outcome !== 'answer' && result.outcome !== 'nameError') {
      const cause = result.outcome === 'refused' ? 'connection refused' : 'timed out';
      return [`;; communications error to ${serverText}:`, `;;   ${cause}`, UNREACHABLE_LINE];
    }
    const answers = result.outcome === 'answer' ? [formatAddress(result.address)] : [];
    if (tokens.has('+short')) return answers;
    return [
      `;; status: ${answers.length > 0 ? 'NOERROR' : 'NXDOMAIN'}, ANSWER: ${answers.length}`,
      ';; QUESTION SECTION:',
      `;${name} IN A`,
      ...answers.flatMap((answer) => [';; ANSWER SECTION:', `${name} 300 IN A ${answer}`]),
      `;; SERVER: ${serverText} (UDP)`,
    ];
  },
};
