import { getDevice, listHosts } from '../network/devices';
import type { Device, Host, Network } from '../network/network';
import { removePrefixLength, type Segment } from './addressPlan';
import type { Requirement, ServiceRequirement } from './requirement';
import { SERVICE_PROFILES, SITE_DOMAIN } from './services';
import type { SiteDesign } from './siteDesign';

/** A healthy network, and the requirements that it meets. */
export type Site = SiteDesign & { requirements: Requirement[] };

export function isClient({ nodes }: SiteDesign, deviceId: string | undefined): boolean {
  return nodes.some(({ id, kind }) => id === deviceId && (kind === 'desktop' || kind === 'laptop'));
}

export function findSegment({ zones }: SiteDesign, deviceId: string): Segment | undefined {
  return zones.find(({ hostIds }) => hostIds.includes(deviceId))?.segment;
}

export function getSegment(design: SiteDesign, hostId: string): Segment {
  const segment = findSegment(design, hostId);
  if (!segment) throw new Error(`hostId "${hostId}" is in no zone`);
  return segment;
}

function findStaticCidr(device: Device): string | undefined {
  if (device.kind === 'router') return device.interfaces[0]?.address;
  return device.kind === 'host' && device.address !== 'dhcp' ? device.address : undefined;
}

export function getStaticAddress(network: Network, deviceId: string): string {
  const cidr = findStaticCidr(getDevice(network, deviceId));
  if (!cidr) throw new Error(`deviceId "${deviceId}" has no static address`);
  return removePrefixLength(cidr);
}

function listServiceRequirements(design: SiteDesign, hostId: string): ServiceRequirement[] {
  if (!isClient(design, hostId)) return [];
  const { services, blocked } = design;
  const blockedServices = blocked?.segment === getSegment(design, hostId) ? blocked.services : [];
  return services
    .filter(({ targetId }) => targetId !== hostId)
    .map((service) => ({
      kind: blockedServices.includes(service) ? 'blocked' : 'allowed',
      hostId,
      service,
    }));
}

function listHostRequirements(design: SiteDesign, { id: hostId, address }: Host): Requirement[] {
  const { vlan, subnet } = getSegment(design, hostId);
  const assignment = isClient(design, hostId) && address !== 'dhcp' ? 'any' : address;
  return [
    { kind: 'address', hostId, vlan, subnet, assignment },
    ...listServiceRequirements(design, hostId),
  ];
}

function createDnsRecords({ network, services, dnsServerId }: SiteDesign): Host['dnsRecords'] {
  const ownName = { name: `${dnsServerId.toLowerCase()}.${SITE_DOMAIN}`, targetId: dnsServerId };
  return [ownName, ...services].flatMap(({ name, targetId }) =>
    name === undefined ? [] : [{ name, address: getStaticAddress(network, targetId) }],
  );
}

function listTcpSessions(design: SiteDesign, hostId: string): Host['tcpSessions'] {
  return listServiceRequirements(design, hostId).flatMap(({ kind, service }) => {
    const { port } = SERVICE_PROFILES[service.kind];
    return kind === 'allowed' && service.name && port ? [{ name: service.name, port }] : [];
  });
}

/** Adds what follows from `services` and `dnsServerId`: listeners, records and resolver settings. */
function configureServices(design: SiteDesign, device: Device): Device {
  if (device.kind === 'switch') return device;
  const dnsServer = getStaticAddress(design.network, design.dnsServerId);
  const serverSettings = {
    tcpPorts: design.services
      .filter(({ targetId }) => targetId === device.id)
      .flatMap(({ kind }) => SERVICE_PROFILES[kind].port ?? []),
    dhcpScopes: device.dhcpScopes?.map((scope) => ({ ...scope, dnsServer })),
  };
  if (device.kind === 'router') return { ...device, ...serverSettings };
  return {
    ...device,
    ...serverSettings,
    dnsServer: device.address === 'dhcp' ? undefined : dnsServer,
    dnsRecords: device.id === design.dnsServerId ? createDnsRecords(design) : undefined,
    tcpSessions: listTcpSessions(design, device.id),
  };
}

export function assembleSite(design: SiteDesign): Site {
  const devices = design.network.devices.map((device) => configureServices(design, device));
  return {
    ...design,
    network: { ...design.network, devices },
    requirements: listHosts(design.network).flatMap((host) => listHostRequirements(design, host)),
  };
}
