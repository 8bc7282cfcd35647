import {
  findPeerPort,
  HOST_PORT_NAME,
  isLoopbackName,
  listDhcpScopes,
  listHosts,
  listRouters,
  listSwitches,
} from '../network/devices';
import type { Host, Network } from '../network/network';
import { removePrefixLength } from './addressPlan';
import { formatServiceAction, SERVICE_PROFILES, type Service } from './services';
import { getStaticAddress, type Site } from './site';
import type { DocumentationSection } from './ticket';

type Row = DocumentationSection['rows'][number];

function documentHost(network: Network, { id, address }: Host): Row {
  const peer = findPeerPort(network, id, HOST_PORT_NAME);
  return {
    label: id,
    value: address === 'dhcp' ? 'DHCP' : removePrefixLength(address),
    note: peer ? `${peer.deviceId} ${peer.portName}` : undefined,
  };
}

function documentZone(
  { network }: Site,
  { segment, hostIds }: Site['zones'][number],
): DocumentationSection {
  const dhcpServers = network.devices.filter((device) =>
    listDhcpScopes(device).some(({ subnet }) => subnet === segment.subnet),
  );
  const hosts = listHosts(network).filter(({ id }) => hostIds.includes(id));
  return {
    title: `VLAN ${segment.vlan} · ${segment.name}`,
    rows: [
      { label: 'Subnet', value: segment.subnet },
      { label: 'Gateway', value: segment.gateway },
      ...dhcpServers.map(({ id }) => ({ label: 'DHCP server', value: id })),
      ...hosts.map((host) => documentHost(network, host)),
    ],
  };
}

function formatProtocolAndPort({ kind }: Service): string {
  const { protocol, port } = SERVICE_PROFILES[kind];
  return `${protocol.toUpperCase()} ${port ?? ''}`.trim();
}

function documentServices({ network, services, dnsServerId }: Site): Row[] {
  return [
    { label: 'DNS server', value: getStaticAddress(network, dnsServerId), note: dnsServerId },
    ...services.flatMap((service) => {
      const { name, targetId } = service;
      if (name === undefined) return [];
      const note = `${targetId}, ${formatProtocolAndPort(service)}`;
      return [{ label: name, value: getStaticAddress(network, targetId), note }];
    }),
  ];
}

function documentRouterInterfaces({ network }: Site): Row[] {
  return listRouters(network).flatMap(({ id, interfaces }) =>
    interfaces.flatMap(({ name, address }) =>
      address === undefined || isLoopbackName(name)
        ? []
        : [{ label: `${id} ${name}`, value: address }],
    ),
  );
}

function documentTrunks({ network }: Site): Row[] {
  return listSwitches(network).flatMap(({ id, ports }) =>
    ports.flatMap(({ name, trunkVlans }) =>
      trunkVlans ? [{ label: `${id} ${name}`, value: `VLANs ${trunkVlans.join(', ')}` }] : [],
    ),
  );
}

function documentPolicy({ blocked }: Site): Row[] {
  if (!blocked) return [];
  return blocked.services.map((service) => ({
    label: `${blocked.segment.name} must not ${formatServiceAction(service)}`,
    value: formatProtocolAndPort(service),
  }));
}

/** Describes the healthy site, so it never shows a fault. */
export function documentSite(site: Site): DocumentationSection[] {
  return [
    ...site.zones.map((zone) => documentZone(site, zone)),
    { title: 'Services', rows: documentServices(site) },
    { title: 'Security policy', rows: documentPolicy(site) },
    { title: 'Router interfaces', rows: documentRouterInterfaces(site) },
    { title: 'Trunks', rows: documentTrunks(site) },
  ].filter(({ rows }) => rows.length > 0);
}
