import type { Host, Network, Router, Switch, SwitchPort } from '../../src/domain/network/network';

type NetworkOverrides = {
  pc1?: Partial<Host>;
  pc2?: Partial<Host>;
  server?: Partial<Host>;
  sw1?: Partial<Switch>;
  /** Indexed by port name. */
  sw1Ports?: Record<string, Partial<SwitchPort>>;
  r1?: Partial<Router>;
  /** Overrides R1's VLAN 10 subinterface. */
  r1Lan?: Partial<Router['interfaces'][number]>;
  r2?: Partial<Router>;
};

/** PC1 (Windows) and PC2 (Linux) on SW1, a trunk to R1, a routed link to R2, and SRV1 behind R2. */
export function buildNetwork(overrides: NetworkOverrides = {}): Network {
  const client = { kind: 'host', gateway: '10.0.10.1', dnsServer: '10.0.20.5' } as const;
  const ports: SwitchPort[] = [
    { name: 'Gi0/1', trunkVlans: [10, 30] },
    { name: 'Gi0/2', vlan: 10 },
    { name: 'Gi0/3', vlan: 10 },
    { name: 'Gi0/4' },
  ];
  return {
    devices: [
      {
        kind: 'router',
        id: 'R1',
        interfaces: [
          { name: 'Gi0/0' },
          { name: 'Gi0/0.10', address: '10.0.10.1/24', ...overrides.r1Lan },
          { name: 'Gi0/1', address: '10.0.0.1/30' },
        ],
        routes: [{ destination: '0.0.0.0/0', nextHop: '10.0.0.2' }],
        ...overrides.r1,
      },
      {
        kind: 'router',
        id: 'R2',
        interfaces: [
          { name: 'Gi0/0', address: '10.0.0.2/30' },
          { name: 'Gi0/1', address: '10.0.20.1/24' },
        ],
        routes: [{ destination: '10.0.10.0/24', nextHop: '10.0.0.1' }],
        ...overrides.r2,
      },
      {
        kind: 'switch',
        id: 'SW1',
        vlans: [
          { id: 10, name: 'STAFF' },
          { id: 30, name: 'GUEST' },
        ],
        management: { vlan: 10, address: '10.0.10.2/24', gateway: '10.0.10.1' },
        ports: ports.map((port) => ({ ...port, ...overrides.sw1Ports?.[port.name] })),
        ...overrides.sw1,
      },
      {
        kind: 'host',
        id: 'SRV1',
        os: 'linux',
        address: '10.0.20.5/24',
        gateway: '10.0.20.1',
        tcpPorts: [443],
        dnsRecords: [{ name: 'intranet.corp.example', address: '10.0.20.5' }],
        ...overrides.server,
      },
      { ...client, id: 'PC2', os: 'linux', address: '10.0.10.12/24', ...overrides.pc2 },
      { ...client, id: 'PC1', os: 'windows', address: '10.0.10.11/24', ...overrides.pc1 },
    ],
    links: [
      { from: 'PC1', to: 'SW1:Gi0/2' },
      { from: 'PC2', to: 'SW1:Gi0/3' },
      { from: 'SW1:Gi0/1', to: 'R1:Gi0/0' },
      { from: 'R1:Gi0/1', to: 'R2:Gi0/0' },
      { from: 'R2:Gi0/1', to: 'SRV1' },
    ],
  };
}
