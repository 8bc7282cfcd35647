import type {
  Acl,
  Device,
  DhcpScope,
  DnsRecord,
  Host,
  Network,
  Router,
  RouterInterface,
  Switch,
  SwitchPort,
} from './network';

export const HOST_PORT_NAME = 'eth0';
export const DEFAULT_VLAN = 1;

type PortReference = { deviceId: string; portName: string };

export function getDevice(network: Network, deviceId: string): Device {
  const device = network.devices.find(({ id }) => id === deviceId);
  if (!device) throw new Error(`deviceId "${deviceId}" is not in the network`);
  return device;
}

export function listHosts(network: Network): Host[] {
  return network.devices.filter((device) => device.kind === 'host');
}

export function listSwitches(network: Network): Switch[] {
  return network.devices.filter((device) => device.kind === 'switch');
}

export function listRouters(network: Network): Router[] {
  return network.devices.filter((device) => device.kind === 'router');
}

export function listDhcpScopes(device: Device): DhcpScope[] {
  return device.kind === 'switch' ? [] : (device.dhcpScopes ?? []);
}

export function listDnsRecords(device: Device): DnsRecord[] {
  return device.kind === 'host' ? (device.dnsRecords ?? []) : [];
}

export function listAcls(device: Device): Acl[] {
  return device.kind === 'router' ? (device.acls ?? []) : [];
}

export function listSwitchPorts(device: Device): SwitchPort[] {
  return device.kind === 'switch' ? device.ports : [];
}

/** Lists a switch's ports or a router's interfaces. */
export function listPorts(device: Device): (SwitchPort | RouterInterface)[] {
  return device.kind === 'router' ? device.interfaces : listSwitchPorts(device);
}

/** A switch's VLAN database, which always includes the default VLAN. */
export function listVlans(device: Device): { id: number; name: string }[] {
  if (device.kind !== 'switch') return [];
  return [{ id: DEFAULT_VLAN, name: 'default' }, ...(device.vlans ?? [])];
}

export function getUntaggedVlan(port: SwitchPort): number {
  return port.vlan ?? DEFAULT_VLAN;
}

export function formatPortKey(deviceId: string, portName: string): string {
  return portName === HOST_PORT_NAME ? deviceId : `${deviceId}:${portName}`;
}

export function parsePortKey(portKey: string): PortReference {
  const [deviceId = '', portName = HOST_PORT_NAME] = portKey.split(':');
  return { deviceId, portName };
}

/** Returns the port at the other end of the cable, or null when no cable is attached. */
export function findPeerPort(
  network: Network,
  deviceId: string,
  portName: string,
): PortReference | null {
  const portKey = formatPortKey(deviceId, portName);
  const link = network.links.find(({ from, to }) => from === portKey || to === portKey);
  return link ? parsePortKey(link.from === portKey ? link.to : link.from) : null;
}

/** Splits `Gi0/0.10` into its physical port and 802.1Q tag. A physical interface has no tag. */
export function parseInterfaceName(name: string): { portName: string; tag: number | null } {
  const [portName = '', tag] = name.split('.');
  return { portName, tag: tag === undefined ? null : Number(tag) };
}

export function isLoopbackName(interfaceName: string): boolean {
  return interfaceName.startsWith('Lo');
}
