import type { Router } from '../../network/network';
import { createNamedService } from '../services';
import {
  createAccessPorts,
  createHost,
  createSubinterface,
  createSwitch,
  createTrunkPort,
  drawClient,
  type SiteFactory,
} from '../siteDesign';

/** One PoE switch with three VLANs, routed over a single trunk. */
export const createWarehouse: SiteFactory = ({ staff, servers, facility }, random) => {
  const router: Router = {
    kind: 'router',
    id: 'R1',
    interfaces: [
      { name: 'Gi0/0' },
      { ...createSubinterface(staff), dhcpRelay: servers.staticAddresses[0] },
      createSubinterface(servers),
      createSubinterface(facility),
    ],
  };
  const ports = [
    createTrunkPort([staff, servers, facility]),
    ...createAccessPorts(servers, 2),
    ...createAccessPorts(staff, 2),
    ...createAccessPorts(facility, 2),
  ];
  return {
    name: 'Warehouse',
    network: {
      devices: [
        router,
        { ...createSwitch(1, [servers, staff, facility], ports), poeBudgetWatts: 55 },
        { ...createHost('SRV1', servers, 0, 'linux'), dhcpScopes: [staff.scope] },
        createHost('FS1', servers, 1, 'windows'),
        { ...createHost('CAM1', facility, 0), poeWatts: 15.4 },
        { ...createHost('CAM2', facility, 1), poeWatts: 15.4 },
        createHost('PRN1', staff, 0),
        drawClient('PC1', staff, 1, random),
      ],
      links: [
        { from: 'R1:Gi0/0', to: 'SW1:Gi0/1' },
        { from: 'SW1:Gi0/2', to: 'SRV1' },
        { from: 'SW1:Gi0/3', to: 'FS1' },
        { from: 'SW1:Gi0/4', to: 'PC1' },
        { from: 'SW1:Gi0/5', to: 'PRN1' },
        { from: 'SW1:Gi0/6', to: 'CAM1' },
        { from: 'SW1:Gi0/7', to: 'CAM2' },
      ],
    },
    nodes: [
      { id: 'R1', kind: 'router', column: 0.5, row: 0, role: 'Router' },
      { id: 'SRV1', kind: 'server', column: 2, row: 0, role: 'DNS and DHCP server' },
      { id: 'FS1', kind: 'server', column: 3, row: 0, role: 'File server' },
      { id: 'SW1', kind: 'switch', column: 1.5, row: 1, role: 'PoE switch' },
      { id: 'PC1', kind: 'desktop', column: 0, row: 2, role: 'Staff desktop' },
      { id: 'PRN1', kind: 'printer', column: 1, row: 2, role: 'Label printer' },
      { id: 'CAM1', kind: 'camera', column: 2, row: 2, role: 'PoE camera' },
      { id: 'CAM2', kind: 'camera', column: 3, row: 2, role: 'PoE camera' },
    ],
    zones: [
      { segment: staff, hostIds: ['PC1', 'PRN1'] },
      { segment: facility, hostIds: ['CAM1', 'CAM2'] },
      { segment: servers, hostIds: ['SRV1', 'FS1'] },
    ],
    dnsServerId: 'SRV1',
    services: [
      createNamedService('files', 'FS1', 'files'),
      createNamedService('printer', 'PRN1', 'prn1'),
      createNamedService('camera', 'CAM1', 'cam1'),
      createNamedService('camera', 'CAM2', 'cam2'),
    ],
  };
};
