import { getElement } from '../collections/arrays';
import { requireAddress } from '../ipv4/address';
import { listNeighbors } from './arp';
import { listHosts } from './devices';
import { createDeviceState, createStaticState } from './deviceState';
import { requestLease } from './dhcp';
import type { Host, Network } from './network';
import {
  getDeviceState,
  type DeviceState,
  type IpInterface,
  type NetworkState,
} from './networkState';
import { computePortStates } from './ports';

/** RFC 3927 hosts choose from 169.254.1.0 to 169.254.254.255. */
const FIRST_APIPA_ADDRESS = requireAddress('169.254.1.0');
const APIPA_ADDRESS_COUNT = 254 * 256;

function getAdapter(state: NetworkState, host: Host): IpInterface {
  return getElement(getDeviceState(state, host.id).interfaces, 0);
}

/** Linux stays without an address; other hosts assign themselves an APIPA address. */
function applyFallbackAddress(host: Host, adapter: IpInterface): IpInterface {
  if (host.os === 'linux' || !adapter.isUp) return { ...adapter, cidr: null };
  const offset = parseInt(adapter.macAddress, 16) % APIPA_ADDRESS_COUNT;
  return { ...adapter, cidr: { address: FIRST_APIPA_ADDRESS + offset, prefixLength: 16 } };
}

/** A host gives up a static address that an earlier neighbor already holds (RFC 5227). */
function detectConflict(state: NetworkState, host: Host): DeviceState {
  const adapter = getAdapter(state, host);
  const { devices } = state.network;
  const earlierIds = devices.slice(0, devices.indexOf(host)).map(({ id }) => id);
  const hasConflict = listNeighbors(state, adapter).some(
    ({ ipInterface: { cidr, deviceId } }) =>
      cidr?.address === adapter.cidr?.address && earlierIds.includes(deviceId),
  );
  if (!adapter.cidr || !hasConflict) return getDeviceState(state, host.id);
  const origin = { kind: 'duplicate', contestedAddress: adapter.cidr.address } as const;
  return createDeviceState(host, [applyFallbackAddress(host, adapter)], origin, host);
}

function acquireLease(state: NetworkState, host: Host): DeviceState {
  const adapter = getAdapter(state, host);
  const lease = requestLease(state, adapter);
  if (!lease) {
    return createDeviceState(host, [applyFallbackAddress(host, adapter)], { kind: 'noLease' }, {});
  }
  const { cidr, scope, ...server } = lease;
  return createDeviceState(host, [{ ...adapter, cidr }], { kind: 'lease', ...server }, scope);
}

/**
 * Computes link state, broadcast domains, addresses and routing tables. Pass the result to
 * `testConnection`. Throws when a link names a device or port that does not exist.
 */
export function simulateNetwork(network: Network): NetworkState {
  const ports = computePortStates(network);
  const devices = new Map(
    network.devices.map((device) => [device.id, createStaticState(ports, device)]),
  );
  const state = { network, ports, devices };
  const hosts = listHosts(network);
  // Static addresses settle first, because a DHCP server depends on its own.
  for (const host of hosts.filter(({ address }) => address !== 'dhcp')) {
    devices.set(host.id, detectConflict(state, host));
  }
  for (const host of hosts.filter(({ address }) => address === 'dhcp')) {
    devices.set(host.id, acquireLease(state, host));
  }
  return state;
}
