import { formatAddress } from '../../ipv4/address';
import { listArpEntries, resolveArp } from '../../network/arp';
import type { IpInterface } from '../../network/networkState';
import type { Command, Invocation } from '../command';
import { formatMacAddress, formatTable } from '../layout';

function listRows({ state, routes }: Invocation, owner: IpInterface): string[][] {
  if (!owner.isUp || !owner.cidr) return [];
  const ownEntry = { address: owner.cidr.address, macAddress: owner.macAddress };
  const unresolvedNextHops = routes.flatMap(({ nextHop, interfaceName }) =>
    nextHop !== null && interfaceName === owner.name && !resolveArp(state, owner, nextHop)
      ? [nextHop]
      : [],
  );
  return [
    ...[ownEntry, ...listArpEntries(state, owner)].map(({ address, macAddress }) => [
      formatAddress(address),
      formatMacAddress(macAddress, 'dotted'),
      owner.name,
    ]),
    ...[...new Set(unresolvedNextHops)].map((address) => [
      formatAddress(address),
      'Incomplete',
      owner.name,
    ]),
  ];
}

export const showArp: Command = {
  platforms: ['switch', 'router'],
  summary: 'MAC addresses of neighbors',
  syntaxes: ['show arp', 'show ip arp'],
  run: (invocation) =>
    formatTable(
      ['Address', 'Hardware Addr', 'Interface'],
      invocation.interfaces.flatMap((owner) => listRows(invocation, owner)),
    ),
};
