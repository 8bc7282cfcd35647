import fc from 'fast-check';
import { portFacts } from '../../catalog/ports';
import { parseAddress, requireAddress } from '../ipv4/address';
import { parseAddressRange } from '../ipv4/range';
import { parseCidr, parsePrefixLength } from '../ipv4/subnet';
import { createSeededRandom } from '../random/random';
import { parseWholeNumber } from '../text/typedInput';
import { gradeSubnetField, SUBNET_FIELD_NAMES } from './gradeSubnetField';
import { gradePorts } from './ports';
import { generateSubnetProblem } from './subnetProblem';

const FRAGMENTS = [
  '.',
  ',',
  '/',
  '-',
  '–',
  ' ',
  'to',
  '\n',
  '\u200B',
  '\uD800',
  '９',
  '1e9',
  '0x1F',
  '9'.repeat(400),
];

// Uniformly random text is rejected at once, so most cases are assembled from plausible fragments.
const fragmentArbitrary = fc.oneof(
  fc.constantFrom(...FRAGMENTS),
  fc.nat(300).map(String),
  fc.ipV4(),
);
const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fragmentArbitrary, maxLength: 3 }),
  fc.string({ unit: fragmentArbitrary }),
  fc
    .tuple(fragmentArbitrary, fc.constantFrom('-', '/'), fragmentArbitrary)
    .map((parts) => parts.join('')),
);
const cidrArbitrary = fc
  .nat()
  .map((seed) => generateSubnetProblem(8, createSeededRandom(seed)).cidr);

const FUZZ_OPTIONS = { numRuns: 2000 };

test.each<[string, (text: string) => unknown]>([
  ['parseWholeNumber', parseWholeNumber],
  ['parseAddress', parseAddress],
  ['parsePrefixLength', parsePrefixLength],
  ['parseCidr', parseCidr],
  ['parseAddressRange', (text) => parseAddressRange(text, requireAddress('192.168.10.77'))],
])('%s never throws, and returns null or whole numbers', (_, parseText) => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const result = parseText(text);
      const numbers = typeof result === 'object' ? Object.values(result ?? {}) : [result];
      return numbers.every((value) => Number.isSafeInteger(value) && value >= 0);
    }),
    FUZZ_OPTIONS,
  );
});

function isDisplayable(grade: unknown): boolean {
  return !/undefined|NaN|Infinity/.test(JSON.stringify(grade));
}

test.each(SUBNET_FIELD_NAMES)('any text in the %s field gets a displayable grade', (fieldName) => {
  fc.assert(
    fc.property(cidrArbitrary, textArbitrary, (cidr, text) =>
      isDisplayable(gradeSubnetField(cidr, fieldName, text)),
    ),
    FUZZ_OPTIONS,
  );
});

test('any text typed as a port gets a displayable grade', () => {
  fc.assert(
    fc.property(fc.constantFrom(...portFacts), textArbitrary, (fact, text) =>
      isDisplayable(gradePorts(fact, text)),
    ),
    FUZZ_OPTIONS,
  );
});
