import fc from 'fast-check';
import { buildNetwork } from '../../../../testing/builders/network';
import { networkSchema } from '../../network/network';
import { simulateNetwork } from '../../network/simulateNetwork';
import { runCommand } from '../../terminal/runCommand';
import { applyEdits, type NetworkEdit } from '../edits';
import { formatAclRuleForm, parseAclRuleForm } from './aclRuleForm';
import { formatDhcpScopeForm, parseDhcpScopeForm } from './dhcpScopeForm';
import { parseDnsRecordForm } from './dnsRecordForm';
import type { FormResult } from './fields';
import { formatHostForm, parseHostForm } from './hostForm';
import { formatRouteForm, parseRouteForm } from './routeForm';
import { formatRouterInterfaceForm, parseRouterInterfaceForm } from './routerInterfaceForm';

const HOST = { address: '10.0.10.11/26', gateway: '10.0.10.1' };
const INTERFACE = { name: 'Gi0/0.10', address: '10.0.10.1/24', outboundAcl: 'LAN' };
const ROUTE = { destination: '0.0.0.0/0', nextHop: '10.0.0.2' };
const RULE = {
  action: 'deny',
  protocol: 'tcp',
  source: 'any',
  destination: '10.0.20.5/32',
  port: 22,
} as const;
const SCOPE = {
  subnet: '10.0.10.0/24',
  firstAddress: '10.0.10.20',
  lastAddress: '10.0.10.30',
  otherClientCount: 4,
};
const RECORD = { name: 'intranet.corp.example', address: '10.0.20.5' };

test.each([
  ['static host', parseHostForm(formatHostForm(HOST)), HOST],
  ['DHCP host', parseHostForm(formatHostForm({ address: 'dhcp' })), { address: 'dhcp' }],
  [
    'interface',
    parseRouterInterfaceForm(formatRouterInterfaceForm(INTERFACE), INTERFACE),
    INTERFACE,
  ],
  ['route', parseRouteForm(formatRouteForm(ROUTE)), ROUTE],
  ['ACL rule', parseAclRuleForm(formatAclRuleForm(RULE)), RULE],
  ['scope', parseDhcpScopeForm(formatDhcpScopeForm(SCOPE), SCOPE), SCOPE],
])('an unedited %s form gives back its value', (_title, result, value) => {
  expect(result).toEqual({ isValid: true, value });
});

test('addresses are normalized as people type them', () => {
  const values = { address: ' 10,0,010,11 ', mask: '/26', gateway: '１０.0.10.1', dnsServer: ' ' };
  expect(parseHostForm({ isDhcp: false, ...values })).toEqual({ isValid: true, value: HOST });
});

test('every malformed field gets its own message', () => {
  expect(
    parseHostForm({ ...formatHostForm(HOST), address: '10.0.10', mask: '255.0.255.0' }),
  ).toEqual({
    isValid: false,
    errors: {
      address: 'Enter a valid IPv4 address',
      mask: 'Enter a mask such as 255.255.255.0 or /24',
    },
  });
});

test.each([
  [
    'address',
    'broadcast address',
    parseHostForm({ ...formatHostForm(HOST), address: '10.0.10.63' }),
  ],
  ['address', 'reserved', parseHostForm({ ...formatHostForm(HOST), address: '127.0.0.1' })],
  [
    'destination',
    'is 10.0.10.0',
    parseRouteForm({ ...ROUTE, destination: '10.0.10.9', mask: '24' }),
  ],
  ['port', 'Only TCP and UDP', parseAclRuleForm({ ...formatAclRuleForm(), port: '22' })],
  ['port', '1 to 65535', parseAclRuleForm({ ...formatAclRuleForm(RULE), port: '65536' })],
  [
    'lastAddress',
    'in 10.0.10.0/24',
    parseDhcpScopeForm({ ...formatDhcpScopeForm(SCOPE), lastAddress: '10.0.11.5' }, SCOPE),
  ],
  [
    'lastAddress',
    'before the first',
    parseDhcpScopeForm({ ...formatDhcpScopeForm(SCOPE), lastAddress: '10.0.10.5' }, SCOPE),
  ],
])('the %s field reports "%s"', (fieldName, message, result) => {
  expect(result).toEqual({
    isValid: false,
    errors: { [fieldName]: expect.stringContaining(message) },
  });
});

