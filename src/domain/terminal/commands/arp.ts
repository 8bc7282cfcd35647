import { formatAddress } from '../../ipv4/address';
import { listArpEntries } from '../../network/arp';
import type { Command } from '../command';
import { formatMacAddress, formatTable } from '../layout';

export const arp: Command = {
  platforms: ['windows'],
  summary: 'MAC addresses of neighbors',
  syntaxes: ['arp -a'],
  aliases: ['arp /a', 'arp -g'],
  run({ state, interfaces: [adapter] }) {
    const entries = adapter ? listArpEntries(state, adapter) : [];
    if (!adapter?.cidr || entries.length === 0) return ['No ARP Entries Found.'];
    const rows = entries.map(({ address, macAddress }) => [
      formatAddress(address),
      formatMacAddress(macAddress, 'windows'),
      'dynamic',
    ]);
    return [
      `Interface: ${formatAddress(adapter.cidr.address)}`,
      ...formatTable(['Internet Address', 'Physical Address', 'Type'], rows),
    ];
  },
};
