import type { Router } from '../../network/network';
import { createNamedService, INTERNET_SERVICE } from '../services';
import {
  createAccessPorts,
  createDefaultRoute,
  createGateway,
  createHost,
  createProvider,
  createSwitch,
  createTransitEnd,
  drawClient,
  type SiteFactory,
} from '../siteDesign';

/** A branch that reaches DHCP, DNS and the provider through the head office. */
export const createBranch: SiteFactory = (
  { staff, servers, guests, transits: [wan], providerTransit },
  random,
) => {
  const server = { ...createHost('SRV1', servers, 0, 'windows'), dhcpScopes: [staff.scope] };
  const headOfficeRouter: Router = {
    kind: 'router',
    id: 'R2',
    interfaces: [
      createGateway('Gi0/0', servers),
      createTransitEnd('Gi0/1', wan, 'upstream'),
      createTransitEnd('Gi0/2', providerTransit, 'downstream'),
    ],
    routes: [
      createDefaultRoute(providerTransit.upstream),
      { destination: staff.subnet, nextHop: wan.downstream },
    ],
  };
  const branchRouter: Router = {
    kind: 'router',
    id: 'R1',
    interfaces: [
      { ...createGateway('Gi0/0', staff), dhcpRelay: servers.staticAddresses[0] },
      createTransitEnd('Gi0/1', wan, 'downstream'),
    ],
    routes: [createDefaultRoute(wan.upstream)],
  };
  return {
    name: 'Branch and head office',
    network: {
      devices: [
        createProvider(providerTransit, [staff, servers, wan]),
        branchRouter,
        headOfficeRouter,
        createSwitch(1, [staff, guests], createAccessPorts(staff, 3)),
        createSwitch(2, [servers, guests], createAccessPorts(servers, 3)),
        server,
        createHost('WEB1', servers, 1, 'linux'),
        drawClient('PC1', staff, 0, random),
        drawClient('PC2', staff, 1, random),
      ],
      links: [
        { from: 'ISP:Gi0/0', to: 'R2:Gi0/2' },
        { from: 'R1:Gi0/1', to: 'R2:Gi0/1' },
        { from: 'R1:Gi0/0', to: 'SW1:Gi0/1' },
        { from: 'R2:Gi0/0', to: 'SW2:Gi0/1' },
        { from: 'SW1:Gi0/2', to: 'PC1' },
        { from: 'SW1:Gi0/3', to: 'PC2' },
        { from: 'SW2:Gi0/2', to: 'SRV1' },
        { from: 'SW2:Gi0/3', to: 'WEB1' },
      ],
    },
    nodes: [
      { id: 'ISP', kind: 'cloud', column: 2.5, row: 0, role: 'Internet provider' },
      { id: 'R1', kind: 'router', column: 0.5, row: 1, role: 'Branch router' },
      { id: 'R2', kind: 'router', column: 2.5, row: 1, role: 'Head office router' },
      { id: 'SW1', kind: 'switch', column: 0.5, row: 2, role: 'Branch switch' },
      { id: 'SW2', kind: 'switch', column: 2.5, row: 2, role: 'Server switch' },
      { id: 'PC1', kind: 'desktop', column: 0, row: 3, role: 'Branch desktop' },
      { id: 'PC2', kind: 'laptop', column: 1, row: 3, role: 'Branch laptop' },
      { id: 'SRV1', kind: 'server', column: 2, row: 3, role: 'DNS and DHCP server' },
      { id: 'WEB1', kind: 'server', column: 3, row: 3, role: 'Web server' },
    ],
    zones: [
      { segment: staff, hostIds: ['PC1', 'PC2'] },
      { segment: servers, hostIds: ['SRV1', 'WEB1'] },
    ],
    dnsServerId: 'SRV1',
    services: [createNamedService('intranet', 'WEB1', 'intranet'), INTERNET_SERVICE],
  };
};