test.each([
  ['', 'any'],
  ['ANY', 'any'],
  ['0.0.0.0 255.255.255.255', 'any'],
  ['10.0.20.5', '10.0.20.5/32'],
  ['host 10.0.20.5', '10.0.20.5/32'],
  ['10.0.20.5 0.0.0.0', '10.0.20.5/32'],
  ['10.0.20.5/24', '10.0.20.0/24'],
  ['10.0.20.0 0.0.0.255', '10.0.20.0/24'],
  ['10.0.20.0 255.255.255.0', '10.0.20.0/24'],
])('the ACL operand "%s" means %s', (source, expected) => {
  expect(parseAclRuleForm({ ...formatAclRuleForm(), source })).toMatchObject({
    value: { source: expected },
  });
});

function listEdits<Value>(result: FormResult<Value>, createEdit: (value: Value) => NetworkEdit) {
  return result.isValid ? [createEdit(result.value)] : [];
}

function submitEveryForm(address: string, mask: string, other: string): NetworkEdit[] {
  const options = { gateway: other, dnsServer: other };
  const deviceId = 'R1';
  return [
    ...listEdits(parseHostForm({ isDhcp: false, address, mask, ...options }), (addressing) => ({
      type: 'setHostAddressing',
      deviceId: 'PC1',
      addressing,
    })),
    ...listEdits(
      parseRouterInterfaceForm({ address: other, mask, dhcpRelay: address }, INTERFACE),
      (routerInterface) => ({ type: 'setRouterInterface', deviceId, routerInterface }),
    ),
    ...listEdits(parseRouteForm({ destination: address, mask, nextHop: other }), (route) => ({
      type: 'addRoute',
      deviceId,
      route,
    })),
    ...listEdits(
      parseAclRuleForm({ ...RULE, source: `${address} ${mask}`, destination: other, port: mask }),
      (rule) => ({ type: 'addAclRule', deviceId, aclName: 'LAN', index: 0, rule }),
    ),
    ...listEdits(
      parseDhcpScopeForm({ firstAddress: address, lastAddress: other, ...options }, SCOPE),
      (scope) => ({ type: 'setDhcpScope', deviceId, scope }),
    ),
    ...listEdits(parseDnsRecordForm({ address }, RECORD), (record) => ({
      type: 'setDnsRecord',
      deviceId: 'SRV1',
      record,
    })),
  ];
}

test('random text in every form leaves a network that can be stored and simulated', () => {
  const boundaryAddresses = ['', '0.0.0.0', '255.255.255.255', '127.0.0.1', '169.254.1.1'];
  const address = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.ipV4(),
    fc.constantFrom(...boundaryAddresses),
    fc.constantFrom('10.0.10.1', '10.0.10.2', '10.0.10.20', '10.0.20.5', '10.0.0.2'),
  );
  const mask = fc.oneof(fc.string(), fc.nat(33).map(String), fc.constantFrom('0', '24', '32'));
  const network = buildNetwork({
    pc2: { address: 'dhcp' },
    r1: { dhcpScopes: [SCOPE], acls: [{ name: 'LAN', rules: [] }] },
  });
  const property = fc.property(address, mask, address, (...texts) => {
    const state = simulateNetwork(
      networkSchema.parse(applyEdits(network, submitEveryForm(...texts))),
    );
    for (const deviceId of ['PC1', 'PC2', 'R1']) {
      for (const input of [`ping ${RECORD.name}`, `trace ${texts[0]}`, 'ipconfig', 'show route']) {
        expect(runCommand(state, deviceId, input)).not.toHaveLength(0);
      }
    }
  });
  fc.assert(property, { numRuns: 500 });
});
