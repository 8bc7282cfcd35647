import { findUndefinedAcronyms } from './findAcronyms';

const TERM_PATTERN = /\bDNS\b/g;

test('undefined acronyms are reported from any depth', () => {
  const json = [{ parts: [{ rows: [['DNS and MD5', 'QoS']] }] }];
  expect(findUndefinedAcronyms(json, TERM_PATTERN)).toEqual(['MD5', 'QoS']);
});

test.each([
  ['backticked text', { text: 'The state is `LISTEN`.' }],
  ['terminal output', { kind: 'terminal', text: 'ESTABLISHED' }],
  ['a numbered device name', { text: 'SW1 fails.' }],
  ['a declared device name', { text: 'CORE fails.', nodes: [{ id: 'CORE' }] }],
  ['a unit', { text: '5 GHz' }],
])('%s is not reported', (_, json) => {
  expect(findUndefinedAcronyms(json, TERM_PATTERN)).toEqual([]);
});
