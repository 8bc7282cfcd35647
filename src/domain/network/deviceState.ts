import { requireAddress, type Ipv4Address } from '../ipv4/address';
import { requireCidr } from '../ipv4/subnet';
import { compileAcl, type CompiledAcl } from './acl';
import { HOST_PORT_NAME, isLoopbackName, listAcls, parseInterfaceName } from './devices';
import type { Device, RouterInterface, StaticRoute } from './network';
import type { AddressOrigin, DeviceState, IpInterface } from './networkState';
import { findActiveLink, type PortStates } from './ports';
import { buildRoutingTable, DEFAULT_DESTINATION } from './routing';
import { computeBroadcastDomain, formatSviName } from './switching';

/** Has the locally administered bit set, so it belongs to no vendor. */
const MAC_ADDRESS_PREFIX = '021a';

type IpOptions = { gateway?: string; dnsServer?: string };

function parseOptionalAddress(text: string | undefined): Ipv4Address | null {
  return text === undefined ? null : requireAddress(text);
}

/** The suffix is a 32-bit FNV-1a hash, so that a port keeps its MAC address across edits. */
export function deriveMacAddress(deviceId: string, portName: string): string {
  const hash = [...`${portName}:${deviceId}`].reduce(
    (value, character) => Math.imul(value ^ character.charCodeAt(0), 0x01000193) >>> 0,
    0x811c9dc5,
  );
  return MAC_ADDRESS_PREFIX + hash.toString(16).padStart(8, '0');
}

function listInterfaceSettings(device: Device): RouterInterface[] {
  if (device.kind === 'router') return device.interfaces;
  if (device.kind === 'host') {
    const address = device.address === 'dhcp' ? undefined : device.address;
    return [{ name: HOST_PORT_NAME, address }];
  }
  const { management } = device;
  return management ? [{ name: formatSviName(management.vlan), address: management.address }] : [];
}

/** An interface that names an undefined ACL filters nothing. */
function findAcl(device: Device, aclName: string | undefined): CompiledAcl | null {
  const acl = listAcls(device).find(({ name }) => name === aclName);
  return acl ? compileAcl(acl) : null;
}

function createInterface(
  ports: PortStates,
  device: Device,
  settings: RouterInterface,
): IpInterface {
  const { name, address } = settings;
  const { portName } = parseInterfaceName(name);
  const isVirtual = device.kind === 'switch' || isLoopbackName(name);
  const hasLink = isVirtual || findActiveLink(ports, device.id, portName) !== null;
  const isUp = hasLink && !settings.isShutdown;
  return {
    deviceId: device.id,
    name,
    macAddress: deriveMacAddress(device.id, portName),
    isUp,
    cidr: address === undefined ? null : requireCidr(address),
    inboundAcl: findAcl(device, settings.inboundAcl),
    outboundAcl: findAcl(device, settings.outboundAcl),
    dhcpRelay: parseOptionalAddress(settings.dhcpRelay),
    broadcastDomain: isUp
      ? computeBroadcastDomain(ports, device, name)
      : { receivers: [], ingressPorts: [] },
  };
}

function listStaticRoutes(device: Device, gateway: string | undefined): StaticRoute[] {
  if (device.kind === 'router') return device.routes ?? [];
  return gateway === undefined ? [] : [{ destination: DEFAULT_DESTINATION, nextHop: gateway }];
}

export function createDeviceState(
  device: Device,
  interfaces: IpInterface[],
  addressOrigin: AddressOrigin,
  { gateway, dnsServer }: IpOptions,
): DeviceState {
  return {
    device,
    interfaces,
    addressOrigin,
    routes: buildRoutingTable(interfaces, listStaticRoutes(device, gateway)),
    gateway: parseOptionalAddress(gateway),
    dnsServer: parseOptionalAddress(dnsServer),
  };
}

function getStaticOptions(device: Device): IpOptions {
  if (device.kind === 'host') return device;
  return device.kind === 'switch' ? { gateway: device.management?.gateway } : {};
}

/** The state of a device before address conflict detection and DHCP. */
export function createStaticState(ports: PortStates, device: Device): DeviceState {
  const interfaces = listInterfaceSettings(device).map((settings) =>
    createInterface(ports, device, settings),
  );
  return createDeviceState(device, interfaces, { kind: 'static' }, getStaticOptions(device));
}
