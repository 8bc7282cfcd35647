import { formatAclRuleForm, parseAclRuleForm } from './aclRuleForm';
import { formatDhcpScopeForm, parseDhcpScopeForm } from './dhcpScopeForm';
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
])('an unedited %s form parses to its original value', (_title, result, value) => {
  expect(result).toEqual({ isValid: true, value });
});

test('commas, leading zeros, full-width digits and outer spaces in addresses are normalized', () => {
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
