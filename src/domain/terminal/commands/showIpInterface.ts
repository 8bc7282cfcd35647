import { formatAddress } from '../../ipv4/address';
import { formatCidr } from '../../ipv4/subnet';
import type { Device } from '../../network/network';
import type { IpInterface } from '../../network/networkState';
import type { Command } from '../command';
import { formatUnknownInterface, matchesInterfaceName } from '../parameters';
import { isPortShutdown } from '../portReport';

function formatInterface(device: Device, ipInterface: IpInterface): string[] {
  const { name, isUp, cidr, dhcpRelay, inboundAcl, outboundAcl } = ipInterface;
  const downStatus = isPortShutdown(device, name) ? 'administratively down' : 'down';
  return [
    `${name} is ${isUp ? 'up' : downStatus}`,
    `  Internet address is ${cidr ? formatCidr(cidr) : 'not set'}`,
    `  Helper address is ${dhcpRelay === null ? 'not set' : formatAddress(dhcpRelay)}`,
    `  Inbound access list is ${inboundAcl?.name ?? 'not set'}`,
    `  Outgoing access list is ${outboundAcl?.name ?? 'not set'}`,
  ];
}

export const showIpInterface: Command = {
  platforms: ['router'],
  summary: 'Address, DHCP relay and ACLs of each port',
  syntaxes: ['show ip interface', 'show ip interface <interface>'],
  run({ device, interfaces, tokens }) {
    const token = tokens.get('<interface>');
    const matches = interfaces.filter(
      ({ name }) => token === undefined || matchesInterfaceName(name, token),
    );
    if (matches.length === 0) return formatUnknownInterface(device);
    return matches.flatMap((ipInterface) => formatInterface(device, ipInterface));
  },
};
