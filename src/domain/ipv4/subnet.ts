import { z } from 'zod';
import { normalizeTypedText } from '../text/typedInput';
import { formatAddress, parseAddress, requireAddress, type Ipv4Address } from './address';

/** An address with its prefix length. `address` may have host bits set. */
export type Cidr = { address: Ipv4Address; prefixLength: number };

export type Subnet = {
  network: Ipv4Address;
  /** The block's last address. For /31 and /32 it is a host address. */
  broadcast: Ipv4Address;
  firstHost: Ipv4Address;
  lastHost: Ipv4Address;
  hostCount: number;
};

export const INVALID_MASK_MESSAGE = 'Enter a mask such as 255.255.255.0 or /24';

export function getBlockSize(prefixLength: number): number {
  return 2 ** (32 - prefixLength);
}

export function getMask(prefixLength: number): Ipv4Address {
  return 2 ** 32 - getBlockSize(prefixLength);
}

export function formatMask(prefixLength: number): string {
  return formatAddress(getMask(prefixLength));
}

/** False for /31 (RFC 3021) and /32, in which every address is usable. */
export function hasBroadcastAddress(prefixLength: number): boolean {
  return prefixLength <= 30;
}

export function getHostCount(prefixLength: number): number {
  return getBlockSize(prefixLength) - (hasBroadcastAddress(prefixLength) ? 2 : 0);
}

export function getSubnet({ address, prefixLength }: Cidr): Subnet {
  const blockSize = getBlockSize(prefixLength);
  const network = address - (address % blockSize);
  const broadcast = network + blockSize - 1;
  const hostOffset = hasBroadcastAddress(prefixLength) ? 1 : 0;
  return {
    network,
    broadcast,
    firstHost: network + hostOffset,
    lastHost: broadcast - hostOffset,
    hostCount: getHostCount(prefixLength),
  };
}

/** The leading zeros of the XOR are the leading bits that the two addresses share. */
export function containsAddress(cidr: Cidr, address: Ipv4Address): boolean {
  return Math.clz32(address ^ cidr.address) >= cidr.prefixLength;
}

export function isUsableHost(cidr: Cidr, address: Ipv4Address): boolean {
  const { firstHost, lastHost } = getSubnet(cidr);
  return address >= firstHost && address <= lastHost;
}

/** Reads `/26`, `26` or `255.255.255.192`. A mask with non-contiguous bits gives null. */
export function parsePrefixLength(text: string): number | null {
  const digits = /^\/?\s*(\d{1,2})$/.exec(normalizeTypedText(text))?.[1];
  if (digits !== undefined) return Number(digits) <= 32 ? Number(digits) : null;
  const mask = parseAddress(text);
  if (mask === null) return null;
  const prefixLength = Math.clz32(~mask);
  return getMask(prefixLength) === mask ? prefixLength : null;
}

/** Reads `10.0.0.0/26`, `10.0.0.0 /26` or `10.0.0.0 255.255.255.192`. */
export function parseCidr(text: string): Cidr | null {
  // Fast path: each network simulation parses every configured subnet.
  if (z.regexes.cidrv4.test(text)) {
    const slashIndex = text.indexOf('/');
    const prefixLength = Number(text.slice(slashIndex + 1));
    return { address: requireAddress(text.slice(0, slashIndex)), prefixLength };
  }
  const [addressText = '', maskText = '', ...rest] = normalizeTypedText(text).split(/[\s/]+/);
  const address = parseAddress(addressText);
  const prefixLength = parsePrefixLength(maskText);
  if (address === null || prefixLength === null || rest.length > 0) return null;
  return { address, prefixLength };
}

/** Parses CIDR notation from content or code, where malformed text is a programming error. */
export function requireCidr(text: string): Cidr {
  const cidr = parseCidr(text);
  if (cidr === null) throw new Error(`text "${text}" is not in CIDR notation`);
  return cidr;
}

export function formatCidr({ address, prefixLength }: Cidr): string {
  return `${formatAddress(address)}/${prefixLength}`;
}
