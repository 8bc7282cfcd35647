import { formatAddress } from '../../ipv4/address';
import { formatMask, requireCidr } from '../../ipv4/subnet';
import { DEFAULT_VLAN, parseInterfaceName } from '../../network/devices';
import type { DhcpScope, Router, RouterInterface, Switch, SwitchPort } from '../../network/network';
import { formatSviName } from '../../network/switching';
import type { Command } from '../command';
import { formatAclRules, formatVlanList } from '../layout';

function formatAddressAndMask(cidrText: string): string {
  const { address, prefixLength } = requireCidr(cidrText);
  return `${formatAddress(address)} ${formatMask(prefixLength)}`;
}

/** A setting that has its default value gets no line. */
function formatSetting(keywords: string, value: string | number | undefined): string[] {
  return value === undefined ? [] : [` ${keywords} ${value}`];
}

function formatInterface(port: SwitchPort | RouterInterface, settingLines: string[]): string[] {
  return [
    `interface ${port.name}`,
    ...settingLines,
    ...formatSetting('speed', port.speed),
    ...formatSetting('duplex', port.duplex),
    ...(port.isShutdown ? [' shutdown'] : []),
  ];
}

function formatSwitchPort(port: SwitchPort): string[] {
  const { trunkVlans, vlan, poe } = port;
  return formatInterface(port, [
    ` switchport mode ${trunkVlans ? 'trunk' : 'access'}`,
    ...formatSetting(
      `switchport ${trunkVlans ? 'trunk native' : 'access'} vlan`,
      vlan === DEFAULT_VLAN ? undefined : vlan,
    ),
    ...formatSetting('switchport trunk allowed vlan', trunkVlans && formatVlanList(trunkVlans)),
    ...formatSetting('power inline', poe === 'off' ? 'never' : poe),
  ]);
}

function formatSwitch({ vlans = [], ports, management }: Switch): string[] {
  const lines = [
    ...vlans.flatMap(({ id, name }) => [`vlan ${id}`, ` name ${name}`]),
    ...ports.flatMap(formatSwitchPort),
  ];
  if (!management) return lines;
  return [
    ...lines,
    `interface ${formatSviName(management.vlan)}`,
    ` ip address ${formatAddressAndMask(management.address)}`,
    `ip default-gateway ${management.gateway}`,
  ];
}

function formatRouterInterface(settings: RouterInterface): string[] {
  const { name, address, dhcpRelay, inboundAcl, outboundAcl } = settings;
  return formatInterface(settings, [
    ...formatSetting('encapsulation dot1Q', parseInterfaceName(name).tag ?? undefined),
    ...formatSetting('ip address', address && formatAddressAndMask(address)),
    ...formatSetting('ip helper-address', dhcpRelay),
    ...formatSetting('ip access-group', inboundAcl && `${inboundAcl} in`),
    ...formatSetting('ip access-group', outboundAcl && `${outboundAcl} out`),
  ]);
}

function formatScope(scope: DhcpScope): string[] {
  return [
    `ip dhcp pool ${scope.subnet}`,
    ` range ${scope.firstAddress} ${scope.lastAddress}`,
    ...formatSetting('default-router', scope.gateway),
    ...formatSetting('dns-server', scope.dnsServer),
  ];
}

function formatRouter({ dhcpScopes = [], interfaces, routes = [], acls = [] }: Router): string[] {
  return [
    ...dhcpScopes.flatMap(formatScope),
    ...interfaces.flatMap(formatRouterInterface),
    ...routes.map(
      ({ destination, nextHop, distance }) =>
        `ip route ${destination} ${nextHop} ${distance ?? ''}`,
    ),
    ...acls.flatMap((acl) => [`ip access-list extended ${acl.name}`, ...formatAclRules(acl)]),
  ];
}

export const showConfig: Command = {
  platforms: ['switch', 'router'],
  summary: 'The whole configuration',
  syntaxes: ['show config'],
  aliases: ['show running-config', 'show startup-config', 'show configuration'],
  run: ({ device }) => [
    `hostname ${device.id}`,
    ...(device.kind === 'switch' ? formatSwitch(device) : []),
    ...(device.kind === 'router' ? formatRouter(device) : []),
    'end',
  ],
};
