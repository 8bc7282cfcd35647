import type { Ipv4Address } from '../ipv4/address';
import { getBoundaryOctet } from '../ipv4/blocks';
import type { AddressRange } from '../ipv4/range';
import {
  getBlockSize,
  getSubnet,
  hasBroadcastAddress,
  type Cidr,
  type Subnet,
} from '../ipv4/subnet';

/** An incorrect value, and the mistake that usually produces it. The first match applies. */
type Mistake = readonly [value: number, message: string];

function findMessage(mistakes: readonly Mistake[], answer: number): string | undefined {
  return mistakes.find(([value]) => value === answer)?.[1];
}

/** The values of `field` for a prefix that is off by one bit, or assumed to be /24. */
function listPrefixMistakes(cidr: Cidr, field: keyof Subnet): Mistake[] {
  return [cidr.prefixLength - 1, cidr.prefixLength + 1, 24]
    .filter(hasBroadcastAddress)
    .map((prefixLength) => [
      getSubnet({ ...cidr, prefixLength })[field],
      `Your answer is for a /${prefixLength}.`,
    ]);
}

function describeAllUsable({ prefixLength }: Cidr): string {
  return `A /${prefixLength} reserves no network or broadcast address.`;
}

export function describeNetworkMistake(cidr: Cidr, answer: Ipv4Address): string {
  const { network, broadcast, firstHost } = getSubnet(cidr);
  const mistakes: Mistake[] = [
    [cidr.address, 'You gave the host’s own address.'],
    [firstHost, 'You gave the first usable host.'],
    [broadcast, 'You gave the end of the block.'],
    [broadcast + 1, 'You gave the next network.'],
    [network - getBlockSize(cidr.prefixLength), 'You gave the previous network.'],
    ...listPrefixMistakes(cidr, 'network'),
  ];
  return findMessage(mistakes, answer) ?? 'Keep the network bits and set every host bit to 0.';
}

export function describeBroadcastMistake(cidr: Cidr, answer: Ipv4Address): string {
  if (!hasBroadcastAddress(cidr.prefixLength)) {
    return `A /${cidr.prefixLength} has no broadcast: give its last address or leave this empty.`;
  }
  const { network, broadcast, lastHost } = getSubnet(cidr);
  const mistakes: Mistake[] = [
    [broadcast + 1, 'You gave the next network.'],
    [lastHost, 'You gave the last usable host.'],
    [network, 'You gave the network address.'],
    ...listPrefixMistakes(cidr, 'broadcast'),
  ];
  return findMessage(mistakes, answer) ?? 'Keep the network bits and set every host bit to 1.';
}

export function describeRangeMistake(cidr: Cidr, { first, last }: AddressRange): string {
  const { network, broadcast } = getSubnet(cidr);
  if (first > last) return 'Give the lower address first.';
  if (!hasBroadcastAddress(cidr.prefixLength)) return describeAllUsable(cidr);
  if (first === network && last === broadcast)
    return 'You included the network and broadcast addresses.';
  if (first === network) return 'You included the network address.';
  if (last === broadcast) return 'You included the broadcast address.';
  return 'Go from one above the network to one below the broadcast.';
}

export function describeHostCountMistake(cidr: Cidr, answer: number): string {
  if (!hasBroadcastAddress(cidr.prefixLength)) return describeAllUsable(cidr);
  const blockSize = getBlockSize(cidr.prefixLength);
  const mistakes: Mistake[] = [
    [blockSize, 'You counted the network and broadcast addresses.'],
    [blockSize - 1, 'Subtract 2, not 1: the network and the broadcast.'],
    [getBoundaryOctet(cidr).blockSize - 2, 'You counted the host bits of one octet only.'],
    ...listPrefixMistakes(cidr, 'hostCount'),
  ];
  return findMessage(mistakes, answer) ?? 'Raise 2 to the number of host bits, then subtract 2.';
}
