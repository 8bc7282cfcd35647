import ipaddr from 'ipaddr.js';
import { assertForAllSeeds, expectUniqueKey } from '../../../testing/drillProblems';
import { stripMarkup } from '../text/format';
import type { DrillOption } from './choiceProblem';
import { generateRouteProblem } from './routeSelection';

/** Ranks a route from its displayed text alone. The lowest rank wins. */
function rankRoute({ text, detail = '' }: DrillOption, destination: string): number {
  const cidr = ipaddr.IPv4.parseCIDR(stripMarkup(text));
  if (!ipaddr.IPv4.parse(destination).match(cidr)) return Infinity;
  const [distance = NaN, metric = NaN] = [...detail.matchAll(/\d+/g)].map(Number);
  return -cidr[1] * 1e9 + distance * 1e6 + metric;
}

test('exactly one route is best by prefix, then distance, then metric', () => {
  assertForAllSeeds((random) => {
    const problem = generateRouteProblem(random);
    const getRank = (option: DrillOption) => rankRoute(option, problem.subject.text);
    const bestRank = Math.min(...problem.options.map(getRank));
    expectUniqueKey(problem, (_, option) => getRank(option) === bestRank);
  });
});

test('no route has host bits set', () => {
  assertForAllSeeds((random) => {
    for (const cidr of generateRouteProblem(random).options.map(({ text }) => stripMarkup(text))) {
      expect(ipaddr.IPv4.networkAddressFromCIDR(cidr).toString()).toBe(cidr.split('/')[0]);
    }
  });
});
