import { assertForAllSeeds, expectUniqueKey } from '../../../testing/drillProblems';
import { portFacts } from '../../catalog/ports';
import { createRange } from '../collections/arrays';
import type { PortFact } from '../content/port';
import { createSeededRandom } from '../random/random';
import { generatePortProblem, gradePorts } from './ports';

/** Protocols that are defensible for a port, written independently of the fairness data. */
const DEFENSIBLE_PROTOCOLS: Record<string, string[]> = {
  20: ['FTPS'],
  21: ['FTPS'],
  22: ['SSH', 'SFTP'],
  123: ['NTS-KE'],
  139: ['SMB'],
  443: ['HTTPS', 'DoH'],
  465: ['SMTP', 'SMTPS'],
  587: ['SMTP'],
};

function getFact(protocol: string): PortFact {
  const fact = portFacts.find((other) => other.protocol === protocol);
  if (!fact) throw new Error(`protocol "${protocol}" has no port fact`);
  return fact;
}

function generateProblems(hasExtraPorts: boolean) {
  const random = createSeededRandom(1);
  return createRange(1000).map(() =>
    generatePortProblem(portFacts, { portDirection: 'mixed', hasExtraPorts }, [], random),
  );
}

test.each(['21', '20/21', '21 / 20', ' 021 ', '20, 21', '20-21', '20 and 21', '２１', '21/'])(
  'FTP: %j is correct',
  (text) => {
    expect(gradePorts(getFact('FTP'), text)).toBe('correct');
  },
);

test.each(['21/22', '22', '2021'])('FTP: %j is incorrect', (text) => {
  expect(gradePorts(getFact('FTP'), text)).toBe('incorrect');
});

test.each(['', '/', 'ftp', '0', '65536', '2.1'])('%j is malformed', (text) => {
  expect(gradePorts(getFact('FTP'), text)).toBe('malformed');
});

test('SMTPS accepts 465 as an alternate to 587', () => {
  expect(gradePorts(getFact('SMTPS'), '465')).toBe('alternate');
});

test.each([
  [false, 20],
  [true, portFacts.length],
])('with hasExtraPorts %s, the pool has %i protocols', (hasExtraPorts, expected) => {
  expect(new Set(generateProblems(hasExtraPorts).map(({ itemKey }) => itemKey)).size).toBe(
    expected,
  );
});

test('the mixed direction gives typed and multiple-choice problems equally often', () => {
  const problems = generateProblems(false);
  expect(problems.filter((problem) => 'fact' in problem).length / problems.length).toBeCloseTo(
    0.5,
    1,
  );
});

const CONFLICTING_FACTS = portFacts.filter(
  ({ protocol, ports }) =>
    ports.some((port) => port in DEFENSIBLE_PROTOCOLS) ||
    Object.values(DEFENSIBLE_PROTOCOLS).flat().includes(protocol),
);

test.each([
  ['all protocols', portFacts],
  ['the protocols that share ports', CONFLICTING_FACTS],
])('among %s, exactly one option uses the port', (_, facts) => {
  assertForAllSeeds((random) => {
    const problem = generatePortProblem(
      facts,
      { portDirection: 'portToProtocol', hasExtraPorts: true },
      [],
      random,
    );
    if ('fact' in problem) throw new Error('portToProtocol generated a typed problem');
    const port = Number(problem.subject.text);
    expectUniqueKey(
      problem,
      (protocol) =>
        getFact(protocol).ports.includes(port) ||
        (DEFENSIBLE_PROTOCOLS[port] ?? []).includes(protocol),
    );
  });
});
