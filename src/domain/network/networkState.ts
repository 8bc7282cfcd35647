import type { Ipv4Address } from '../ipv4/address';
import type { Cidr } from '../ipv4/subnet';
import type { CompiledAcl } from './acl';
import type { Device, Network } from './network';
import type { PortStates } from './ports';
import type { Route } from './routing';
import type { BroadcastDomain } from './switching';

export type IpInterface = {
  deviceId: string;
  name: string;
  /** 12 lowercase hexadecimal digits. */
  macAddress: string;
  isUp: boolean;
  cidr: Cidr | null;
  inboundAcl: CompiledAcl | null;
  outboundAcl: CompiledAcl | null;
  dhcpRelay: Ipv4Address | null;
  broadcastDomain: BroadcastDomain;
};

/** How a device got its address, or why it has no routable one. */
export type AddressOrigin =
  | { kind: 'static' }
  | { kind: 'lease'; serverId: string; serverAddress: Ipv4Address }
  | { kind: 'noLease' }
  | { kind: 'duplicate'; contestedAddress: Ipv4Address };

export type DeviceState = {
  device: Device;
  interfaces: IpInterface[];
  routes: Route[];
  addressOrigin: AddressOrigin;
  gateway: Ipv4Address | null;
  dnsServer: Ipv4Address | null;
};

/** The steady state of a network, as computed by `simulateNetwork`. */
export type NetworkState = {
  network: Network;
  ports: PortStates;
  devices: ReadonlyMap<string, DeviceState>;
};

export function getDeviceState(state: NetworkState, deviceId: string): DeviceState {
  const deviceState = state.devices.get(deviceId);
  if (!deviceState) throw new Error(`deviceId "${deviceId}" is not in the network`);
  return deviceState;
}

/** Returns the first address of a device; a host has at most one. */
export function findDeviceCidr(state: NetworkState, deviceId: string): Cidr | null {
  return getDeviceState(state, deviceId).interfaces.find(({ cidr }) => cidr)?.cidr ?? null;
}

export function listInterfaces(state: NetworkState): IpInterface[] {
  return [...state.devices.values()].flatMap(({ interfaces }) => interfaces);
}
