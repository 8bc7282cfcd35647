import { requireAddress, type Ipv4Address } from '../ipv4/address';
import { clearHostBits } from '../ipv4/blocks';
import { containsAddress, requireCidr, type Cidr } from '../ipv4/subnet';
import type { StaticRoute } from './network';

export const DEFAULT_DESTINATION = '0.0.0.0/0';

type RouteCandidate = { destination: Cidr; distance: number; metric?: number };

/** A connected route has no `nextHop`. */
export type Route = RouteCandidate & { nextHop: Ipv4Address | null; interfaceName: string };

function compareRoutes(a: RouteCandidate, b: RouteCandidate): number {
  return (
    b.destination.prefixLength - a.destination.prefixLength ||
    a.distance - b.distance ||
    (a.metric ?? 0) - (b.metric ?? 0)
  );
}

/** Selects by longest prefix, then lowest administrative distance, then lowest metric. */
export function selectRoute<T extends RouteCandidate>(
  routes: readonly T[],
  address: Ipv4Address,
): T | null {
  let bestRoute: T | null = null;
  for (const route of routes) {
    if (!containsAddress(route.destination, address)) continue;
    if (!bestRoute || compareRoutes(route, bestRoute) < 0) bestRoute = route;
  }
  return bestRoute;
}

/** A static route is installed only while its next hop is in a connected subnet. */
export function buildRoutingTable(
  interfaces: readonly { name: string; isUp: boolean; cidr: Cidr | null }[],
  staticRoutes: readonly StaticRoute[],
): Route[] {
  const connectedRoutes = interfaces.flatMap(({ name, isUp, cidr }) =>
    isUp && cidr
      ? [{ destination: clearHostBits(cidr), distance: 0, nextHop: null, interfaceName: name }]
      : [],
  );
  const installedRoutes = staticRoutes.flatMap((route) => {
    const nextHop = requireAddress(route.nextHop);
    const interfaceName = selectRoute(connectedRoutes, nextHop)?.interfaceName;
    if (interfaceName === undefined) return [];
    const destination = clearHostBits(requireCidr(route.destination));
    return [{ destination, distance: route.distance ?? 1, nextHop, interfaceName }];
  });
  return [...connectedRoutes, ...installedRoutes];
}
