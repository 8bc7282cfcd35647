import { formatAddress, type Ipv4Address } from '../../ipv4/address';
import { getMask } from '../../ipv4/subnet';
import type { IpInterface } from '../../network/networkState';
import type { Command, Invocation } from '../command';
import { formatMacAddress } from '../layout';

const LABEL_LEADER = ' . . . . . . . .';

function formatField(label: string, value: string): string {
  return `${label}${LABEL_LEADER.slice(label.length).replace(/^\./, ' ')}: ${value}`;
}

function formatAddressField(label: string, address: Ipv4Address | null): string {
  return formatField(label, address === null ? '' : formatAddress(address));
}

function formatAddressing(
  { addressOrigin, gateway }: Invocation,
  { isUp, cidr }: IpInterface,
): string[] {
  if (!isUp || !cidr) return [formatField('Media State', 'Media disconnected')];
  const isApipa = addressOrigin.kind === 'noLease' || addressOrigin.kind === 'duplicate';
  return [
    formatAddressField(isApipa ? 'Autoconfig IPv4' : 'IPv4 Address', cidr.address),
    formatAddressField('Subnet Mask', getMask(cidr.prefixLength)),
    ...(addressOrigin.kind === 'duplicate'
      ? [`${formatAddressField('IPv4 Address', addressOrigin.contestedAddress)} (Duplicate)`]
      : []),
    formatAddressField('Default Gateway', gateway),
  ];
}

function usesDhcp({ device }: Invocation): boolean {
  return device.kind === 'host' && device.address === 'dhcp';
}

function formatAllFields(invocation: Invocation, adapter: IpInterface): string[] {
  const { device, addressOrigin, dnsServer } = invocation;
  return [
    formatField('Host Name', device.id),
    formatField('Physical Address', formatMacAddress(adapter.macAddress, 'windows').toUpperCase()),
    formatField('DHCP Enabled', usesDhcp(invocation) ? 'Yes' : 'No'),
    ...formatAddressing(invocation, adapter),
    ...(addressOrigin.kind === 'lease'
      ? [formatAddressField('DHCP Server', addressOrigin.serverAddress)]
      : []),
    formatAddressField('DNS Servers', dnsServer),
  ];
}

function findRenewError(invocation: Invocation, adapter: IpInterface): string[] | null {
  if (!adapter.isUp) {
    return ['No operation can be performed on Ethernet', 'while it has its media disconnected.'];
  }
  if (!usesDhcp(invocation)) return ['The operation failed: Ethernet is not', 'enabled for DHCP.'];
  if (invocation.addressOrigin.kind === 'lease') return null;
  return [
    'An error occurred while renewing Ethernet:',
    'unable to contact your DHCP server.',
    'Request has timed out.',
  ];
}

function formatAdapter(invocation: Invocation, adapter: IpInterface): string[] {
  const renewError = invocation.tokens.has('/renew') ? findRenewError(invocation, adapter) : null;
  if (renewError) return renewError;
  const formatFields = invocation.tokens.has('/all') ? formatAllFields : formatAddressing;
  return ['Ethernet adapter Ethernet:', ...formatFields(invocation, adapter)];
}

export const ipconfig: Command = {
  platforms: ['windows'],
  summary: 'IP settings; add /all or /renew',
  syntaxes: ['ipconfig', 'ipconfig /all', 'ipconfig /renew'],
  run: (invocation) =>
    invocation.interfaces.flatMap((adapter) => formatAdapter(invocation, adapter)),
};
