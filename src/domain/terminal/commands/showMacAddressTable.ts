import { sortBy } from '../../collections/arrays';
import { listInterfaces } from '../../network/networkState';
import type { Command } from '../command';
import { formatMacAddress, formatTable } from '../layout';

export const showMacAddressTable: Command = {
  platforms: ['switch'],
  summary: 'MAC addresses learned on each port',
  syntaxes: ['show mac-address-table'],
  aliases: ['show mac', 'show mac address-table', 'show mac address-table dynamic'],
  run({ state, device }) {
    const entries = listInterfaces(state).flatMap(({ macAddress, broadcastDomain }) =>
      broadcastDomain.ingressPorts
        .filter(({ switchId }) => switchId === device.id)
        .map((ingress) => ({ ...ingress, macAddress })),
    );
    const rows = sortBy(entries, ({ portName }) => portName).map(
      ({ vlan, macAddress, portName }) => [
        vlan,
        formatMacAddress(macAddress, 'dotted'),
        'DYNAMIC',
        portName,
      ],
    );
    return [
      ...formatTable(['Vlan', 'Mac Address', 'Type', 'Ports'], rows),
      `Total Mac Addresses: ${rows.length}`,
    ];
  },
};
