import { listDhcpScopes } from '../../network/devices';
import { getScopeUsage } from '../../network/dhcp';
import type { Command } from '../command';

export const showDhcpPool: Command = {
  platforms: ['router'],
  summary: 'Leased and free addresses in each scope',
  syntaxes: ['show ip dhcp pool'],
  aliases: ['show dhcp'],
  run({ state, device }) {
    const scopes = listDhcpScopes(device);
    if (scopes.length === 0) return ['No DHCP pools.'];
    return scopes.flatMap((scope) => {
      const { totalCount, leasedCount } = getScopeUsage(state, scope);
      return [
        `Pool ${scope.subnet}`,
        ` Range: ${scope.firstAddress} - ${scope.lastAddress}`,
        ` Total addresses  : ${totalCount}`,
        ` Leased addresses : ${leasedCount}`,
        ` Free addresses   : ${totalCount - leasedCount}`,
      ];
    });
  },
};
