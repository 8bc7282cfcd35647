import { getElement } from '../collections/arrays';
import { splitOctets } from './address';
import { getBlockSize, getSubnet, type Cidr } from './subnet';

export type BoundaryOctet = ReturnType<typeof getBoundaryOctet>;

/** The octet that holds the first host bit, or the last octet of a /32, and its block of values. */
export function getBoundaryOctet({ address, prefixLength }: Cidr) {
  const index = Math.min(Math.floor(prefixLength / 8), 3);
  const value = getElement(splitOctets(address), index);
  const networkBitCount = prefixLength - 8 * index;
  const hostBitCount = 8 - networkBitCount;
  const blockSize = 2 ** hostBitCount;
  return {
    index,
    value,
    networkBitCount,
    hostBitCount,
    blockSize,
    blockStart: value - (value % blockSize),
  };
}

export function clearHostBits(cidr: Cidr): Cidr {
  return { ...cidr, address: getSubnet(cidr).network };
}

/** The adjacent block of the same size, which differs from `cidr` in its last network bit. */
export function getSiblingBlock({ address, prefixLength }: Cidr): Cidr {
  return clearHostBits({ address: (address ^ getBlockSize(prefixLength)) >>> 0, prefixLength });
}
