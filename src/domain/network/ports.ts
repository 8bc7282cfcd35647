import { formatPortKey, getDevice, listPorts, parseInterfaceName, parsePortKey } from './devices';
import type { Device, LinkSettings, Network } from './network';
import { hasPower } from './power';

type Speed = NonNullable<LinkSettings['speed']>;
type Duplex = NonNullable<LinkSettings['duplex']>;
type PortSettings = LinkSettings & { isShutdown?: boolean };

/** One end of a link that is up. */
export type ActiveLink = {
  peer: Device;
  peerPortName: string;
  speed: Speed;
  duplex: Duplex;
  hasDuplexMismatch: boolean;
};

/** Indexed by port key. A port without an entry has no link. */
export type PortStates = ReadonlyMap<string, ActiveLink>;

const MAX_SPEED = 1000;

function getPortSettings(device: Device, portName: string): PortSettings {
  if (device.kind === 'host') return device;
  const ports = listPorts(device);
  const port = ports.find(({ name }) => name === portName);
  if (port) return port;
  // A router may list subinterfaces without their physical port.
  if (ports.some(({ name }) => parseInterfaceName(name).portName === portName)) return {};
  throw new Error(`portName "${portName}" is not on device "${device.id}"`);
}

/**
 * A port with fixed speed and duplex does not negotiate. Its peer then detects only the speed
 * and, below 1000 Mb/s, assumes half duplex (IEEE 802.3 parallel detection).
 */
function negotiateDuplex(local: LinkSettings, remote: LinkSettings, speed: Speed): Duplex {
  if (local.duplex) return local.duplex;
  if (remote.speed && remote.duplex) return speed === MAX_SPEED ? 'full' : 'half';
  return remote.duplex ?? 'full';
}

function resolveLinkEnd(network: Network, portKey: string) {
  const { deviceId, portName } = parsePortKey(portKey);
  const device = getDevice(network, deviceId);
  const settings = getPortSettings(device, portName);
  const isEnabled = !settings.isShutdown && hasPower(network, device);
  return { device, portName, settings, isEnabled };
}

type LinkEnd = ReturnType<typeof resolveLinkEnd>;

function negotiateLink(local: LinkEnd, remote: LinkEnd): ActiveLink | null {
  const speed = local.settings.speed ?? remote.settings.speed ?? MAX_SPEED;
  const hasSpeedMismatch = (remote.settings.speed ?? speed) !== speed;
  if (!local.isEnabled || !remote.isEnabled || hasSpeedMismatch) return null;
  const duplex = negotiateDuplex(local.settings, remote.settings, speed);
  const hasDuplexMismatch = duplex !== negotiateDuplex(remote.settings, local.settings, speed);
  return { peer: remote.device, peerPortName: remote.portName, speed, duplex, hasDuplexMismatch };
}

export function computePortStates(network: Network): PortStates {
  const ports = new Map<string, ActiveLink>();
  const addLinkEnd = (local: LinkEnd, remote: LinkEnd) => {
    const link = negotiateLink(local, remote);
    if (link) ports.set(formatPortKey(local.device.id, local.portName), link);
  };
  for (const { from, to } of network.links) {
    const fromEnd = resolveLinkEnd(network, from);
    const toEnd = resolveLinkEnd(network, to);
    addLinkEnd(fromEnd, toEnd);
    addLinkEnd(toEnd, fromEnd);
  }
  return ports;
}

export function findActiveLink(
  ports: PortStates,
  deviceId: string,
  portName: string,
): ActiveLink | null {
  return ports.get(formatPortKey(deviceId, portName)) ?? null;
}
