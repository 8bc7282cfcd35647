import { assertForAllSeeds } from '../../../testing/drillProblems';
import { countWhere, createRange } from '../collections/arrays';
import { splitOctets } from '../ipv4/address';
import { isUsableHost, requireCidr } from '../ipv4/subnet';
import { createSeededRandom } from '../random/random';
import { stripMarkup } from '../text/format';
import { generateSubnetProblem, listSolutionSteps } from './subnetProblem';

function drawPrefixLengths(minPrefixLength: number): number[] {
  const random = createSeededRandom(1);
  return createRange(20_000).map(
    () => generateSubnetProblem(minPrefixLength, random).cidr.prefixLength,
  );
}

function listPlainSteps(cidr: string): string[] {
  return listSolutionSteps(requireCidr(cidr)).map(stripMarkup);
}

test.each([
  [24, 30],
  [16, 30],
  [8, 32],
])('a level draws every prefix from /%i to /%i', (min, max) => {
  expect(new Set(drawPrefixLengths(min))).toEqual(new Set(createRange(max + 1).slice(min)));
});

test('the hardest level draws /31 or /32 about once in twelve', () => {
  const lengths = drawPrefixLengths(8);
  expect(countWhere(lengths, (length) => length > 30) / lengths.length).toBeCloseTo(1 / 12, 2);
});

test('the address is a usable unicast host outside 0.x and 127.x', () => {
  assertForAllSeeds((random) => {
    const { cidr } = generateSubnetProblem(8, random);
    const [firstOctet] = splitOctets(cidr.address);
    expect([0, 127]).not.toContain(firstOctet);
    expect(firstOctet).toBeLessThan(224);
    expect(isUsableHost(cidr, cidr.address)).toBe(true);
  });
});

test('the steps of a /27 stay in the last octet', () => {
  expect(listPlainSteps('172.16.45.130/27')).toEqual([
    '5 host bits make a block of 2⁵ = 32.',
    '130 falls in the block that starts at 128.',
    'Broadcast is 128 + 32 − 1 = 159.',
    'Usable: 129 to 158, so 32 − 2 = 30 hosts.',
  ]);
});

test('the steps of a /20 fill the last octet', () => {
  expect(listPlainSteps('172.16.45.130/20')).toEqual([
    '4 host bits in this octet make a block of 2⁴ = 16.',
    '45 falls in the block that starts at 32.',
    'Fill the rest with 0 for the network: 172.16.32.0.',
    'The block ends at 32 + 16 − 1 = 47. Fill the rest with 255 for the broadcast: 172.16.47.255.',
    'Usable: 172.16.32.1 to 172.16.47.254.',
    '12 host bits in all, so 2¹² − 2 = 4,094 hosts.',
  ]);
});

test.each(['10.0.0.5/31', '10.0.0.5/32'])(
  'the steps of %s say that no broadcast exists',
  (cidr) => {
    expect(listPlainSteps(cidr).join(' ')).toContain('no broadcast address');
  },
);
