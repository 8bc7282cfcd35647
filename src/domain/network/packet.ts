import type { Ipv4Address } from '../ipv4/address';

export type Protocol = 'icmp' | 'tcp' | 'udp';

export type Packet = {
  protocol: Protocol;
  source: Ipv4Address;
  destination: Ipv4Address;
  /** Destination port, for TCP and UDP. */
  port?: number;
};

export const DNS_PORT = 53;
export const DHCP_SERVER_PORT = 67;

/** The source port of every request, and so the destination port of every reply. */
export const EPHEMERAL_PORT = 49152;
