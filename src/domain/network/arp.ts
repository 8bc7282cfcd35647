import { sortBy } from '../collections/arrays';
import type { Ipv4Address } from '../ipv4/address';
import { containsAddress } from '../ipv4/subnet';
import { getDeviceState, type IpInterface, type NetworkState } from './networkState';
import type { FramePath } from './switching';

export type Neighbor = { ipInterface: IpInterface; path: FramePath };

/** Lists the interfaces that receive a broadcast from `sender`. */
export function listNeighbors(state: NetworkState, sender: IpInterface): Neighbor[] {
  const neighbors: Neighbor[] = [];
  for (const { deviceId, interfaceName, path } of sender.broadcastDomain.receivers) {
    const { interfaces } = getDeviceState(state, deviceId);
    const ipInterface = interfaces.find(({ name }) => name === interfaceName);
    if (ipInterface?.isUp) neighbors.push({ ipInterface, path });
  }
  return neighbors;
}

export function resolveArp(
  state: NetworkState,
  sender: IpInterface,
  address: Ipv4Address,
): Neighbor | null {
  const neighbors = listNeighbors(state, sender);
  return neighbors.find(({ ipInterface }) => ipInterface.cidr?.address === address) ?? null;
}

/** The cache of an interface that has exchanged traffic with every on-link neighbor. */
export function listArpEntries(
  state: NetworkState,
  owner: IpInterface,
): { address: Ipv4Address; macAddress: string }[] {
  const entries = listNeighbors(state, owner).flatMap(({ ipInterface: { cidr, macAddress } }) =>
    cidr && owner.cidr && containsAddress(owner.cidr, cidr.address)
      ? [{ address: cidr.address, macAddress }]
      : [],
  );
  return sortBy(entries, ({ address }) => address);
}
