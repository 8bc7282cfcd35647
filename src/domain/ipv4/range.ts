import { normalizeTypedText } from '../text/typedInput';
import { joinOctets, parseOctets, splitOctets, type Ipv4Address } from './address';

export type AddressRange = { first: Ipv4Address; last: Ipv4Address };

/** Reads a full address, or trailing octets that complete `baseAddress`. */
function parseRangeBound(text: string, baseAddress: Ipv4Address): Ipv4Address | null {
  const octets = parseOctets(text.replace(/^\s*[.,]/, ''));
  if (!octets || octets.length > 4) return null;
  const baseOctets = splitOctets(baseAddress);
  const isTruncatedAddress =
    octets.length === 3 &&
    /^\s*\d/.test(text) &&
    octets.every((octet, index) => octet === baseOctets[index]);
  return isTruncatedAddress
    ? null
    : joinOctets([...baseOctets.slice(0, 4 - octets.length), ...octets]);
}

/** Reads `first–last` with any dash or "to". A single address is a range of one. */
export function parseAddressRange(text: string, baseAddress: Ipv4Address): AddressRange | null {
  const [first = null, last = first, ...rest] = normalizeTypedText(text)
    .split(/-+|to/i)
    .map((bound) => parseRangeBound(bound, baseAddress));
  return first === null || last === null || rest.length > 0 ? null : { first, last };
}

/** Formats both bounds from the octet at `startIndex`: `.65–.126`. */
export function formatShortRange({ first, last }: AddressRange, startIndex: number): string {
  const bounds = first === last ? [first] : [first, last];
  return bounds.map((address) => `.${splitOctets(address).slice(startIndex).join('.')}`).join('–');
}
