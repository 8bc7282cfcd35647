import { buildNetwork } from '../../../testing/builders/network';
import { formatCidr } from '../ipv4/subnet';
import type { Network } from './network';
import { findDeviceCidr, getDeviceState } from './networkState';
import { simulateNetwork } from './simulateNetwork';

const SCOPE = { subnet: '10.0.10.0/24', firstAddress: '10.0.10.12', lastAddress: '10.0.10.14' };
const DHCP_CLIENT = { address: 'dhcp' };
const RELAYED = {
  pc1: DHCP_CLIENT,
  server: { dhcpScopes: [SCOPE] },
  r1Lan: { dhcpRelay: '10.0.20.5' },
};
const APIPA_PATTERN = /^169\.254\.\d+\.\d+\/16$/;

function getAddressText(network: Network, deviceId = 'PC1'): string | null {
  const cidr = findDeviceCidr(simulateNetwork(network), deviceId);
  return cidr && formatCidr(cidr);
}

function hasLink(network: Network, deviceId: string): boolean {
  return getDeviceState(simulateNetwork(network), deviceId).interfaces.some(({ isUp }) => isUp);
}

describe('DHCP', () => {
  test('a lease skips statically assigned addresses', () => {
    const network = buildNetwork({ pc1: DHCP_CLIENT, r1: { dhcpScopes: [SCOPE] } });
    expect(getAddressText(network)).toBe('10.0.10.13/24');
  });

  test('a relay obtains a lease from a remote server', () => {
    expect(getAddressText(buildNetwork(RELAYED))).toBe('10.0.10.13/24');
  });

  test.each([
    ['no relay', { r1Lan: {} }],
    ['no route back to the relay', { r2: { routes: [] } }],
    ['an exhausted scope', { server: { dhcpScopes: [{ ...SCOPE, otherClientCount: 2 }] } }],
  ])('Windows falls back to APIPA with %s', (_title, overrides) => {
    expect(getAddressText(buildNetwork({ ...RELAYED, ...overrides }))).toMatch(APIPA_PATTERN);
  });

  test('an inbound ACL filters the discover broadcast', () => {
    const network = buildNetwork({
      pc1: DHCP_CLIENT,
      r1: { dhcpScopes: [SCOPE], acls: [{ name: 'LAN', rules: [] }] },
      r1Lan: { inboundAcl: 'LAN' },
    });
    expect(getAddressText(network)).toMatch(APIPA_PATTERN);
  });

  test('Linux has no address without a lease', () => {
    expect(getAddressText(buildNetwork({ pc2: DHCP_CLIENT }), 'PC2')).toBeNull();
  });
});

test('the later of two hosts with one address falls back to APIPA', () => {
  const network = buildNetwork({ pc1: { address: '10.0.10.12/24' } });
  expect(getAddressText(network, 'PC2')).toBe('10.0.10.12/24');
  expect(getAddressText(network, 'PC1')).toMatch(APIPA_PATTERN);
});

describe('PoE', () => {
  const POWERED = { pc1: { poeWatts: 15.4 }, pc2: { poeWatts: 15.4 }, sw1: { poeBudgetWatts: 50 } };

  test('devices within the budget have a link', () => {
    expect(hasLink(buildNetwork(POWERED), 'PC2')).toBe(true);
  });

  test('a static reservation on an empty port denies power to the last device', () => {
    const network = buildNetwork({ ...POWERED, sw1Ports: { 'Gi0/4': { poe: 'static' } } });
    expect([hasLink(network, 'PC1'), hasLink(network, 'PC2')]).toEqual([true, false]);
  });
});

test('a link to an undefined port throws an error that names it', () => {
  const network = { ...buildNetwork(), links: [{ from: 'PC1', to: 'SW1:Gi0/9' }] };
  expect(() => simulateNetwork(network)).toThrow('portName "Gi0/9" is not on device "SW1"');
});
