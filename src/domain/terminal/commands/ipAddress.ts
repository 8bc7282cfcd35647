import { formatAddress } from '../../ipv4/address';
import { formatCidr, getSubnet } from '../../ipv4/subnet';
import type { AddressOrigin, IpInterface } from '../../network/networkState';
import type { Command } from '../command';
import { formatMacAddress } from '../layout';

function formatAdapter(
  { name, isUp, macAddress, cidr }: IpInterface,
  origin: AddressOrigin,
): string[] {
  const linkLines = [
    `2: ${name}: <${isUp ? 'BROADCAST,UP,LOWER_UP' : 'NO-CARRIER,BROADCAST,UP'}>`,
    `   mtu 1500 state ${isUp ? 'UP' : 'DOWN'}`,
    `   link/ether ${formatMacAddress(macAddress, 'linux')}`,
  ];
  if (!cidr) return linkLines;
  return [
    ...linkLines,
    `   inet ${formatCidr(cidr)} brd ${formatAddress(getSubnet(cidr).broadcast)}`,
    `   scope global ${origin.kind === 'lease' ? 'dynamic ' : ''}${name}`,
  ];
}

export const ipAddress: Command = {
  platforms: ['linux'],
  summary: 'Link state and addresses',
  syntaxes: ['ip addr'],
  aliases: ['ip addr show', 'ip address', 'ip address show'],
  run: ({ interfaces, addressOrigin }) => [
    '1: lo: <LOOPBACK,UP,LOWER_UP>',
    '   inet 127.0.0.1/8 scope host lo',
    ...interfaces.flatMap((adapter) => formatAdapter(adapter, addressOrigin)),
  ],
};
