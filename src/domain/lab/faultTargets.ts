import { findPeerPort, getDevice, listHosts, listSwitches } from '../network/devices';
import type {
  Device,
  Host,
  HostAddressing,
  RouterInterface,
  Switch,
  SwitchPort,
} from '../network/network';
import type { FaultVariant } from './faultDefinition';
import type { Site } from './site';
import type { Evidence } from './ticket';

type Change = Pick<FaultVariant, 'deviceId' | 'nearestDeviceId' | 'injectionEdits' | 'fixEdits'>;

export type CabledPort = { device: Switch; port: SwitchPort; peer: Device; peerPortName: string };

/** Lists the statically addressed hosts that have a terminal to show their settings. */
export function listStaticHosts({ network }: Site): Host[] {
  return listHosts(network).filter(({ os, address }) => os !== undefined && address !== 'dhcp');
}

export function listCabledPorts({ network }: Site): CabledPort[] {
  return listSwitches(network).flatMap((device) =>
    device.ports.flatMap((port) => {
      const peerPort = findPeerPort(network, device.id, port.name);
      if (!peerPort) return [];
      const peer = getDevice(network, peerPort.deviceId);
      return [{ device, port, peer, peerPortName: peerPort.portName }];
    }),
  );
}

export function changeAddressing(host: Host, changes: Partial<HostAddressing>): Change {
  const { id: deviceId, address, gateway, dnsServer } = host;
  const addressing = { address, gateway, dnsServer };
  const fix = { type: 'setHostAddressing', deviceId, addressing } as const;
  const injection = { ...fix, addressing: { ...addressing, ...changes } };
  return { deviceId, nearestDeviceId: deviceId, injectionEdits: [injection], fixEdits: [fix] };
}

export function changeSwitchPort(
  { device, port, peer }: { device: Switch; port: SwitchPort; peer?: Device },
  changes: Partial<SwitchPort>,
): Change {
  const deviceId = device.id;
  const fix = { type: 'setSwitchPort', deviceId, port } as const;
  const injection = { ...fix, port: { ...port, ...changes } };
  return { deviceId, nearestDeviceId: peer?.id, injectionEdits: [injection], fixEdits: [fix] };
}

export function changeRouterInterface(
  deviceId: string,
  routerInterface: RouterInterface,
  changes: Partial<RouterInterface>,
): Change {
  const fix = { type: 'setRouterInterface', deviceId, routerInterface } as const;
  const injection = { ...fix, routerInterface: { ...routerInterface, ...changes } };
  return { deviceId, injectionEdits: [injection], fixEdits: [fix] };
}

export function createEvidence(device: Device, command: string, ...phrases: string[]): Evidence {
  return { deviceId: device.id, command, phrases };
}
