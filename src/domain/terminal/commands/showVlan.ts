import { getUntaggedVlan, listSwitchPorts, listVlans } from '../../network/devices';
import type { Command } from '../command';
import { formatTable } from '../layout';

export const showVlan: Command = {
  platforms: ['switch'],
  summary: 'Access ports in each VLAN',
  syntaxes: ['show vlan', 'show vlan brief'],
  aliases: ['show vlans'],
  run({ device }) {
    const accessPorts = listSwitchPorts(device).filter(({ trunkVlans }) => !trunkVlans);
    const rows = listVlans(device).map(({ id, name }) => {
      const memberPorts = accessPorts.filter((port) => getUntaggedVlan(port) === id);
      return [id, name, 'active', memberPorts.map((port) => port.name).join(', ')];
    });
    return formatTable(['VLAN', 'Name', 'Status', 'Ports'], rows);
  },
};
