import { sortBy } from '../collections/arrays';
import { findPeerPort, getDevice, HOST_PORT_NAME } from './devices';
import type { Device, Network, Switch, SwitchPort } from './network';

/** The 802.3at maximum at the switch port. */
export const STATIC_RESERVATION_WATTS = 30;

type PowerAllocation = {
  port: SwitchPort;
  status: 'on' | 'reserved' | 'denied' | 'off';
  allocatedWatts: number;
  poweredDeviceId: string | null;
};

function allocatePort(
  network: Network,
  switchId: string,
  port: SwitchPort,
  remainingWatts: number,
): PowerAllocation {
  const peerPort = findPeerPort(network, switchId, port.name);
  const peer = peerPort && getDevice(network, peerPort.deviceId);
  const demandWatts = peer?.kind === 'host' ? (peer.poeWatts ?? 0) : 0;
  const poweredDeviceId = peer && demandWatts > 0 ? peer.id : null;
  const requestedWatts = port.poe === 'static' ? STATIC_RESERVATION_WATTS : demandWatts;
  const unpowered = { port, poweredDeviceId, allocatedWatts: 0 };
  if (port.isShutdown || port.poe === 'off' || requestedWatts === 0) {
    return { ...unpowered, status: 'off' };
  }
  if (requestedWatts > remainingWatts) return { ...unpowered, status: 'denied' };
  const status = poweredDeviceId ? 'on' : 'reserved';
  return { port, poweredDeviceId, status, allocatedWatts: requestedWatts };
}

/** Serves static reservations first, then other ports in order. The result is in port order. */
export function allocatePower(network: Network, device: Switch): PowerAllocation[] {
  let remainingWatts = device.poeBudgetWatts ?? 0;
  const allocations = sortBy(device.ports, ({ poe }) => (poe === 'static' ? 0 : 1)).map((port) => {
    const allocation = allocatePort(network, device.id, port, remainingWatts);
    remainingWatts -= allocation.allocatedWatts;
    return allocation;
  });
  return sortBy(allocations, ({ port }) => device.ports.indexOf(port));
}

export function hasPower(network: Network, device: Device): boolean {
  if (device.kind !== 'host' || device.poeWatts === undefined) return true;
  const peerPort = findPeerPort(network, device.id, HOST_PORT_NAME);
  const peer = peerPort && getDevice(network, peerPort.deviceId);
  if (peer?.kind !== 'switch') return false;
  return allocatePower(network, peer).some(
    ({ poweredDeviceId, status }) => poweredDeviceId === device.id && status === 'on',
  );
}
