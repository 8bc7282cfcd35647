import fc from 'fast-check';
import ipaddr from 'ipaddr.js';
import { formatAddress, requireAddress } from './address';
import {
  containsAddress,
  formatCidr,
  getMask,
  getSubnet,
  parseCidr,
  parsePrefixLength,
  requireCidr,
} from './subnet';

const prefixLengthArbitrary = fc.integer({ min: 0, max: 32 });
const cidrArbitrary = fc.record({
  address: fc.integer({ min: 0, max: 2 ** 32 - 1 }),
  prefixLength: prefixLengthArbitrary,
});

test('200.1.2.3/8 does not overflow a signed 32-bit integer', () => {
  expect(getSubnet(requireCidr('200.1.2.3/8'))).toMatchObject({
    network: requireAddress('200.0.0.0'),
    broadcast: requireAddress('200.255.255.255'),
    hostCount: 16_777_214,
  });
});

test('10.0.0.5/31 has the two hosts 10.0.0.4 and 10.0.0.5', () => {
  expect(getSubnet(requireCidr('10.0.0.5/31'))).toMatchObject({
    firstHost: requireAddress('10.0.0.4'),
    lastHost: requireAddress('10.0.0.5'),
    hostCount: 2,
  });
});

test('a /32 has one host', () => {
  expect(getSubnet(requireCidr('10.0.0.5/32')).hostCount).toBe(1);
});

test('network and broadcast agree with ipaddr.js', () => {
  fc.assert(
    fc.property(cidrArbitrary, (cidr) => {
      const { network, broadcast } = getSubnet(cidr);
      expect([network, broadcast].map(formatAddress)).toEqual([
        ipaddr.IPv4.networkAddressFromCIDR(formatCidr(cidr)).toString(),
        ipaddr.IPv4.broadcastAddressFromCIDR(formatCidr(cidr)).toString(),
      ]);
    }),
  );
});

test.each(['/26', '26', ' / 26 ', '255.255.255.192'])('reads the mask %j as /26', (text) => {
  expect(parsePrefixLength(text)).toBe(26);
});

test.each(['/33', '255.0.255.0', '0.0.0.63', ''])('rejects the mask %j', (text) => {
  expect(parsePrefixLength(text)).toBeNull();
});

test('every dotted mask parses to its prefix length', () => {
  fc.assert(
    fc.property(prefixLengthArbitrary, (prefixLength) => {
      expect(parsePrefixLength(formatAddress(getMask(prefixLength)))).toBe(prefixLength);
    }),
  );
});

test.each(['10.0.0.0/26', '10.0.0.0 / 26', '10.0.0.0 255.255.255.192'])(
  'reads %j as 10.0.0.0/26',
  (text) => {
    expect(parseCidr(text)).toEqual({ address: requireAddress('10.0.0.0'), prefixLength: 26 });
  },
);

test('a subnet contains exactly the addresses from its network to its broadcast', () => {
  fc.assert(
    fc.property(cidrArbitrary, (cidr) => {
      const { network, broadcast } = getSubnet(cidr);
      const boundaries = [network - 1, network, broadcast, broadcast + 1];
      const addresses = boundaries.filter((value) => value >= 0 && value < 2 ** 32);
      expect(addresses.filter((value) => containsAddress(cidr, value))).toEqual([
        network,
        broadcast,
      ]);
    }),
  );
});

test('canonical CIDR text parses like the same text with outer whitespace', () => {
  fc.assert(
    fc.property(fc.ipV4(), fc.nat(40), (address, prefixLength) => {
      const text = `${address}/${prefixLength}`;
      expect(parseCidr(text)).toEqual(parseCidr(` ${text} `));
    }),
  );
});
