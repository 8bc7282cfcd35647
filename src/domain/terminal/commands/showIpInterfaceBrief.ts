import { formatCidr } from '../../ipv4/subnet';
import type { Command } from '../command';
import { formatTable } from '../layout';
import { isPortShutdown } from '../portReport';

export const showIpInterfaceBrief: Command = {
  platforms: ['switch', 'router'],
  summary: 'Address and status of each interface',
  syntaxes: ['show ip interface brief'],
  run({ device, interfaces }) {
    const rows = interfaces.map(({ name, cidr, isUp }) => {
      const downStatus = isPortShutdown(device, name) ? 'admin down' : 'down';
      return [name, cidr ? formatCidr(cidr) : 'unassigned', isUp ? 'up' : downStatus];
    });
    return formatTable(['Interface', 'IP-Address', 'Status'], rows);
  },
};
