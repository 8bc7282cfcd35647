import fc from 'fast-check';
import { formatInteger } from './format';
import { parseWholeNumber } from './typedInput';

test.each(['65534', ' 065534 ', '65,534', '65.534', '65 534', '６５５３４'])(
  'reads %j as 65534',
  (text) => {
    expect(parseWholeNumber(text)).toBe(65_534);
  },
);

test.each(['', '6.2', '-62', '1e3', '62 hosts?'])('rejects %j', (text) => {
  expect(parseWholeNumber(text)).toBeNull();
});

test('parsing inverts formatting', () => {
  fc.assert(
    fc.property(fc.nat(), (value) => expect(parseWholeNumber(formatInteger(value))).toBe(value)),
  );
});
