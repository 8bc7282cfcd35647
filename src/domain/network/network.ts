import { z } from 'zod';
import { portNumberSchema } from './portNumber';

const addressSchema = z.ipv4();
const cidrSchema = z.cidrv4();
const vlanIdSchema = z.int().min(1).max(4094);

/** An absent `speed` (Mb/s) or `duplex` is negotiated. */
export const linkSettingsSchema = z.strictObject({
  speed: z.literal([100, 1000]).optional(),
  duplex: z.enum(['half', 'full']).optional(),
});

export const dhcpScopeSchema = z.strictObject({
  subnet: cidrSchema,
  firstAddress: addressSchema,
  lastAddress: addressSchema,
  gateway: addressSchema.optional(),
  dnsServer: addressSchema.optional(),
  /** Clients outside `devices`, which lease the lowest free addresses first. */
  otherClientCount: z.int().min(0).optional(),
});

export const dnsRecordSchema = z.strictObject({ name: z.string().min(1), address: addressSchema });

/** `dhcpScopes` implies a listener on UDP 67, and a host's `dnsRecords` one on UDP 53. */
const serverShape = {
  tcpPorts: z.array(portNumberSchema).optional(),
  udpPorts: z.array(portNumberSchema).optional(),
  dhcpScopes: z.array(dhcpScopeSchema).optional(),
};

/** With `address: 'dhcp'`, the lease replaces `gateway` and `dnsServer`. */
export const hostAddressingSchema = z.strictObject({
  address: z.union([z.literal('dhcp'), cidrSchema]),
  gateway: addressSchema.optional(),
  dnsServer: addressSchema.optional(),
});

const hostSchema = hostAddressingSchema.extend({
  ...linkSettingsSchema.shape,
  kind: z.literal('host'),
  id: z.string().min(1),
  /** Absent for a device without a terminal, such as a printer. */
  os: z.enum(['windows', 'linux']).optional(),
  /** Present when the device has no power source other than its switch port. */
  poeWatts: z.number().positive().optional(),
  dnsRecords: z.array(dnsRecordSchema).optional(),
  /** TCP connections that the host's applications try to keep open. */
  tcpSessions: z.array(z.strictObject({ name: z.string(), port: portNumberSchema })).optional(),
  ...serverShape,
});

/** A port with `trunkVlans` is a trunk. `vlan` is the access or native VLAN, 1 when absent. */
export const switchPortSchema = linkSettingsSchema.extend({
  name: z.string().min(1),
  isShutdown: z.boolean().optional(),
  vlan: vlanIdSchema.optional(),
  trunkVlans: z.array(vlanIdSchema).optional(),
  /** Absent means power on demand. `static` reserves the port maximum, connected or not. */
  poe: z.enum(['static', 'off']).optional(),
});

const switchSchema = z.strictObject({
  kind: z.literal('switch'),
  id: z.string().min(1),
  ports: z.array(switchPortSchema),
  vlans: z.array(z.strictObject({ id: vlanIdSchema, name: z.string() })).optional(),
  management: z
    .strictObject({ vlan: vlanIdSchema, address: cidrSchema, gateway: addressSchema })
    .optional(),
  poeBudgetWatts: z.number().positive().optional(),
});

/** `Gi0/0.10` is the 802.1Q subinterface of `Gi0/0` for VLAN 10. `Lo0` is a loopback. */
export const routerInterfaceSchema = linkSettingsSchema.extend({
  name: z.string().min(1),
  isShutdown: z.boolean().optional(),
  address: cidrSchema.optional(),
  inboundAcl: z.string().optional(),
  outboundAcl: z.string().optional(),
  dhcpRelay: addressSchema.optional(),
});

export const staticRouteSchema = z.strictObject({
  destination: cidrSchema,
  nextHop: addressSchema,
  /** Administrative distance, 1 when absent. */
  distance: z.int().min(1).max(254).optional(),
});

const aclOperandSchema = z.union([z.literal('any'), cidrSchema]);

export const aclRuleSchema = z.strictObject({
  action: z.enum(['permit', 'deny']),
  protocol: z.enum(['ip', 'icmp', 'tcp', 'udp']),
  source: aclOperandSchema,
  destination: aclOperandSchema,
  /** Destination port. Absent matches every port. */
  port: portNumberSchema.optional(),
});

const aclSchema = z.strictObject({ name: z.string().min(1), rules: z.array(aclRuleSchema) });

const routerSchema = z.strictObject({
  kind: z.literal('router'),
  id: z.string().min(1),
  interfaces: z.array(routerInterfaceSchema),
  routes: z.array(staticRouteSchema).optional(),
  acls: z.array(aclSchema).optional(),
  ...serverShape,
});

export const deviceSchema = z.discriminatedUnion('kind', [hostSchema, switchSchema, routerSchema]);

export const networkSchema = z.strictObject({
  /** In boot order: the earlier device keeps a contested address and gets the earlier lease. */
  devices: z.array(deviceSchema),
  /** Each end is a port key: a host's id (`PC1`), or a device id and port name (`SW1:Gi0/2`). */
  links: z.array(z.strictObject({ from: z.string(), to: z.string() })),
});

export type Network = z.infer<typeof networkSchema>;
export type Device = Network['devices'][number];
export type Host = z.infer<typeof hostSchema>;
export type HostAddressing = z.infer<typeof hostAddressingSchema>;
export type Switch = z.infer<typeof switchSchema>;
export type SwitchPort = z.infer<typeof switchPortSchema>;
export type Router = z.infer<typeof routerSchema>;
export type RouterInterface = z.infer<typeof routerInterfaceSchema>;
export type LinkSettings = z.infer<typeof linkSettingsSchema>;
export type StaticRoute = z.infer<typeof staticRouteSchema>;
export type Acl = z.infer<typeof aclSchema>;
export type AclRule = z.infer<typeof aclRuleSchema>;
export type DhcpScope = z.infer<typeof dhcpScopeSchema>;
export type DnsRecord = z.infer<typeof dnsRecordSchema>;
