import type { Router } from '../../network/network';
import { createNamedService, INTERNET_SERVICE, type Service } from '../services';
import {
  createAccessPorts,
  createAclRule,
  createDefaultRoute,
  createHost,
  createProvider,
  createSubinterface,
  createSwitch,
  createTransitEnd,
  createTrunkPort,
  drawClient,
  getHostOperand,
  type SiteFactory,
} from '../siteDesign';

/** A firewall that filters traffic to PoE devices on a second, trunked switch. */
export const createClinic: SiteFactory = ({ staff, facility, providerTransit }, random) => {
  const accessPoint = { ...createHost('AP1', facility, 0), poeWatts: 30 };
  const camera = { ...createHost('CAM1', facility, 1), poeWatts: 15.4 };
  const trunk = createTrunkPort([staff, facility]);
  const poeSwitch = createSwitch(2, [staff, facility], [trunk, ...createAccessPorts(facility, 2)]);
  const ssh: Service = { kind: 'ssh', targetId: 'AP1' };
  const rules = [
    createAclRule('permit', 'tcp', getHostOperand(accessPoint), 443),
    createAclRule('permit', 'tcp', getHostOperand(camera), 554),
    createAclRule('deny', 'tcp', facility.subnet),
    createAclRule('permit', 'ip', 'any'),
  ];
  const firewall: Router = {
    kind: 'router',
    id: 'FW1',
    interfaces: [
      { name: 'Gi0/0' },
      createSubinterface(staff),
      { ...createSubinterface(facility), outboundAcl: 'FACILITY' },
      createTransitEnd('Gi0/1', providerTransit, 'downstream'),
    ],
    routes: [createDefaultRoute(providerTransit.upstream)],
    acls: [{ name: 'FACILITY', rules }],
    dhcpScopes: [staff.scope],
  };
  return {
    name: 'Clinic',
    network: {
      devices: [
        createProvider(providerTransit, [staff, facility]),
        firewall,
        createSwitch(1, [staff, facility], [trunk, trunk, ...createAccessPorts(staff, 2)]),
        { ...poeSwitch, poeBudgetWatts: 65 },
        accessPoint,
        camera,
        createHost('SRV1', staff, 0, 'windows'),
        drawClient('PC1', staff, 1, random),
      ],
      links: [
        { from: 'ISP:Gi0/0', to: 'FW1:Gi0/1' },
        { from: 'FW1:Gi0/0', to: 'SW1:Gi0/1' },
        { from: 'SW1:Gi0/2', to: 'SW2:Gi0/1' },
        { from: 'SW1:Gi0/3', to: 'PC1' },
        { from: 'SW1:Gi0/4', to: 'SRV1' },
        { from: 'SW2:Gi0/2', to: 'CAM1' },
        { from: 'SW2:Gi0/3', to: 'AP1' },
      ],
    },
    nodes: [
      { id: 'FW1', kind: 'firewall', column: 0.5, row: 0, role: 'Firewall and DHCP server' },
      { id: 'ISP', kind: 'cloud', column: 2.5, row: 0, role: 'Internet provider' },
      { id: 'SW1', kind: 'switch', column: 0.5, row: 1, role: 'Access switch' },
      { id: 'SW2', kind: 'switch', column: 2.5, row: 1, role: 'PoE switch' },
      { id: 'PC1', kind: 'desktop', column: 0, row: 2, role: 'Front desk computer' },
      { id: 'SRV1', kind: 'server', column: 1, row: 2, role: 'DNS and file server' },
      { id: 'CAM1', kind: 'camera', column: 2, row: 2, role: 'PoE camera' },
      { id: 'AP1', kind: 'accessPoint', column: 3, row: 2, role: 'PoE access point' },
    ],
    zones: [
      { segment: staff, hostIds: ['PC1', 'SRV1'] },
      { segment: facility, hostIds: ['CAM1', 'AP1'] },
    ],
    dnsServerId: 'SRV1',
    services: [
      createNamedService('files', 'SRV1', 'files'),
      createNamedService('camera', 'CAM1', 'cam1'),
      createNamedService('accessPoint', 'AP1', 'ap1'),
      INTERNET_SERVICE,
      { kind: 'ping', targetId: 'CAM1' },
      ssh,
    ],
    blocked: { segment: staff, services: [ssh] },
  };
};
