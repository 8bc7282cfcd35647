import { sortBy } from '../../collections/arrays';
import { formatAddress, parseAddress, type Ipv4Address } from '../../ipv4/address';
import { formatCidr } from '../../ipv4/subnet';
import { selectRoute, type Route } from '../../network/routing';
import type { Command } from '../command';

function isDefaultRoute({ destination }: Route): boolean {
  return destination.prefixLength === 0;
}

function formatRoute(route: Route): string {
  const { destination, distance, nextHop, interfaceName } = route;
  if (nextHop === null) return `C  ${formatCidr(destination)} is connected, ${interfaceName}`;
  const code = isDefaultRoute(route) ? 'S*' : 'S ';
  return `${code} ${formatCidr(destination)} [${distance}/0] via ${formatAddress(nextHop)}`;
}

function formatLastResort(routes: Route[]): string {
  const nextHop = selectRoute(routes.filter(isDefaultRoute), 0)?.nextHop;
  return `Gateway of last resort is ${nextHop ? formatAddress(nextHop) : 'not set'}`;
}

function formatLookup(routes: Route[], address: Ipv4Address): string[] {
  const route = selectRoute(routes, address);
  if (!route || isDefaultRoute(route)) return ['% Network not in table', formatLastResort(routes)];
  return [`Routing entry for ${formatCidr(route.destination)}`, formatRoute(route)];
}

export const showRoute: Command = {
  platforms: ['switch', 'router'],
  summary: 'Routing table, or one address’s route',
  syntaxes: ['show route', 'show route <address>', 'show ip route', 'show ip route <address>'],
  run({ routes, tokens }) {
    const address = parseAddress(tokens.get('<address>') ?? '');
    if (address !== null) return formatLookup(routes, address);
    return [
      'Codes: C connected, S static, * default',
      formatLastResort(routes),
      '',
      ...sortBy(routes, ({ destination }) => destination.address).map(formatRoute),
    ];
  },
};
