import { formatAddress, splitOctets, type Ipv4Address } from '../ipv4/address';
import { getBoundaryOctet } from '../ipv4/blocks';
import { formatCidr, getSubnet, hasBroadcastAddress, type Cidr } from '../ipv4/subnet';
import { drawInteger, type Random } from '../random/random';
import { formatCount, formatInteger } from '../text/format';
import { drawHostCidr } from './drawAddress';
import { formatCode, formatPowerOfTwo } from './notation';

const HARDEST_MIN_PREFIX_LENGTH = 8;
/** The share of /31 and /32 problems at the hardest level. */
const NO_BROADCAST_PROBABILITY = 1 / 12;

export type SubnetProblem = { itemKey: string; cidr: Cidr };

export function generateSubnetProblem(minPrefixLength: number, random: Random): SubnetProblem {
  const hasNoBroadcast =
    minPrefixLength === HARDEST_MIN_PREFIX_LENGTH && random() < NO_BROADCAST_PROBABILITY;
  const prefixLength = hasNoBroadcast
    ? drawInteger(31, 32, random)
    : drawInteger(minPrefixLength, 30, random);
  const cidr = drawHostCidr(prefixLength, random);
  return { itemKey: formatCidr(cidr), cidr };
}

function listBlockSteps(cidr: Cidr): string[] {
  const { index, value, hostBitCount, blockSize, blockStart } = getBoundaryOctet(cidr);
  const bits = `${formatCount(hostBitCount, 'host bit')}${index < 3 ? ' in this octet' : ''}`;
  return [
    `${bits} ${hostBitCount === 1 ? 'makes' : 'make'} a block of ${formatPowerOfTwo(hostBitCount)} = **${blockSize}**.`,
    `${value} falls in the block that starts at **${blockStart}**.`,
  ];
}

function listNoBroadcastSteps(cidr: Cidr): string[] {
  const { blockStart } = getBoundaryOctet(cidr);
  return cidr.prefixLength === 31
    ? [
        'A /31 is a point-to-point link, so it has no broadcast address.',
        `Both **${blockStart}** and **${blockStart + 1}** are usable, so **2** hosts.`,
      ]
    : [
        'A /32 is a single address, so it has no broadcast address.',
        `Only **${blockStart}** is usable, so **1** host.`,
      ];
}

function listLastOctetSteps(cidr: Cidr): string[] {
  const { blockSize, blockStart } = getBoundaryOctet(cidr);
  const { broadcast, hostCount } = getSubnet(cidr);
  const blockEnd = splitOctets(broadcast)[3];
  return [
    `Broadcast is ${blockStart} + ${blockSize} − 1 = **${blockEnd}**.`,
    `Usable: **${blockStart + 1}** to **${blockEnd - 1}**, so ${blockSize} − 2 = **${hostCount}** hosts.`,
  ];
}

function listMultiOctetSteps(cidr: Cidr): string[] {
  const { blockSize, blockStart } = getBoundaryOctet(cidr);
  const { network, broadcast, firstHost, lastHost, hostCount } = getSubnet(cidr);
  const hostBitCount = 32 - cidr.prefixLength;
  const formatAsCode = (address: Ipv4Address) => formatCode(formatAddress(address));
  return [
    `Fill the rest with 0 for the network: ${formatAsCode(network)}.`,
    `The block ends at ${blockStart} + ${blockSize} − 1 = **${blockStart + blockSize - 1}**. Fill the rest with 255 for the broadcast: ${formatAsCode(broadcast)}.`,
    `Usable: ${formatAsCode(firstHost)} to ${formatAsCode(lastHost)}.`,
    `${hostBitCount} host bits in all, so ${formatPowerOfTwo(hostBitCount)} − 2 = **${formatInteger(hostCount)}** hosts.`,
  ];
}

/** The steps hold `RichText` markup. */
export function listSolutionSteps(cidr: Cidr): string[] {
  const blockSteps = listBlockSteps(cidr);
  if (!hasBroadcastAddress(cidr.prefixLength))
    return [...blockSteps, ...listNoBroadcastSteps(cidr)];
  if (cidr.prefixLength >= 24) return [...blockSteps, ...listLastOctetSteps(cidr)];
  return [...blockSteps, ...listMultiOctetSteps(cidr)];
}
