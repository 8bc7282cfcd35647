import { sortBy } from '../../collections/arrays';
import { formatAddress } from '../../ipv4/address';
import { formatCidr } from '../../ipv4/subnet';
import type { Route } from '../../network/routing';
import type { Command } from '../command';

function formatRoute({ destination, nextHop, interfaceName }: Route): string {
  return nextHop === null
    ? `${formatCidr(destination)} dev ${interfaceName} scope link`
    : `default via ${formatAddress(nextHop)} dev ${interfaceName}`;
}

export const ipRoute: Command = {
  platforms: ['linux'],
  summary: 'Routing table and default gateway',
  syntaxes: ['ip route'],
  aliases: ['ip route show'],
  run({ routes }) {
    if (routes.length === 0) return ['(no routes)'];
    return sortBy(routes, ({ destination }) => destination.prefixLength).map(formatRoute);
  },
};
