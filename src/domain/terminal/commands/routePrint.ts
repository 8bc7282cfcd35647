import { formatAddress } from '../../ipv4/address';
import { formatCidr } from '../../ipv4/subnet';
import type { Command } from '../command';
import { formatTable } from '../layout';

export const routePrint: Command = {
  platforms: ['windows'],
  summary: 'Routing table',
  syntaxes: ['route print', 'netstat -r'],
  aliases: ['netstat -rn'],
  run({ routes }) {
    const rows = routes.map(({ destination, nextHop }) => [
      formatCidr(destination),
      nextHop === null ? 'On-link' : formatAddress(nextHop),
    ]);
    return ['IPv4 Route Table', ...formatTable(['Network Destination', 'Gateway'], rows)];
  },
};
