import { formatAddress } from '../../src/domain/ipv4/address';
import { formatCidr } from '../../src/domain/ipv4/subnet';
import { HOST_PORT_NAME, isLoopbackName } from '../../src/domain/network/devices';
import type {
  AclRule,
  Host,
  Router,
  RouterInterface,
  StaticRoute,
} from '../../src/domain/network/network';
import type { DeviceState } from '../../src/domain/network/networkState';
import { DEFAULT_DESTINATION } from '../../src/domain/network/routing';
import { formatKernelName } from './switchFabric';

/** Paths under /proc/sys/net/ipv4, each of which is private to a network namespace. */
const KERNEL_SETTINGS = {
  // As on most routers: errors come from the receiving interface, which answers only its own ARP.
  icmp_errors_use_inbound_ifaddr: 1,
  'conf/*/arp_ignore': 1,
  // As on most routers: a packet is forwarded whatever its source, even in a routing loop.
  'conf/*/accept_local': 1,
  'conf/*/rp_filter': 0,
  'conf/*/send_redirects': 0,
  // No ICMP rate limit or ARP queue overflow, and ARP fails well within a probe's timeout.
  icmp_ratemask: 0,
  'neigh/*/retrans_time_ms': 50,
  'neigh/*/unres_qlen_bytes': 8_000_000,
};

function formatSettingCommands(settings: Record<string, number>): string[] {
  return Object.entries({ ...KERNEL_SETTINGS, ...settings }).map(
    ([path, value]) => `for path in /proc/sys/net/ipv4/${path}; do echo ${value} > $path; done`,
  );
}

function formatInterfaceCommands({ name, address }: RouterInterface): string[] {
  const kernelName = isLoopbackName(name) ? 'lo' : formatKernelName(name);
  const addressCommands = address ? [`ip address add ${address} dev ${kernelName}`] : [];
  return [`ip link set ${kernelName} up`, ...addressCommands];
}

/** The kernel refuses an off-link next hop. The missing route is part of what is compared. */
function formatRouteCommand({ destination, nextHop }: StaticRoute): string {
  return `ip route add ${destination} via ${nextHop} || true`;
}

const DENY_STATEMENT = 'reject with icmp admin-prohibited';

function formatNftRule({ action, protocol, source, destination, port }: AclRule): string {
  return [
    source === 'any' ? '' : `ip saddr ${source}`,
    destination === 'any' ? '' : `ip daddr ${destination}`,
    protocol === 'ip' ? '' : `ip protocol ${protocol}`,
    port === undefined ? '' : `${protocol} dport ${port}`,
    action === 'permit' ? 'return' : DENY_STATEMENT,
  ].join(' ');
}

function formatRuleset({ interfaces, acls = [] }: Router): string[] {
  const formatJumps = (match: string, direction: 'inboundAcl' | 'outboundAcl') =>
    interfaces
      .filter((settings) => settings[direction])
      .map(
        (settings) => `${match} "${formatKernelName(settings.name)}" jump ${settings[direction]}`,
      );
  return [
    'table ip filter {',
    ...acls.flatMap(({ name, rules }) => [
      `chain ${name} {`,
      ...rules.map(formatNftRule),
      DENY_STATEMENT,
      '}',
    ]),
    'chain inbound { type filter hook prerouting priority 0;',
    ...formatJumps('iifname', 'inboundAcl'),
    // The kernel's own "net unreachable" has a rate limit that a namespace cannot lift. This rule
    // sends the same error after the same route lookup.
    'fib daddr type != local fib daddr oif missing reject with icmp net-unreachable',
    '}',
    'chain outbound { type filter hook forward priority 0;',
    ...formatJumps('oifname', 'outboundAcl'),
    '}',
    '}',
  ];
}

function createRouterScript(router: Router): string[] {
  return [
    ...formatSettingCommands({ ip_forward: 1, ip_default_ttl: 255 }),
    'ip link set lo up',
    ...router.interfaces.flatMap(formatInterfaceCommands),
    ...(router.routes ?? []).map(formatRouteCommand),
    `nft '${formatRuleset(router).join('\n')}'`,
  ];
}

/** No DHCP daemon runs, so a DHCP client takes the address that the simulator computed. */
function getHostAddressing(host: Host, { interfaces, gateway }: DeviceState) {
  if (host.address !== 'dhcp') return host;
  const cidr = interfaces[0]?.cidr;
  return {
    address: cidr ? formatCidr(cidr) : undefined,
    gateway: gateway === null ? undefined : formatAddress(gateway),
  };
}

function createHostScript(host: Host, deviceState: DeviceState): string[] {
  const { address, gateway } = getHostAddressing(host, deviceState);
  return [
    ...formatSettingCommands({ ip_forward: 0, ip_default_ttl: host.os === 'windows' ? 128 : 64 }),
    'ip link set lo up',
    ...formatInterfaceCommands({ name: HOST_PORT_NAME, address }),
    ...(gateway
      ? [formatRouteCommand({ destination: DEFAULT_DESTINATION, nextHop: gateway })]
      : []),
  ];
}

/** The script that configures a host or router inside its namespace. */
export function createDeviceScript(device: Host | Router, deviceState: DeviceState): string[] {
  return device.kind === 'router'
    ? createRouterScript(device)
    : createHostScript(device, deviceState);
}
