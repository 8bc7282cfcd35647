import { getUntaggedVlan, parseInterfaceName } from './devices';
import type { Device, Switch, SwitchPort } from './network';
import { findActiveLink, type PortStates } from './ports';

/** `deviceIds` excludes the sender. `isLossy` means that a link has a duplex mismatch. */
export type FramePath = { deviceIds: string[]; isLossy: boolean };

/** Everything that one interface's broadcast frame reaches. */
export type BroadcastDomain = {
  receivers: { deviceId: string; interfaceName: string; path: FramePath }[];
  /** The ports on which switches learn the sender's MAC address. */
  ingressPorts: { switchId: string; portName: string; vlan: number }[];
};

type Flood = BroadcastDomain & { ports: PortStates; visitedVlanKeys: Set<string> };

export function formatSviName(vlan: number): string {
  return `Vlan${vlan}`;
}

function carriesVlan(port: SwitchPort, vlan: number): boolean {
  return port.trunkVlans ? port.trunkVlans.includes(vlan) : getUntaggedVlan(port) === vlan;
}

/** Returns null when the port discards a frame with this tag. */
function classifyFrame(port: SwitchPort, tag: number | null): number | null {
  if (tag !== null && !port.trunkVlans) return null;
  const vlan = tag ?? getUntaggedVlan(port);
  return carriesVlan(port, vlan) ? vlan : null;
}

function floodVlan(
  flood: Flood,
  device: Switch,
  vlan: number,
  ingressPortName: string | null,
  path: FramePath,
): void {
  // Visiting each switch once per VLAN gives the loop-free result of spanning tree.
  const vlanKey = `${device.id}:${vlan}`;
  if (flood.visitedVlanKeys.has(vlanKey)) return;
  flood.visitedVlanKeys.add(vlanKey);
  if (ingressPortName !== null) {
    flood.ingressPorts.push({ switchId: device.id, portName: ingressPortName, vlan });
    if (device.management?.vlan === vlan) {
      flood.receivers.push({ deviceId: device.id, interfaceName: formatSviName(vlan), path });
    }
  }
  for (const port of device.ports) {
    if (port.name === ingressPortName || !carriesVlan(port, vlan)) continue;
    transmitFrame(flood, device.id, port.name, vlan === getUntaggedVlan(port) ? null : vlan, path);
  }
}

function transmitFrame(
  flood: Flood,
  deviceId: string,
  portName: string,
  tag: number | null,
  previousPath: FramePath,
): void {
  const link = findActiveLink(flood.ports, deviceId, portName);
  if (!link) return;
  const { peer, peerPortName } = link;
  const path = {
    deviceIds: [...previousPath.deviceIds, peer.id],
    isLossy: previousPath.isLossy || link.hasDuplexMismatch,
  };
  if (peer.kind !== 'switch') {
    const interfaceName = tag === null ? peerPortName : `${peerPortName}.${tag}`;
    flood.receivers.push({ deviceId: peer.id, interfaceName, path });
    return;
  }
  const peerPort = peer.ports.find(({ name }) => name === peerPortName);
  const vlan = peerPort ? classifyFrame(peerPort, tag) : null;
  if (vlan !== null) floodVlan(flood, peer, vlan, peerPortName, path);
}

/** A receiver may name a subinterface that does not exist; such a frame is discarded. */
export function computeBroadcastDomain(
  ports: PortStates,
  device: Device,
  interfaceName: string,
): BroadcastDomain {
  const flood: Flood = { ports, receivers: [], ingressPorts: [], visitedVlanKeys: new Set() };
  const emptyPath = { deviceIds: [], isLossy: false };
  if (device.kind !== 'switch') {
    const { portName, tag } = parseInterfaceName(interfaceName);
    transmitFrame(flood, device.id, portName, tag, emptyPath);
  } else if (device.management) {
    floodVlan(flood, device, device.management.vlan, null, emptyPath);
  }
  return { receivers: flood.receivers, ingressPorts: flood.ingressPorts };
}
