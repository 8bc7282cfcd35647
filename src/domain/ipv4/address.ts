import { z } from 'zod';
import { normalizeTypedText } from '../text/typedInput';

/** An IPv4 address as an unsigned 32-bit integer. */
export type Ipv4Address = number;

export const INVALID_ADDRESS_MESSAGE = 'Enter a valid IPv4 address';

/**
 * Reads octets separated by dots or commas. Leading zeros are decimal, which is why this is not
 * a library call: IP libraries read them as octal.
 */
export function parseOctets(text: string): number[] | null {
  // Fast path: each network simulation parses every configured address.
  if (z.regexes.ipv4.test(text)) return text.split('.').map(Number);
  const parts = normalizeTypedText(text)
    .split(/[.,。]/)
    .map((part) => part.trim());
  const isValid = parts.every((part) => /^\d+$/.test(part) && Number(part) <= 255);
  return isValid ? parts.map(Number) : null;
}

export function joinOctets(octets: readonly number[]): Ipv4Address {
  return octets.reduce((address, octet) => address * 256 + octet, 0);
}

export function splitOctets(address: Ipv4Address): [number, number, number, number] {
  return [address >>> 24, (address >>> 16) & 255, (address >>> 8) & 255, address & 255];
}

export function parseAddress(text: string): Ipv4Address | null {
  const octets = parseOctets(text);
  return octets?.length === 4 ? joinOctets(octets) : null;
}

/** Parses an address from content or code, where malformed text is a programming error. */
export function requireAddress(text: string): Ipv4Address {
  const address = parseAddress(text);
  if (address === null) throw new Error(`text "${text}" is not an IPv4 address`);
  return address;
}

export function formatAddress(address: Ipv4Address): string {
  return splitOctets(address).join('.');
}

/** Returns the dotted-decimal form of an address as typed, or null when `text` is malformed. */
export function normalizeAddress(text: string): string | null {
  const address = parseAddress(text);
  return address === null ? null : formatAddress(address);
}
