import { buildNetwork } from '../../../testing/builders/network';
import { requireAddress } from '../ipv4/address';
import { testConnection, type ConnectionQuery } from './connection';
import { networkSchema, type AclRule, type Network } from './network';
import { simulateNetwork } from './simulateNetwork';

function connectToServer(network: Network, query: Partial<ConnectionQuery> = {}) {
  return testConnection(simulateNetwork(network), {
    sourceId: 'PC1',
    destination: requireAddress('10.0.20.5'),
    protocol: 'tcp',
    port: 443,
    ...query,
  });
}

function buildFilteredNetwork(rules: AclRule[]): Network {
  return buildNetwork({ r1: { acls: [{ name: 'LAN', rules }] }, r1Lan: { inboundAcl: 'LAN' } });
}

const ANY_TO_ANY = { source: 'any', destination: 'any' };
const PERMIT_HTTPS: AclRule = { action: 'permit', protocol: 'tcp', port: 443, ...ANY_TO_ANY };
const DENY_ALL: AclRule = { action: 'deny', protocol: 'ip', ...ANY_TO_ANY };

test('a network survives JSON serialization and validation', () => {
  const network = buildNetwork();
  expect(networkSchema.parse(JSON.parse(JSON.stringify(network)))).toEqual(network);
});

test('a working connection reports both paths, switches included', () => {
  expect(connectToServer(buildNetwork())).toMatchObject({
    failure: null,
    request: { path: ['PC1', 'SW1', 'R1', 'R2', 'SRV1'] },
    reply: { path: ['SRV1', 'R2', 'R1', 'SW1', 'PC1'], remainingTtl: 62 },
  });
});

test.each<[string, Parameters<typeof buildNetwork>[0], string, string]>([
  ['a shut-down port', { sw1Ports: { 'Gi0/2': { isShutdown: true } } }, 'PC1', 'linkDown'],
  ['another access VLAN', { sw1Ports: { 'Gi0/2': { vlan: 30 } } }, 'PC1', 'noArpReply'],
  ['a pruned trunk', { sw1Ports: { 'Gi0/1': { trunkVlans: [30] } } }, 'PC1', 'noArpReply'],
  ['an off-link gateway', { pc1: { gateway: '10.0.11.1' } }, 'PC1', 'noRoute'],
  [
    'a mask that makes the server on-link',
    { pc1: { address: '10.0.10.11/16' } },
    'PC1',
    'noArpReply',
  ],
  ['a host as the gateway', { pc1: { gateway: '10.0.10.12' } }, 'PC2', 'notForwarding'],
  ['a missing default route', { r1: { routes: [] } }, 'R1', 'noRoute'],
  ['a closed port', { server: { tcpPorts: [22] } }, 'SRV1', 'portClosed'],
])('%s stops the request', (_title, overrides, deviceId, reason) => {
  const { failure } = connectToServer(buildNetwork(overrides));
  expect(failure).toMatchObject({ deviceId, reason, direction: 'request' });
});

test('a missing return route stops the reply', () => {
  const { failure } = connectToServer(buildNetwork({ r2: { routes: [] } }));
  expect(failure).toEqual({ deviceId: 'R2', reason: 'noRoute', direction: 'reply' });
});

test('the first matching ACL rule decides', () => {
  expect(connectToServer(buildFilteredNetwork([PERMIT_HTTPS, DENY_ALL])).failure).toBeNull();
  expect(connectToServer(buildFilteredNetwork([DENY_ALL, PERMIT_HTTPS])).failure).toMatchObject({
    deviceId: 'R1',
    aclName: 'LAN',
    ruleIndex: 0,
  });
});

test.each<Partial<ConnectionQuery>>([
  { port: 22 },
  { protocol: 'udp' },
  { protocol: 'icmp', port: undefined },
])('the implicit deny drops %j when only TCP 443 is permitted', (query) => {
  const { failure } = connectToServer(buildFilteredNetwork([PERMIT_HTTPS]), query);
  expect(failure).toMatchObject({ reason: 'aclDenied', ruleIndex: null });
});

test('different fixed speeds give no link', () => {
  const network = buildNetwork({ pc1: { speed: 1000 }, sw1Ports: { 'Gi0/2': { speed: 100 } } });
  expect(connectToServer(network).failure?.reason).toBe('linkDown');
});

test('a fixed 100/full port opposite a negotiating one is up but lossy', () => {
  const network = buildNetwork({ sw1Ports: { 'Gi0/2': { speed: 100, duplex: 'full' } } });
  expect(connectToServer(network)).toMatchObject({ failure: null, isLossy: true });
});
