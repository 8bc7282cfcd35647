import type { Router } from '../../network/network';
import { createNamedService, type Service } from '../services';
import {
  createAccessPorts,
  createAclRule,
  createDnsPermitRule,
  createHost,
  createSubinterface,
  createSwitch,
  createTrunkPort,
  drawClient,
  getHostOperand,
  type SiteFactory,
} from '../siteDesign';

/** Three VLANs over two trunks to one router port. Guests may use only DNS and the intranet. */
export const createLibrary: SiteFactory = ({ staff, servers, guests }, random) => {
  const dnsServer = createHost('SRV1', servers, 0, 'windows');
  const webServer = createHost('WEB1', servers, 1, 'linux');
  const trunk = createTrunkPort([staff, servers, guests]);
  const staffServices: Service[] = [
    createNamedService('files', 'SRV1', 'files'),
    { kind: 'ssh', targetId: 'WEB1' },
    { kind: 'ping', targetId: 'PC1' },
  ];
  const rules = [
    createDnsPermitRule(dnsServer),
    createAclRule('permit', 'tcp', getHostOperand(webServer), 443),
    createAclRule('deny', 'ip', servers.subnet),
    createAclRule('deny', 'ip', staff.subnet),
    createAclRule('permit', 'ip', 'any'),
  ];
  const router: Router = {
    kind: 'router',
    id: 'R1',
    interfaces: [
      { name: 'Gi0/0' },
      createSubinterface(staff),
      createSubinterface(servers),
      { ...createSubinterface(guests), inboundAcl: 'GUESTS' },
    ],
    acls: [{ name: 'GUESTS', rules }],
    dhcpScopes: [staff.scope, guests.scope],
  };
  return {
    name: 'Public library',
    network: {
      devices: [
        router,
        createSwitch(1, [servers, staff, guests], [trunk, trunk, ...createAccessPorts(servers, 2)]),
        createSwitch(
          2,
          [servers, staff, guests],
          [trunk, ...createAccessPorts(staff, 2), ...createAccessPorts(guests, 2)],
        ),
        dnsServer,
        webServer,
        drawClient('PC1', staff, 0, random),
        drawClient('PC2', staff, 1, random),
        drawClient('PC3', guests, 0, random),
        drawClient('PC4', guests, 1, random),
      ],
      links: [
        { from: 'R1:Gi0/0', to: 'SW1:Gi0/1' },
        { from: 'SW1:Gi0/2', to: 'SW2:Gi0/1' },
        { from: 'SW1:Gi0/3', to: 'SRV1' },
        { from: 'SW1:Gi0/4', to: 'WEB1' },
        { from: 'SW2:Gi0/2', to: 'PC1' },
        { from: 'SW2:Gi0/3', to: 'PC2' },
        { from: 'SW2:Gi0/4', to: 'PC3' },
        { from: 'SW2:Gi0/5', to: 'PC4' },
      ],
    },
    nodes: [
      { id: 'R1', kind: 'router', column: 0.5, row: 0, role: 'Router and DHCP server' },
      { id: 'SRV1', kind: 'server', column: 2, row: 0, role: 'DNS and file server' },
      { id: 'WEB1', kind: 'server', column: 3, row: 0, role: 'Web server' },
      { id: 'SW1', kind: 'switch', column: 1.5, row: 1, role: 'Core switch' },
      { id: 'SW2', kind: 'switch', column: 1.5, row: 2, role: 'Access switch' },
      { id: 'PC1', kind: 'desktop', column: 0, row: 3, role: 'Staff desktop' },
      { id: 'PC2', kind: 'laptop', column: 1, row: 3, role: 'Staff laptop' },
      { id: 'PC3', kind: 'desktop', column: 2, row: 3, role: 'Guest desktop' },
      { id: 'PC4', kind: 'desktop', column: 3, row: 3, role: 'Guest desktop' },
    ],
    zones: [
      { segment: staff, hostIds: ['PC1', 'PC2'] },
      { segment: guests, hostIds: ['PC3', 'PC4'] },
      { segment: servers, hostIds: ['SRV1', 'WEB1'] },
    ],
    dnsServerId: 'SRV1',
    services: [createNamedService('intranet', 'WEB1', 'intranet'), ...staffServices],
    blocked: { segment: guests, services: staffServices },
  };
};
