import type { Command, Platform } from './command';
import { arp } from './commands/arp';
import { devicePing } from './commands/devicePing';
import { dig } from './commands/dig';
import { ipAddress } from './commands/ipAddress';
import { ipconfig } from './commands/ipconfig';
import { ipNeighbor } from './commands/ipNeighbor';
import { ipRoute } from './commands/ipRoute';
import { linuxNslookup } from './commands/linuxNslookup';
import { linuxPing } from './commands/linuxPing';
import { netstat } from './commands/netstat';
import { routePrint } from './commands/routePrint';
import { showAccessLists } from './commands/showAccessLists';
import { showArp } from './commands/showArp';
import { showConfig } from './commands/showConfig';
import { showDhcpPool } from './commands/showDhcpPool';
import { showInterfaces } from './commands/showInterfaces';
import { showInterfacesCounters } from './commands/showInterfacesCounters';
import { showInterfacesStatus } from './commands/showInterfacesStatus';
import { showInterfacesTrunk } from './commands/showInterfacesTrunk';
import { showIpInterface } from './commands/showIpInterface';
import { showIpInterfaceBrief } from './commands/showIpInterfaceBrief';
import { showMacAddressTable } from './commands/showMacAddressTable';
import { showPower } from './commands/showPower';
import { showRoute } from './commands/showRoute';
import { showVlan } from './commands/showVlan';
import { telnet } from './commands/telnet';
import { traceroute } from './commands/traceroute';
import { tracert } from './commands/tracert';
import { windowsNslookup } from './commands/windowsNslookup';
import { windowsPing } from './commands/windowsPing';

/** In the order of suggestion chips and `help`. */
const COMMANDS: readonly Command[] = [
  ipconfig,
  ipAddress,
  ipRoute,
  ipNeighbor,
  showInterfacesStatus,
  showInterfacesCounters,
  showInterfacesTrunk,
  showInterfaces,
  showVlan,
  showRoute,
  showArp,
  showMacAddressTable,
  showConfig,
  showPower,
  showAccessLists,
  showIpInterfaceBrief,
  showIpInterface,
  showDhcpPool,
  windowsPing,
  linuxPing,
  devicePing,
  tracert,
  traceroute,
  dig,
  windowsNslookup,
  linuxNslookup,
  arp,
  netstat,
  routePrint,
  telnet,
];

export function listCommands(platform: Platform): Command[] {
  return COMMANDS.filter(({ platforms }) => platforms.includes(platform));
}
