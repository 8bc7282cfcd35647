import { URL } from 'node:url';
import { assertForAllSeeds, expectUniqueKey } from '../../../testing/drillProblems';
import { generateIpv6ShorteningProblem } from './ipv6Shortening';

test('exactly one of four options is the RFC 5952 form that the URL serializer gives', () => {
  assertForAllSeeds((random) => {
    const problem = generateIpv6ShorteningProblem(random);
    const { hostname } = new URL(`http://[${problem.subject.text.replace('\n', '')}]`);
    expect(problem.options).toHaveLength(4);
    expectUniqueKey(problem, (text) => `[${text}]` === hostname);
  });
});
