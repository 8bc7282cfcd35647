import { z } from 'zod';
import type { Protocol } from '../network/packet';

/** Something that a user reaches on `targetId`: by `name` when present, otherwise by address. */
export const serviceSchema = z.strictObject({
  kind: z.enum([
    'intranet',
    'internet',
    'files',
    'printer',
    'camera',
    'accessPoint',
    'ssh',
    'ping',
  ]),
  targetId: z.string(),
  name: z.string().optional(),
});

export type Service = z.infer<typeof serviceSchema>;

type ServiceProfile = { protocol: Protocol; port?: number; verb: string; outageTitle: string };

export const SERVICE_PROFILES: Record<Service['kind'], ServiceProfile> = {
  intranet: { protocol: 'tcp', port: 443, verb: 'open', outageTitle: "The intranet won't load" },
  internet: { protocol: 'tcp', port: 443, verb: 'open', outageTitle: 'The internet is down' },
  files: { protocol: 'tcp', port: 445, verb: 'copy from', outageTitle: 'The shared drive is gone' },
  printer: { protocol: 'tcp', port: 9100, verb: 'print to', outageTitle: 'Nothing prints' },
  camera: { protocol: 'tcp', port: 554, verb: 'watch', outageTitle: 'A camera feed is blank' },
  accessPoint: {
    protocol: 'tcp',
    port: 443,
    verb: 'manage',
    outageTitle: 'An access point looks offline',
  },
  ssh: { protocol: 'tcp', port: 22, verb: 'SSH to', outageTitle: "SSH won't connect" },
  ping: { protocol: 'icmp', verb: 'ping', outageTitle: 'Pings fail' },
};

export const SITE_DOMAIN = 'corp.example';

export const INTERNET_SERVICE: Service = {
  kind: 'internet',
  targetId: 'ISP',
  name: 'www.example.com',
};

export function createNamedService(
  kind: Service['kind'],
  targetId: string,
  label: string,
): Service {
  return { kind, targetId, name: `${label}.${SITE_DOMAIN}` };
}

/** Completes "PC1 can …", for example with `open intranet.corp.example`. */
export function formatServiceAction({ kind, targetId, name }: Service): string {
  return `${SERVICE_PROFILES[kind].verb} ${name ?? targetId}`;
}
