import { createRange } from '../collections/arrays';
import { joinOctets, type Ipv4Address } from '../ipv4/address';
import { getSubnet, requireCidr, type Cidr } from '../ipv4/subnet';
import { drawElement, drawInteger, type Random } from '../random/random';

const PRIVATE_BLOCKS = ['10.0.0.0/8', '172.16.0.0/12', '192.168.0.0/16'].map(requireCidr);
const FIRST_MULTICAST_OCTET = 224;
/** The first octets of "this network", loopback and link-local addresses. */
const RESERVED_FIRST_OCTETS = [0, 127, 169];
const UNICAST_FIRST_OCTETS = createRange(FIRST_MULTICAST_OCTET).filter(
  (octet) => !RESERVED_FIRST_OCTETS.includes(octet),
);
const PRIVATE_PROBABILITY = 0.7;

export function drawHostAddress(cidr: Cidr, random: Random): Ipv4Address {
  const { firstHost, lastHost } = getSubnet(cidr);
  return drawInteger(firstHost, lastHost, random);
}

function drawUnicastBlock(random: Random): Cidr {
  if (random() < PRIVATE_PROBABILITY) return drawElement(PRIVATE_BLOCKS, random);
  const firstOctet = drawElement(UNICAST_FIRST_OCTETS, random);
  return { address: joinOctets([firstOctet, 0, 0, 0]), prefixLength: 8 };
}

/** Draws a private or public unicast address that is a usable host at `prefixLength`. */
export function drawHostCidr(prefixLength: number, random: Random): Cidr {
  const address = drawHostAddress(drawUnicastBlock(random), random);
  const { firstHost, lastHost } = getSubnet({ address, prefixLength });
  return { address: Math.min(Math.max(address, firstHost), lastHost), prefixLength };
}
