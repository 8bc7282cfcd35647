import { getElement } from '../collections/arrays';
import type {
  AclRule,
  Host,
  Network,
  Router,
  RouterInterface,
  StaticRoute,
  Switch,
  SwitchPort,
} from '../network/network';
import { DNS_PORT } from '../network/packet';
import { DEFAULT_DESTINATION } from '../network/routing';
import { drawElement, type Random } from '../random/random';
import type { TopologyNode } from '../topology/topology';
import {
  appendPrefixLength,
  getHostAddress,
  removePrefixLength,
  type AddressPlan,
  type Segment,
  type Transit,
} from './addressPlan';
import { INTERNET_SERVICE, type Service } from './services';

/** What differs between topologies. `assembleSite` derives the rest. */
export type SiteDesign = {
  name: string;
  network: Network;
  /** Desktops and laptops are the clients, whose users report faults. */
  nodes: (TopologyNode & { role: string })[];
  zones: { segment: Segment; hostIds: string[] }[];
  dnsServerId: string;
  /** Every client must reach every service, except those in `blocked`. */
  services: Service[];
  blocked?: { segment: Segment; services: Service[] };
};

export type SiteFactory = (plan: AddressPlan, random: Random) => SiteDesign;

const SPARE_PORT = {};

/** `addressIndex` must be unique among the hosts of `segment`. */
export function createHost(
  id: string,
  segment: Segment,
  addressIndex: number,
  os?: Host['os'],
): Host {
  const address = getElement(segment.staticAddresses, addressIndex);
  const { subnet, gateway } = segment;
  return { kind: 'host', id, os, address: appendPrefixLength(address, subnet), gateway };
}

/** Draws the operating system, and either DHCP or a static address. */
export function drawClient(
  id: string,
  segment: Segment,
  addressIndex: number,
  random: Random,
): Host {
  const os = drawElement(['windows', 'windows', 'linux'] as const, random);
  const dhcpClient: Host = { kind: 'host', id, os, address: 'dhcp' };
  return drawElement([dhcpClient, createHost(id, segment, addressIndex, os)], random);
}

/** Numbers `ports` from Gi0/1 and adds a spare. The first segment is the management VLAN. */
export function createSwitch(
  switchNumber: 1 | 2,
  segments: [Segment, ...Segment[]],
  ports: Omit<SwitchPort, 'name'>[],
): Switch {
  const [{ vlan, subnet, gateway }] = segments;
  const address = appendPrefixLength(getHostAddress(subnet, switchNumber + 1), subnet);
  return {
    kind: 'switch',
    id: `SW${switchNumber}`,
    vlans: segments
      .map((segment) => ({ id: segment.vlan, name: segment.name.toUpperCase() }))
      .sort((a, b) => a.id - b.id),
    management: { vlan, address, gateway },
    ports: [...ports, SPARE_PORT].map((port, index) => ({ name: `Gi0/${index + 1}`, ...port })),
  };
}

export function createAccessPorts(
  { vlan }: Segment,
  portCount: number,
): Omit<SwitchPort, 'name'>[] {
  return Array.from({ length: portCount }, () => ({ vlan }));
}

export function createTrunkPort(segments: Segment[]): Omit<SwitchPort, 'name'> {
  return { trunkVlans: segments.map(({ vlan }) => vlan).sort((a, b) => a - b) };
}

export function createGateway(name: string, { gateway, subnet }: Segment): RouterInterface {
  return { name, address: appendPrefixLength(gateway, subnet) };
}

export function createSubinterface(segment: Segment): RouterInterface {
  return createGateway(`Gi0/0.${segment.vlan}`, segment);
}

export function createTransitEnd(
  name: string,
  transit: Transit,
  end: 'upstream' | 'downstream',
): RouterInterface {
  return { name, address: appendPrefixLength(transit[end], transit.subnet) };
}

export function createDefaultRoute(nextHop: string): StaticRoute {
  return { destination: DEFAULT_DESTINATION, nextHop };
}

/** The loopback is the public web server. Routes to `siteSubnets` substitute for NAT. */
export function createProvider(transit: Transit, siteSubnets: { subnet: string }[]): Router {
  return {
    kind: 'router',
    id: INTERNET_SERVICE.targetId,
    interfaces: [
      { name: 'Lo0', address: '198.51.100.80/32' },
      createTransitEnd('Gi0/0', transit, 'upstream'),
    ],
    routes: siteSubnets.map(({ subnet }) => ({ destination: subnet, nextHop: transit.downstream })),
  };
}

export function createAclRule(
  action: AclRule['action'],
  protocol: AclRule['protocol'],
  destination: string,
  port?: number,
): AclRule {
  return { action, protocol, source: 'any', destination, port };
}

export function getHostOperand(host: Host): string {
  return `${removePrefixLength(host.address)}/32`;
}

export function createDnsPermitRule(dnsServer: Host): AclRule {
  return createAclRule('permit', 'udp', getHostOperand(dnsServer), DNS_PORT);
}
