import fc from 'fast-check';
import { buildNetwork } from '../../../testing/builders/network';
import { simulateNetwork } from '../network/simulateNetwork';
import { listCompletions, removeLastToken } from './completions';

const CONTEXT = {
  deviceId: 'R1',
  reportedTargets: [],
  state: simulateNetwork(buildNetwork({ pc2: { address: '10.0.11.12/24' } })),
  documentedState: simulateNetwork(buildNetwork({ pc2: { address: '10.0.10.12/24' } })),
};

test.each([
  ['SH INT ST', 'SH INT status '],
  ['show ip dhcp', 'show ip dhcp pool '],
  ['show ip dhcp  ', 'show ip dhcp pool '],
])('the only completion of "%s" is "%s"', (typedInput, expectedInput) => {
  expect(listCompletions(CONTEXT, typedInput).map(({ input }) => input)).toEqual([expectedInput]);
});

test('a device name labels its documented address and not its misconfigured one', () => {
  const completions = listCompletions(CONTEXT, 'ping ');
  expect(completions).toContainEqual({
    token: '10.0.10.12',
    label: 'PC2',
    input: 'ping 10.0.10.12 ',
  });
  expect(completions).toContainEqual({ token: '10.0.11.12', input: 'ping 10.0.11.12 ' });
});

test('the gateway and the reported target precede the other targets', () => {
  const completions = listCompletions(
    { ...CONTEXT, deviceId: 'PC1', reportedTargets: ['PC2'] },
    'ping ',
  );
  expect(completions.slice(0, 2).map(({ label }) => label)).toEqual(['gateway', 'PC2']);
});

test('a completion of any input ends with its token', () => {
  fc.assert(
    fc.property(fc.constantFrom('', 'sh ', 'ping '), fc.string(), (prefix, text) =>
      listCompletions(CONTEXT, prefix + text).every(({ token, input }) =>
        input.endsWith(`${token} `),
      ),
    ),
  );
});

test.each([
  ['show vlan ', 'show '],
  ['show vl', 'show '],
  ['show ', ''],
  ['', ''],
])('removing the last token of "%s" leaves "%s"', (input, expectedInput) => {
  expect(removeLastToken(input)).toBe(expectedInput);
});
