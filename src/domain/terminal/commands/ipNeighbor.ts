import { formatAddress } from '../../ipv4/address';
import { listArpEntries } from '../../network/arp';
import type { Command } from '../command';
import { formatMacAddress } from '../layout';

export const ipNeighbor: Command = {
  platforms: ['linux'],
  summary: 'MAC addresses of neighbors',
  syntaxes: ['ip neighbor'],
  aliases: ['ip neighbor show', 'arp', 'arp -a', 'arp -n'],
  run({ state, interfaces }) {
    const entries = interfaces.flatMap((adapter) => listArpEntries(state, adapter));
    if (entries.length === 0) return ['(no neighbors)'];
    return entries.map(
      ({ address, macAddress }) =>
        `${formatAddress(address)} lladdr ${formatMacAddress(macAddress, 'linux')}`,
    );
  },
};
