import type { Router } from '../../network/network';
import { createNamedService } from '../services';
import {
  createAccessPorts,
  createDefaultRoute,
  createGateway,
  createHost,
  createSwitch,
  createTransitEnd,
  drawClient,
  type SiteFactory,
} from '../siteDesign';

/** Two buildings joined by a core router, which also serves DHCP. */
export const createCampus: SiteFactory = (
  { staff, servers, guests, transits: [west, east] },
  random,
) => {
  const staffRouter: Router = {
    kind: 'router',
    id: 'R1',
    interfaces: [
      { ...createGateway('Gi0/0', staff), dhcpRelay: west.upstream },
      createTransitEnd('Gi0/1', west, 'downstream'),
    ],
    routes: [createDefaultRoute(west.upstream)],
  };
  const coreRouter: Router = {
    kind: 'router',
    id: 'R2',
    interfaces: [
      createTransitEnd('Gi0/0', west, 'upstream'),
      createTransitEnd('Gi0/1', east, 'upstream'),
    ],
    routes: [
      { destination: staff.subnet, nextHop: west.downstream },
      { destination: servers.subnet, nextHop: east.downstream },
    ],
    dhcpScopes: [staff.scope],
  };
  const serverRouter: Router = {
    kind: 'router',
    id: 'R3',
    interfaces: [createGateway('Gi0/0', servers), createTransitEnd('Gi0/1', east, 'downstream')],
    routes: [west, staff].map(({ subnet }) => ({ destination: subnet, nextHop: east.upstream })),
  };
  return {
    name: 'Two-building campus',
    network: {
      devices: [
        staffRouter,
        coreRouter,
        serverRouter,
        createSwitch(1, [staff, guests], createAccessPorts(staff, 3)),
        createSwitch(2, [servers, guests], createAccessPorts(servers, 3)),
        createHost('SRV1', servers, 0, 'linux'),
        createHost('FS1', servers, 1, 'windows'),
        drawClient('PC1', staff, 0, random),
        drawClient('PC2', staff, 1, random),
      ],
      links: [
        { from: 'R2:Gi0/0', to: 'R1:Gi0/1' },
        { from: 'R2:Gi0/1', to: 'R3:Gi0/1' },
        { from: 'R1:Gi0/0', to: 'SW1:Gi0/1' },
        { from: 'R3:Gi0/0', to: 'SW2:Gi0/1' },
        { from: 'SW1:Gi0/2', to: 'PC1' },
        { from: 'SW1:Gi0/3', to: 'PC2' },
        { from: 'SW2:Gi0/2', to: 'SRV1' },
        { from: 'SW2:Gi0/3', to: 'FS1' },
      ],
    },
    nodes: [
      { id: 'R2', kind: 'router', column: 1.5, row: 0, role: 'Core router and DHCP server' },
      { id: 'R1', kind: 'router', column: 0.5, row: 1, role: 'Office router' },
      { id: 'R3', kind: 'router', column: 2.5, row: 1, role: 'Data center router' },
      { id: 'SW1', kind: 'switch', column: 0.5, row: 2, role: 'Access switch' },
      { id: 'SW2', kind: 'switch', column: 2.5, row: 2, role: 'Server switch' },
      { id: 'PC1', kind: 'desktop', column: 0, row: 3, role: 'Staff desktop' },
      { id: 'PC2', kind: 'laptop', column: 1, row: 3, role: 'Staff laptop' },
      { id: 'SRV1', kind: 'server', column: 2, row: 3, role: 'DNS and web server' },
      { id: 'FS1', kind: 'server', column: 3, row: 3, role: 'File server' },
    ],
    zones: [
      { segment: staff, hostIds: ['PC1', 'PC2'] },
      { segment: servers, hostIds: ['SRV1', 'FS1'] },
    ],
    dnsServerId: 'SRV1',
    services: [
      createNamedService('files', 'FS1', 'files'),
      createNamedService('intranet', 'SRV1', 'intranet'),
    ],
  };
};
