import { formatCidr } from '../../ipv4/subnet';
import type { Command } from '../command';
import { formatTable } from '../layout';
import { listPortReports } from '../portReport';

export const showIpInterfaceBrief: Command = {
  platforms: ['switch', 'router'],
  summary: 'Address and status of each interface',
  syntaxes: ['show ip interface brief'],
  run(invocation) {
    const disabledNames = listPortReports(invocation)
      .filter(({ status }) => status === 'disabled')
      .map(({ settings }) => settings.name);
    const rows = invocation.interfaces.map(({ name, cidr, isUp }) => {
      const downStatus = disabledNames.includes(name) ? 'admin down' : 'down';
      return [name, cidr ? formatCidr(cidr) : 'unassigned', isUp ? 'up' : downStatus];
    });
    return formatTable(['Interface', 'IP-Address', 'Status'], rows);
  },
};
