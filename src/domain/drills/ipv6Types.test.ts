import ipaddr from 'ipaddr.js';
import { assertForAllSeeds, expectUniqueKey } from '../../../testing/drillProblems';
import { generateIpv6TypeProblem } from './ipv6Types';

const NAMES_BY_RANGE: Record<string, string> = {
  unicast: 'Global unicast',
  uniqueLocal: 'Unique local',
  linkLocal: 'Link-local',
  multicast: 'Multicast',
  loopback: 'Loopback',
  unspecified: 'Unspecified',
};

test('exactly one option names the range that ipaddr.js reports', () => {
  assertForAllSeeds((random) => {
    const problem = generateIpv6TypeProblem(random);
    const range = ipaddr.IPv6.parse(problem.subject.text).range();
    expectUniqueKey(problem, (name) => name === NAMES_BY_RANGE[range]);
  });
});
