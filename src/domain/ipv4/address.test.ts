import fc from 'fast-check';
import { formatAddress, parseAddress, requireAddress, splitOctets } from './address';

const addressArbitrary = fc.integer({ min: 0, max: 2 ** 32 - 1 });

test.each([
  '192.168.010.064',
  '192,168,10,64',
  ' 192.168.10.64 ',
  '192. 168. 10. 64',
  '１９２．１６８．１０．６４',
  '\u200B192.168.10.64\n',
])('reads %j as 192.168.10.64', (text) => {
  expect(formatAddress(requireAddress(text))).toBe('192.168.10.64');
});

test.each(['192.168.1', '192.168.1.256', '', '1.2.3.4.5', '1..2.3', '1.2.3.-4', '0x1.2.3.4'])(
  'rejects %j',
  (text) => {
    expect(parseAddress(text)).toBeNull();
  },
);

test('parsing inverts formatting', () => {
  fc.assert(
    fc.property(addressArbitrary, (address) => {
      expect(parseAddress(formatAddress(address))).toBe(address);
    }),
  );
});

test('zero-padded octets are decimal', () => {
  fc.assert(
    fc.property(addressArbitrary, (address) => {
      const paddedOctets = splitOctets(address).map((octet) => String(octet).padStart(3, '0'));
      expect(parseAddress(paddedOctets.join('.'))).toBe(address);
    }),
  );
});
