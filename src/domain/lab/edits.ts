import { z } from 'zod';
import { moveElement, removeElement, replaceElement } from '../collections/arrays';
import {
  dhcpScopeSchema,
  dnsRecordSchema,
  hostAddressingSchema,
  linkSettingsSchema,
  routerInterfaceSchema,
  staticRouteSchema,
  switchPortSchema,
  type Device,
  type Host,
  type Network,
  type Router,
} from '../network/network';

function defineEdit<Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) {
  return z.strictObject({ type: z.literal(type), deviceId: z.string(), ...shape });
}

const indexSchema = z.int().min(0);

/** A change that injects a fault, or that is part of its reference fix. */
export const networkEditSchema = z.discriminatedUnion('type', [
  defineEdit('setHostAddressing', { addressing: hostAddressingSchema }),
  defineEdit('setHostLink', { link: linkSettingsSchema }),
  defineEdit('setSwitchPort', { port: switchPortSchema }),
  defineEdit('setRouterInterface', { routerInterface: routerInterfaceSchema }),
  defineEdit('addRoute', { route: staticRouteSchema }),
  defineEdit('setRoute', { index: indexSchema, route: staticRouteSchema }),
  defineEdit('removeRoute', { index: indexSchema }),
  defineEdit('moveAclRule', { aclName: z.string(), index: indexSchema, toIndex: indexSchema }),
  defineEdit('setDhcpScope', { scope: dhcpScopeSchema }),
  defineEdit('setDnsRecord', { record: dnsRecordSchema }),
]);

export type NetworkEdit = z.infer<typeof networkEditSchema>;

function replaceByKey<T>(elements: readonly T[], key: keyof T, replacement: T): T[] {
  return elements.map((element) => (element[key] === replacement[key] ? replacement : element));
}

function editRouter(router: Router, edit: NetworkEdit): Router {
  const { routes = [], interfaces } = router;
  switch (edit.type) {
    case 'setRouterInterface':
      return { ...router, interfaces: replaceByKey(interfaces, 'name', edit.routerInterface) };
    case 'addRoute':
      return { ...router, routes: [...routes, edit.route] };
    case 'setRoute':
      return { ...router, routes: replaceElement(routes, edit.index, edit.route) };
    case 'removeRoute':
      return { ...router, routes: removeElement(routes, edit.index) };
    case 'moveAclRule': {
      const acls = router.acls?.map((acl) =>
        acl.name === edit.aclName
          ? { ...acl, rules: moveElement(acl.rules, edit.index, edit.toIndex) }
          : acl,
      );
      return { ...router, acls };
    }
    default:
      return router;
  }
}

function editHost(host: Host, edit: NetworkEdit): Host {
  switch (edit.type) {
    case 'setHostAddressing': {
      const { address, gateway, dnsServer } = edit.addressing;
      return { ...host, address, gateway, dnsServer };
    }
    case 'setHostLink':
      return { ...host, speed: edit.link.speed, duplex: edit.link.duplex };
    case 'setDnsRecord':
      return {
        ...host,
        dnsRecords: host.dnsRecords && replaceByKey(host.dnsRecords, 'name', edit.record),
      };
    default:
      return host;
  }
}

function editDevice(device: Device, edit: NetworkEdit): Device {
  if (device.kind === 'switch') {
    if (edit.type !== 'setSwitchPort') return device;
    return { ...device, ports: replaceByKey(device.ports, 'name', edit.port) };
  }
  if (edit.type === 'setDhcpScope' && device.dhcpScopes) {
    return { ...device, dhcpScopes: replaceByKey(device.dhcpScopes, 'subnet', edit.scope) };
  }
  return device.kind === 'host' ? editHost(device, edit) : editRouter(device, edit);
}

/**
 * Applies `edits` in order. Ports, interfaces and records are matched by name, and scopes by
 * subnet. An edit whose target does not exist changes nothing.
 */
export function applyEdits(network: Network, edits: readonly NetworkEdit[]): Network {
  const devices = network.devices.map((device) =>
    edits.filter(({ deviceId }) => deviceId === device.id).reduce(editDevice, device),
  );
  return { ...network, devices };
}
