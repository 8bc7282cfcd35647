import { assertForAllSeeds, expectUniqueKey } from '../../../testing/drillProblems';
import { examAcronymEntries } from '../../catalog/examAcronyms';
import { glossaryEntries } from '../../catalog/glossary';
import { countWhere, createRange, sortBy } from '../collections/arrays';
import type { GlossaryEntry } from '../content/glossary';
import { createSeededRandom } from '../random/random';
import { generateAcronymProblem, listUnrelatedEntries } from './acronyms';
import { DISTRACTOR_COUNT } from './choiceProblem';

function getEntry(term: string): GlossaryEntry {
  const entry = glossaryEntries.find((other) => other.term === term);
  if (!entry) throw new Error(`term "${term}" is not in the glossary`);
  return entry;
}

function hasMeaning(term: string, text: string): boolean {
  return getEntry(term).senses.some(({ meaning }) => meaning.startsWith(text.slice(0, -1)));
}

function countMatchingInitials(term: string, text: string): number {
  const words = text.toUpperCase().split(/\W+/);
  return [...term.toUpperCase()].filter((letter, index) => words[index]?.startsWith(letter)).length;
}

test('exactly one option is a meaning of the term, in any of its senses', () => {
  assertForAllSeeds((random) => {
    const problem = generateAcronymProblem(examAcronymEntries, 'termToMeaning', [], random);
    expectUniqueKey(problem, (text) => hasMeaning(problem.subject.text, text));
  });
});

test('exactly one option is a term that has the meaning', () => {
  assertForAllSeeds((random) => {
    const problem = generateAcronymProblem(examAcronymEntries, 'meaningToTerm', [], random);
    expectUniqueKey(problem, (term) => hasMeaning(term, problem.subject.text));
  });
});

test('selecting the option whose initials best match the term is correct in under a third of problems', () => {
  const problemCount = 600;
  const random = createSeededRandom(1);
  const correctCount = countWhere(createRange(problemCount), () => {
    const { subject, options } = generateAcronymProblem(
      examAcronymEntries,
      'termToMeaning',
      [],
      random,
    );
    return sortBy(options, ({ text }) => -countMatchingInitials(subject.text, text))[0].isCorrect;
  });
  expect(correctCount / problemCount).toBeLessThan(1 / 3);
});

test('itemKey is the term, which stored attempts refer to', () => {
  expect(generateAcronymProblem([getEntry('BGP')], 'mixed', [], () => 0).itemKey).toBe('BGP');
});

test.each([
  ['SSID', 'ESSID'],
  ['SSL', 'TLS'],
  ['DoS', 'DDoS'],
  ['CDP', 'LLDP'],
  ['OSPF', 'IS-IS'],
  ['STP', 'RSTP'],
  ['STP', 'UTP'],
  ['FHRP', 'VRRP'],
  ['ICS', 'SCADA'],
  ['ICS', 'OT'],
  ['SASE', 'SSE'],
  ['NAT', 'PAT'],
  ['NTP', 'PTP'],
  ['RADIUS', 'TACACS+'],
  ['FTPS', 'SFTP'],
  ['CIDR', 'VLSM'],
  ['AP', 'WAP'],
  ['SAML', 'SSO'],
  ['OT', 'SCADA'],
  ['IPsec', 'VPN'],
  ['DCI', 'VXLAN'],
  ['OT', 'IIoT'],
  ['BCP', 'DR'],
])('%s and %s are never options of one problem', (first, second) => {
  expect(listUnrelatedEntries(getEntry(first), [getEntry(second)])).toEqual([]);
});

test('a meaning omits the clause that contains its own term', () => {
  const senses = [{ expansion: 'Crossover', meaning: 'Swapped pairs; see auto-MDIX.' }];
  const problem = generateAcronymProblem([{ term: 'MDIX', senses }], 'meaningToTerm', [], () => 0);
  expect(problem.subject.text).toBe('Swapped pairs.');
});

test('no exam acronym occurs in the first clause of its own meaning', () => {
  const entries = examAcronymEntries.filter(({ term, senses }) =>
    senses.some(({ meaning }) => meaning.split('; ')[0].split(/\W+/).includes(term)),
  );
  expect(entries).toEqual([]);
});

test('every exam acronym has enough distractors', () => {
  const counts = examAcronymEntries.map(
    (entry) => listUnrelatedEntries(entry, examAcronymEntries).length,
  );
  expect(Math.min(...counts)).toBeGreaterThanOrEqual(DISTRACTOR_COUNT);
});
