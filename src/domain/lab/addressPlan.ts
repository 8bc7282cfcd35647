import { getElement } from '../collections/arrays';
import { formatAddress, requireAddress } from '../ipv4/address';
import { getHostCount, getSubnet, requireCidr } from '../ipv4/subnet';
import type { DhcpScope } from '../network/network';
import { drawElement, drawInteger, shuffleElements, type Random } from '../random/random';

/** Host numbers in every segment. Switches take 2 and 3, and the gateway the first or the last. */
const UNUSED_HOST_NUMBERS = [4, 5, 6];
export const STALE_HOST_NUMBER = 7;
const STATIC_HOST_NUMBERS = [9, 10, 11, 12, 13, 14];
const FIRST_POOL_HOST_NUMBER = 16;

/** The static hosts fill one /29 that excludes the gateway. */
export const STATIC_BLOCK_PREFIX_LENGTH = 29;
export const SITE_PREFIX_LENGTH = 16;

/** A VLAN and its subnet. */
export type Segment = {
  name: string;
  vlan: number;
  subnet: string;
  gateway: string;
  staticAddresses: string[];
  unusedAddress: string;
  scope: DhcpScope;
};

/** A link between two routers. The upstream end is nearer to the provider. */
export type Transit = { subnet: string; upstream: string; downstream: string };

export type AddressPlan = {
  staff: Segment;
  servers: Segment;
  guests: Segment;
  facility: Segment;
  transits: [Transit, Transit];
  providerTransit: Transit;
};

export function getHostAddress(subnet: string, hostNumber: number): string {
  return formatAddress(getSubnet(requireCidr(subnet)).network + hostNumber);
}

export function offsetAddress(address: string, offset: number): string {
  return formatAddress(requireAddress(address) + offset);
}

export function appendPrefixLength(address: string, subnet: string): string {
  return `${address}/${requireCidr(subnet).prefixLength}`;
}

export function removePrefixLength(cidr: string): string {
  return formatAddress(requireCidr(cidr).address);
}

function drawSegment(name: string, sitePrefix: string, vlan: number, random: Random): Segment {
  const prefixLength = drawInteger(24, 27, random);
  const subnet = `${sitePrefix}.${vlan}.0/${prefixLength}`;
  const hostCount = getHostCount(prefixLength);
  const toAddress = (hostNumber: number) => getHostAddress(subnet, hostNumber);
  const gateway = toAddress(drawElement([1, 1, hostCount], random));
  const poolSize = hostCount - FIRST_POOL_HOST_NUMBER;
  return {
    name,
    vlan,
    subnet,
    gateway,
    staticAddresses: shuffleElements(STATIC_HOST_NUMBERS, random).map(toAddress),
    unusedAddress: toAddress(drawElement(UNUSED_HOST_NUMBERS, random)),
    scope: {
      subnet,
      gateway,
      firstAddress: toAddress(FIRST_POOL_HOST_NUMBER),
      lastAddress: toAddress(hostCount - 1),
      otherClientCount: drawInteger(Math.ceil(poolSize / 3), Math.floor(poolSize / 2), random),
    },
  };
}

function createTransit(subnet: string): Transit {
  return { subnet, upstream: getHostAddress(subnet, 1), downstream: getHostAddress(subnet, 2) };
}

export function drawAddressPlan(random: Random): AddressPlan {
  // A one-digit second octet lets two zone labels fit side by side on a 320 pt screen.
  const sitePrefix = `10.${drawInteger(1, 9, random)}`;
  const vlans = shuffleElements([10, 20, 30, 40, 50, 60], random);
  return {
    staff: drawSegment('Staff', sitePrefix, getElement(vlans, 0), random),
    servers: drawSegment('Servers', sitePrefix, getElement(vlans, 1), random),
    guests: drawSegment('Guests', sitePrefix, getElement(vlans, 2), random),
    facility: drawSegment('Facility', sitePrefix, getElement(vlans, 3), random),
    transits: [createTransit(`${sitePrefix}.1.0/29`), createTransit(`${sitePrefix}.2.0/29`)],
    providerTransit: createTransit(`203.0.113.${8 * drawInteger(0, 11, random)}/29`),
  };
}
