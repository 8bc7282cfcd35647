import { buildNetwork } from '../../../testing/builders/network';
import type { AclRule, Network } from '../network/network';
import { applyEdits, type NetworkEdit } from './edits';
import { gradeTicket } from './gradeTicket';
import type { Requirement } from './requirement';

const NAME = 'intranet.corp.example';
const INTRANET = { kind: 'intranet', targetId: 'SRV1', name: NAME } as const;
const REQUIREMENTS: Requirement[] = [
  { kind: 'allowed', hostId: 'PC1', service: INTRANET },
  { kind: 'allowed', hostId: 'PC2', service: INTRANET },
];
const REPORTED_LABEL = `PC1 can open ${NAME}`;

function listIncorrectParts(
  network: Network,
  repairedNetwork: Network,
  extraRequirements: Requirement[],
) {
  const faults = [{ kind: 'wrongAddress' as const, requirementIndex: 0 }];
  const ticket = { network, faults, requirements: [...REQUIREMENTS, ...extraRequirements] };
  return gradeTicket(ticket, repairedNetwork).parts.filter(({ isCorrect }) => !isCorrect);
}

function listIncorrectPartsAfter(
  network: Network,
  edits: NetworkEdit[],
  extraRequirements: Requirement[] = [],
) {
  return listIncorrectParts(network, applyEdits(network, edits), extraRequirements);
}

describe('a duplex mismatch', () => {
  const link = { speed: 100, duplex: 'full' } as const;
  const network = buildNetwork({ sw1Ports: { 'Gi0/2': link } });
  const hostFix: NetworkEdit = { type: 'setHostLink', deviceId: 'PC1', link };
  const switchFix: NetworkEdit = {
    type: 'setSwitchPort',
    deviceId: 'SW1',
    port: { name: 'Gi0/2', vlan: 10 },
  };

  test.each([hostFix, switchFix])('earns every part when fixed on $deviceId', (fix) => {
    expect(listIncorrectPartsAfter(network, [fix])).toEqual([]);
  });

  test('loses one part when the fix breaks another host', () => {
    const regression = { ...switchFix, port: { name: 'Gi0/3', vlan: 30 } };
    expect(listIncorrectPartsAfter(network, [switchFix, regression])).toMatchObject([
      { label: 'Everything else still works', details: [`PC2 can't open ${NAME}`] },
    ]);
  });

  test('earns no regression part while nothing is fixed', () => {
    expect(listIncorrectPartsAfter(network, [])).toMatchObject([
      { label: REPORTED_LABEL },
      { label: 'Everything else still works', details: ['Counts once something is fixed'] },
    ]);
  });
});

test('pointing a name at another web server earns no credit', () => {
  const network = buildNetwork({
    pc2: { tcpPorts: [443] },
    server: { dnsRecords: [{ name: NAME, address: '10.0.20.6' }] },
  });
  const record = { name: NAME, address: '10.0.10.12' };
  const parts = listIncorrectPartsAfter(network, [
    { type: 'setDnsRecord', deviceId: 'SRV1', record },
  ]);
  expect(parts.map(({ label }) => label)).toContain(REPORTED_LABEL);
});

test('a static address on a DHCP client loses the address part', () => {
  const network = buildNetwork({ pc1: { address: 'dhcp' } });
  const addressing = { address: '10.0.10.11/24', gateway: '10.0.10.1', dnsServer: '10.0.20.5' };
  const parts = listIncorrectPartsAfter(
    network,
    [{ type: 'setHostAddressing', deviceId: 'PC1', addressing }],
    [{ kind: 'address', hostId: 'PC1', vlan: 10, subnet: '10.0.10.0/24', assignment: 'dhcp' }],
  );
  expect(parts).toMatchObject([{ label: 'PC1 gets a VLAN 10 address from DHCP' }]);
});

describe('an ACL with its deny rule first', () => {
  const permitAll: AclRule = {
    action: 'permit',
    protocol: 'ip',
    source: 'any',
    destination: 'any',
  };
  const permitHttps: AclRule = { ...permitAll, protocol: 'tcp', port: 443 };
  const denyTcp: AclRule = { ...permitAll, action: 'deny', protocol: 'tcp' };
  const buildAclNetwork = (rules: AclRule[]) =>
    buildNetwork({ r1: { acls: [{ name: 'LAN', rules }] }, r1Lan: { inboundAcl: 'LAN' } });
  const listIncorrectPartsWith = (rules: AclRule[]) =>
    listIncorrectParts(buildAclNetwork([denyTcp, permitHttps, permitAll]), buildAclNetwork(rules), [
      { kind: 'blocked', hostId: 'PC1', service: { kind: 'ssh', targetId: 'SRV1' } },
    ]);

  test.each([
    ['moving', [permitHttps, denyTcp, permitAll]],
    ['adding', [permitHttps, denyTcp, permitHttps, permitAll]],
    ['narrowing', [{ ...denyTcp, port: 22 }, permitHttps, permitAll]],
  ])('earns every part when fixed by %s a rule', (_, rules) => {
    expect(listIncorrectPartsWith(rules)).toEqual([]);
  });

  test('loses one part when the deny rule is removed', () => {
    expect(listIncorrectPartsWith([permitHttps, permitAll])).toMatchObject([
      { label: 'Blocked traffic stays blocked', details: ['PC1 can SSH to SRV1'] },
    ]);
  });
});

test('an earned part for related problems names them', () => {
  const ticket = {
    network: buildNetwork({ server: { dnsRecords: [{ name: NAME, address: '10.0.20.6' }] } }),
    faults: [{ kind: 'wrongDnsRecord' as const, requirementIndex: 0 }],
    requirements: REQUIREMENTS,
  };
  expect(gradeTicket(ticket, buildNetwork()).parts).toContainEqual({
    label: 'Related problems are fixed too',
    isCorrect: true,
    details: [`PC2 can open ${NAME}`],
  });
});
