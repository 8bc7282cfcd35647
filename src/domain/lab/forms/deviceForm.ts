import { getElement } from '../../collections/arrays';
import { listAcls, listDhcpScopes, listDnsRecords, listSwitchPorts } from '../../network/devices';
import type { Device, DnsRecord, Host, Router, RouterInterface } from '../../network/network';
import { formatAclRuleForm, parseAclRuleForm, type AclRuleFormValues } from './aclRuleForm';
import { formatDhcpScopeForm, parseDhcpScopeForm, type DhcpScopeFormValues } from './dhcpScopeForm';
import { parseDnsRecordForm } from './dnsRecordForm';
import { acceptValue, type FormResult } from './fields';
import { formatHostForm, parseHostForm, type HostFormValues } from './hostForm';
import {
  formatLinkForm,
  formatPortForm,
  parseLinkForm,
  parsePortForm,
  type LinkFormValues,
  type PortFormValues,
} from './portForm';
import { formatRouteForm, parseRouteForm, type RouteFormValues } from './routeForm';
import {
  formatRouterInterfaceForm,
  parseRouterInterfaceForm,
  type RouterInterfaceFormValues,
} from './routerInterfaceForm';

/** Limits the routes of a router and the rules of an ACL, and with them the stored size. */
export const MAX_LIST_LENGTH = 12;

export type InterfaceFormValues = RouterInterfaceFormValues &
  LinkFormValues & {
    name: string;
    isEnabled: boolean;
    inboundAcl: string | null;
    outboundAcl: string | null;
  };

/** Every editable setting of one device. A list is empty when the device has no such entry. */
export type DeviceFormValues = {
  adapters: (HostFormValues & LinkFormValues)[];
  ports: PortFormValues[];
  interfaces: InterfaceFormValues[];
  routes: RouteFormValues[];
  acls: { name: string; rules: AclRuleFormValues[] }[];
  scopes: (DhcpScopeFormValues & { subnet: string })[];
  records: DnsRecord[];
};

/** Messages indexed by field path, such as `routes.0.nextHop`. */
type FieldErrors = Partial<Record<string, string>>;

function formatInterfaceForm(routerInterface: RouterInterface): InterfaceFormValues {
  const { name, isShutdown, inboundAcl = null, outboundAcl = null } = routerInterface;
  return {
    ...formatRouterInterfaceForm(routerInterface),
    ...formatLinkForm(routerInterface),
    name,
    isEnabled: !isShutdown,
    inboundAcl,
    outboundAcl,
  };
}

function parseInterfaceForm(values: InterfaceFormValues): FormResult<RouterInterface> {
  return parseRouterInterfaceForm(values, {
    ...parseLinkForm(values),
    name: values.name,
    isShutdown: !values.isEnabled,
    inboundAcl: values.inboundAcl ?? undefined,
    outboundAcl: values.outboundAcl ?? undefined,
  });
}

export function formatDeviceForm(device: Device): DeviceFormValues {
  const hosts = device.kind === 'host' ? [device] : [];
  const { interfaces = [], routes = [] } = device.kind === 'router' ? device : {};
  return {
    adapters: hosts.map((host) => ({ ...formatHostForm(host), ...formatLinkForm(host) })),
    ports: listSwitchPorts(device).map(formatPortForm),
    interfaces: interfaces.map(formatInterfaceForm),
    routes: routes.map(formatRouteForm),
    acls: listAcls(device).map(({ name, rules }) => ({
      name,
      rules: rules.map(formatAclRuleForm),
    })),
    scopes: listDhcpScopes(device).map((scope) => ({
      ...formatDhcpScopeForm(scope),
      subnet: scope.subnet,
    })),
    records: listDnsRecords(device),
  };
}

/** Returns the values of the valid `results`, and adds the others' messages to `errors`. */
function collectValues<Value>(
  listPath: string,
  results: FormResult<Value>[],
  errors: FieldErrors,
): Value[] {
  return results.flatMap((result, index) => {
    if (result.isValid) return [result.value];
    for (const [fieldName, message] of Object.entries(result.errors)) {
      errors[`${listPath}.${index}.${fieldName}`] = message;
    }
    return [];
  });
}

function parseHost(values: DeviceFormValues, host: Host, errors: FieldErrors): Host {
  const [addressing = host] = collectValues('adapters', values.adapters.map(parseHostForm), errors);
  const records = values.records.map((record) => parseDnsRecordForm(record, record));
  return {
    ...host,
    ...parseLinkForm(getElement(values.adapters, 0)),
    address: addressing.address,
    gateway: addressing.gateway,
    dnsServer: addressing.dnsServer,
    dnsRecords: host.dnsRecords && collectValues('records', records, errors),
  };
}

function parseRouter(values: DeviceFormValues, router: Router, errors: FieldErrors): Router {
  return {
    ...router,
    interfaces: collectValues('interfaces', values.interfaces.map(parseInterfaceForm), errors),
    routes: collectValues('routes', values.routes.map(parseRouteForm), errors),
    acls: values.acls.map(({ name, rules }, index) => ({
      name,
      rules: collectValues(`acls.${index}.rules`, rules.map(parseAclRuleForm), errors),
    })),
  };
}

function parseDevice(values: DeviceFormValues, device: Device, errors: FieldErrors): Device {
  if (device.kind === 'switch') return { ...device, ports: values.ports.map(parsePortForm) };
  const parsed =
    device.kind === 'host'
      ? parseHost(values, device, errors)
      : parseRouter(values, device, errors);
  const scopes = device.dhcpScopes?.map((scope, index) =>
    parseDhcpScopeForm(getElement(values.scopes, index), scope),
  );
  return { ...parsed, dhcpScopes: scopes && collectValues('scopes', scopes, errors) };
}

/** Keeps the properties of `current` that no field edits. Errors are indexed by field path. */
export function parseDeviceForm(values: DeviceFormValues, current: Device): FormResult<Device> {
  const errors: FieldErrors = {};
  const device = parseDevice(values, current, errors);
  return Object.keys(errors).length === 0 ? acceptValue(device) : { isValid: false, errors };
}
