import type { Ipv4Address } from '../ipv4/address';
import { sendPacket, type Drop, type PacketTrace } from './forwarding';
import type { Device } from './network';
import { getDeviceState, type NetworkState } from './networkState';
import { DHCP_SERVER_PORT, DNS_PORT, EPHEMERAL_PORT, type Protocol } from './packet';

export type ConnectionQuery = {
  sourceId: string;
  destination: Ipv4Address;
  protocol: Protocol;
  /** Destination port, required for TCP and UDP. */
  port?: number;
  /** Defaults to the address of the egress interface. */
  source?: Ipv4Address;
  ttl?: number;
};

export type ConnectionFailure = (Drop | { reason: 'portClosed' }) & {
  deviceId: string;
  direction: 'request' | 'reply';
};

export type Connection = {
  /** Null when the request reached a listener and the reply returned. */
  failure: ConnectionFailure | null;
  request: PacketTrace;
  /** Null when the request failed. */
  reply: PacketTrace | null;
  /** True when either direction crosses a duplex mismatch. */
  isLossy: boolean;
};

export function listListeningPorts(device: Device, protocol: 'tcp' | 'udp'): number[] {
  if (device.kind === 'switch') return [];
  if (protocol === 'tcp') return device.tcpPorts ?? [];
  return [
    ...(device.kind === 'host' && device.dnsRecords ? [DNS_PORT] : []),
    ...(device.dhcpScopes ? [DHCP_SERVER_PORT] : []),
    ...(device.udpPorts ?? []),
  ];
}

function findRequestFailure(state: NetworkState, request: PacketTrace): ConnectionFailure | null {
  const { lastDeviceId: deviceId, packet, drop } = request;
  if (drop) return { ...drop, deviceId, direction: 'request' };
  if (packet.protocol === 'icmp') return null;
  const ports = listListeningPorts(getDeviceState(state, deviceId).device, packet.protocol);
  const isListening = ports.some((port) => port === packet.port);
  return isListening ? null : { reason: 'portClosed', deviceId, direction: 'request' };
}

function findReplyFailure(reply: PacketTrace, sourceId: string): ConnectionFailure | null {
  const { lastDeviceId: deviceId, drop } = reply;
  if (drop) return { ...drop, deviceId, direction: 'reply' };
  // Another device that holds the source address has no socket for this reply.
  return deviceId === sourceId ? null : { reason: 'portClosed', deviceId, direction: 'reply' };
}

/** Sends a request and its reply, and reports both paths and where and why either stopped. */
export function testConnection(state: NetworkState, query: ConnectionQuery): Connection {
  const request = sendPacket(state, query.sourceId, query);
  const failure = findRequestFailure(state, request);
  if (failure) return { failure, request, reply: null, isLossy: request.isLossy };
  const reply = sendPacket(state, request.lastDeviceId, {
    protocol: query.protocol,
    source: query.destination,
    destination: request.packet.source,
    port: query.protocol === 'icmp' ? undefined : EPHEMERAL_PORT,
  });
  const isLossy = request.isLossy || reply.isLossy;
  return { failure: findReplyFailure(reply, query.sourceId), request, reply, isLossy };
}
