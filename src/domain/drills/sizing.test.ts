import ipaddr from 'ipaddr.js';
import { assertForAllSeeds, expectUniqueKey } from '../../../testing/drillProblems';
import { generateSizingProblem } from './sizing';

function isMaskOfPrefix(mask: string, prefix: string): boolean {
  return `/${ipaddr.IPv4.parse(mask).prefixLengthFromSubnetMask()}` === prefix;
}

const ORACLES: Record<string, (subject: string, option: string) => boolean> = {
  mask: (prefix, mask) => isMaskOfPrefix(mask, prefix),
  prefix: isMaskOfPrefix,
  hosts: (subject, prefix) =>
    prefix === `/${32 - Math.ceil(Math.log2(Number(subject.replace(/\D/g, '')) + 2))}`,
  shared: (subject, option) => {
    const networks = subject
      .split('\n')
      .map((cidr) => ipaddr.IPv4.networkAddressFromCIDR(cidr).toString());
    return option === (networks[0] === networks[1] ? 'Same subnet' : 'Different subnets');
  },
};

test('a sizing problem has exactly one correct option', () => {
  assertForAllSeeds((random) => {
    const problem = generateSizingProblem(random);
    const isCorrect = ORACLES[problem.itemKey.replace(/:.*/, '')];
    if (!isCorrect) throw new Error(`itemKey "${problem.itemKey}" has no oracle`);
    expectUniqueKey(problem, (option) => isCorrect(problem.subject.text, option));
  });
});
