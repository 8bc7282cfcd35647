import type { Router } from '../../network/network';
import { createNamedService, INTERNET_SERVICE, type Service } from '../services';
import {
  createAccessPorts,
  createAclRule,
  createDefaultRoute,
  createDnsPermitRule,
  createGateway,
  createHost,
  createProvider,
  createSwitch,
  createTransitEnd,
  drawClient,
  getHostOperand,
  type SiteFactory,
} from '../siteDesign';

/** One router between staff, servers and the provider, with an ACL in front of the servers. */
export const createOffice: SiteFactory = ({ staff, servers, guests, providerTransit }, random) => {
  const dnsServer = createHost('DNS1', servers, 0, 'linux');
  const webServer = createHost('WEB1', servers, 1, 'linux');
  const ssh: Service = { kind: 'ssh', targetId: 'WEB1' };
  const rules = [
    createDnsPermitRule(dnsServer),
    createAclRule('permit', 'tcp', getHostOperand(webServer), 443),
    createAclRule('permit', 'icmp', 'any'),
    createAclRule('deny', 'ip', 'any'),
  ];
  const router: Router = {
    kind: 'router',
    id: 'R1',
    interfaces: [
      createGateway('Gi0/0', staff),
      { ...createGateway('Gi0/1', servers), outboundAcl: 'SERVERS' },
      createTransitEnd('Gi0/2', providerTransit, 'downstream'),
    ],
    routes: [createDefaultRoute(providerTransit.upstream)],
    acls: [{ name: 'SERVERS', rules }],
    dhcpScopes: [staff.scope],
  };
  return {
    name: 'Small office',
    network: {
      devices: [
        createProvider(providerTransit, [staff, servers]),
        router,
        createSwitch(1, [staff, guests], createAccessPorts(staff, 3)),
        createSwitch(2, [servers, guests], createAccessPorts(servers, 3)),
        dnsServer,
        webServer,
        drawClient('PC1', staff, 0, random),
        drawClient('PC2', staff, 1, random),
      ],
      links: [
        { from: 'ISP:Gi0/0', to: 'R1:Gi0/2' },
        { from: 'R1:Gi0/0', to: 'SW1:Gi0/1' },
        { from: 'R1:Gi0/1', to: 'SW2:Gi0/1' },
        { from: 'SW1:Gi0/2', to: 'PC1' },
        { from: 'SW1:Gi0/3', to: 'PC2' },
        { from: 'SW2:Gi0/2', to: 'DNS1' },
        { from: 'SW2:Gi0/3', to: 'WEB1' },
      ],
    },
    nodes: [
      { id: 'ISP', kind: 'cloud', column: 1.5, row: 0, role: 'Internet provider' },
      { id: 'R1', kind: 'router', column: 1.5, row: 1, role: 'Router and DHCP server' },
      { id: 'SW1', kind: 'switch', column: 0.5, row: 2, role: 'Access switch' },
      { id: 'SW2', kind: 'switch', column: 2.5, row: 2, role: 'Server switch' },
      { id: 'PC1', kind: 'desktop', column: 0, row: 3, role: 'Staff desktop' },
      { id: 'PC2', kind: 'laptop', column: 1, row: 3, role: 'Staff laptop' },
      { id: 'DNS1', kind: 'server', column: 2, row: 3, role: 'DNS server' },
      { id: 'WEB1', kind: 'server', column: 3, row: 3, role: 'Web server' },
    ],
    zones: [
      { segment: staff, hostIds: ['PC1', 'PC2'] },
      { segment: servers, hostIds: ['DNS1', 'WEB1'] },
    ],
    dnsServerId: 'DNS1',
    services: [
      createNamedService('intranet', 'WEB1', 'intranet'),
      INTERNET_SERVICE,
      { kind: 'ping', targetId: 'WEB1' },
      ssh,
    ],
    blocked: { segment: staff, services: [ssh] },
  };
};
