import { getUntaggedVlan, listSwitchPorts } from '../../network/devices';
import { findActiveLink } from '../../network/ports';
import type { Command } from '../command';
import { formatTable, formatVlanList } from '../layout';

export const showInterfacesTrunk: Command = {
  platforms: ['switch'],
  summary: 'VLANs that each trunk carries',
  syntaxes: ['show interfaces trunk'],
  run({ state, device }) {
    const rows = listSwitchPorts(device).flatMap((port) => {
      if (!port.trunkVlans) return [];
      const status = findActiveLink(state.ports, device.id, port.name) ? 'trunking' : 'down';
      return [[port.name, status, getUntaggedVlan(port), formatVlanList(port.trunkVlans)]];
    });
    if (rows.length === 0) return ['No trunk ports.'];
    return formatTable(['Port', 'Status', 'Native', 'Vlans allowed'], rows);
  },
};
