import { assertForAllSeeds, expectUniqueKey } from '../../../testing/drillProblems';
import { examAcronymEntries } from '../../catalog/examAcronyms';
import { glossaryEntries } from '../../catalog/glossary';
import type { GlossaryEntry } from '../content/glossary';
import { generateAcronymProblem, listUnrelatedEntries } from './acronyms';
import { DISTRACTOR_COUNT } from './choiceProblem';
import { drawExpansionDistractors } from './expansions';

function getEntry(term: string): GlossaryEntry {
  const entry = glossaryEntries.find((other) => other.term === term);
  if (!entry) throw new Error(`term "${term}" is not in the glossary`);
  return entry;
}

function hasMeaning(term: string, text: string): boolean {
  return getEntry(term).senses.some(({ meaning }) => meaning === text.replaceAll('___', term));
}

test('exactly one option is a meaning or an expansion of the term, in any of its senses', () => {
  assertForAllSeeds((random) => {
    const problem = generateAcronymProblem(
      examAcronymEntries,
      glossaryEntries,
      'termToMeaning',
      [],
      random,
    );
    expectUniqueKey(problem, (text) =>
      getEntry(problem.subject.text).senses.some(
        ({ meaning, expansion }) => text === meaning || text === expansion,
      ),
    );
  });
});

test('exactly one option is a term that has the meaning', () => {
  assertForAllSeeds((random) => {
    const problem = generateAcronymProblem(
      examAcronymEntries,
      glossaryEntries,
      'meaningToTerm',
      [],
      random,
    );
    expectUniqueKey(problem, (term) => hasMeaning(term, problem.subject.text));
  });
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
])('%s and %s are never options of one problem', (first, second) => {
  expect(listUnrelatedEntries(getEntry(first), [getEntry(second)])).toEqual([]);
});

test('a meaning does not contain its own term', () => {
  const entry = { term: 'MDIX', senses: [{ expansion: 'Crossover', meaning: 'See auto-MDIX.' }] };
  expect(generateAcronymProblem([entry], [entry], 'meaningToTerm', [], () => 0).subject.text).toBe(
    'See auto-___.',
  );
});

test('every exam acronym has enough distractors', () => {
  const counts = examAcronymEntries.map(
    (entry) => listUnrelatedEntries(entry, examAcronymEntries).length,
  );
  expect(Math.min(...counts)).toBeGreaterThanOrEqual(DISTRACTOR_COUNT);
});

test('no option is a masked meaning', () => {
  assertForAllSeeds((random) => {
    const { options } = generateAcronymProblem(
      examAcronymEntries,
      glossaryEntries,
      'termToMeaning',
      [],
      random,
    );
    expect(options.filter(({ text }) => text.includes('___'))).toEqual([]);
  });
});

test('the distractors of an expansion have the most similar initials', () => {
  const glossary = ['BGP', 'AP', 'AH', 'HR', 'AS', 'ACL', 'AC'].map(getEntry);
  const distractors = drawExpansionDistractors(getEntry('AH'), glossary, () => 0);
  expect(distractors.map(({ text }) => text).sort()).toEqual([
    'Access point',
    'Alternating current',
    'Autonomous system',
  ]);
});
