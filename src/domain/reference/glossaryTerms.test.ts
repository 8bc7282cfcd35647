import { findGlossaryEntries } from './glossaryTerms';

const ENTRIES = ['A', 'AP', 'IP', 'IPS', 'IT', 'PC', 'PoE', 'PoE+', 'SD-WAN', 'UPS', 'WAN'].map(
  (term) => ({
    term,
    senses: [{ expansion: 'Expansion', meaning: 'Meaning.' }],
  }),
);

test.each([
  ['lists each term once, in text order', 'WAN, AP and WAN', ['WAN', 'AP']],
  ['matches plurals', 'APs and UPSes', ['AP', 'UPS']],
  ['is case-sensitive', 'It has two IPs', ['IP']],
  ['skips the bare A', 'A router', []],
  ['prefers the longest term', 'SD-WAN with PoE+.', ['SD-WAN', 'PoE+']],
  ['skips device names and parts of words', 'PC1 has APIPA', []],
])('findGlossaryEntries %s', (_, text, expectedTerms) => {
  expect(findGlossaryEntries(text, ENTRIES).map(({ term }) => term)).toEqual(expectedTerms);
});
