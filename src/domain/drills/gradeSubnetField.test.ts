import ipaddr from 'ipaddr.js';
import { assertForAllSeeds } from '../../../testing/drillProblems';
import { formatAddress, requireAddress } from '../ipv4/address';
import { requireCidr } from '../ipv4/subnet';
import { gradeSubnetField, type SubnetFieldName } from './gradeSubnetField';
import { generateSubnetProblem } from './subnetProblem';

const CIDR = '192.168.10.77/26';

test.each<[string, SubnetFieldName, string]>([
  [CIDR, 'network', '192.168.010.064'],
  [CIDR, 'network', '192,168,10,64'],
  [CIDR, 'network', ' 192.168.10.64 '],
  [CIDR, 'usableRange', '.65-.126'],
  [CIDR, 'usableRange', '65 – 126'],
  [CIDR, 'usableRange', '192.168.10.65 — 192.168.10.126'],
  [CIDR, 'usableRange', '192.168.10.65 to 126'],
  ['200.1.2.3/8', 'network', '200.0.0.0'],
  ['200.1.2.3/8', 'broadcast', '200.255.255.255'],
  ['200.1.2.3/8', 'usableRange', '.0.0.1–255.255.254'],
  ['200.1.2.3/8', 'hostCount', '16777214'],
  ['200.1.2.3/8', 'hostCount', '16,777,214'],
  ['10.0.0.5/31', 'usableRange', '10.0.0.4–10.0.0.5'],
  ['10.0.0.5/31', 'hostCount', '2'],
  ['10.0.0.5/31', 'broadcast', '10.0.0.5'],
  ['10.0.0.5/31', 'broadcast', ''],
  ['10.0.0.5/32', 'broadcast', ' '],
  ['10.0.0.5/32', 'usableRange', '10.0.0.5'],
  ['10.0.0.5/32', 'usableRange', '.5–.5'],
  ['10.0.0.5/32', 'hostCount', '1'],
])('for %s, %s %j is correct', (cidr, name, text) => {
  expect(gradeSubnetField(requireCidr(cidr), name, text)).toEqual({ status: 'correct' });
});

test.each(['192.168.1', '192.168.1.256', ''])('the broadcast %j is malformed', (text) => {
  expect(gradeSubnetField(requireCidr(CIDR), 'broadcast', text)).toEqual({
    status: 'malformed',
    message: 'Enter a valid IPv4 address',
  });
});

test.each(['', '.65', '.65–', '65–126–127', '65–256', '192.168.10–126'])(
  'the range %j is malformed',
  (text) => {
    expect(gradeSubnetField(requireCidr(CIDR), 'usableRange', text).status).toBe('malformed');
  },
);

test.each<[string, SubnetFieldName, string, string]>([
  [CIDR, 'network', '192.168.10.65', 'first usable host'],
  [CIDR, 'network', '192.168.10.0', 'previous network'],
  [CIDR, 'network', '192.168.11.3', 'every host bit to 0'],
  [CIDR, 'broadcast', '192.168.10.128', 'next network'],
  [CIDR, 'broadcast', '192.168.10.126', 'last usable host'],
  [CIDR, 'broadcast', '192.168.10.255', 'for a /24'],
  [CIDR, 'usableRange', '.64–.127', 'network and broadcast'],
  [CIDR, 'usableRange', '.126–.65', 'lower address first'],
  [CIDR, 'hostCount', '64', 'counted the network and broadcast'],
  [CIDR, 'hostCount', '30', 'for a /27'],
  ['172.16.45.130/20', 'hostCount', '14', 'one octet only'],
  ['10.0.0.5/31', 'hostCount', '0', 'reserves no network or broadcast'],
])('for %s, %s %j is the mistake "%s"', (cidr, name, text, message) => {
  expect(gradeSubnetField(requireCidr(cidr), name, text)).toMatchObject({
    status: 'incorrect',
    message: expect.stringContaining(message),
  });
});

test('each field accepts the value derived from ipaddr.js, and neither adjacent value', () => {
  assertForAllSeeds((random) => {
    const { cidr, itemKey } = generateSubnetProblem(8, random);
    const network = requireAddress(ipaddr.IPv4.networkAddressFromCIDR(itemKey).toString());
    const broadcast = requireAddress(ipaddr.IPv4.broadcastAddressFromCIDR(itemKey).toString());
    const [first, last] =
      broadcast - network > 1 ? [network + 1, broadcast - 1] : [network, broadcast];
    for (const offset of [-1, 0, 1]) {
      const grades = [
        gradeSubnetField(cidr, 'network', formatAddress(network + offset)),
        gradeSubnetField(cidr, 'broadcast', formatAddress(broadcast + offset)),
        gradeSubnetField(
          cidr,
          'usableRange',
          `${formatAddress(first)}-${formatAddress(last + offset)}`,
        ),
        gradeSubnetField(cidr, 'hostCount', String(last - first + 1 + offset)),
      ];
      expect(grades.filter(({ status }) => status === 'correct')).toHaveLength(
        offset === 0 ? 4 : 0,
      );
    }
  });
});
