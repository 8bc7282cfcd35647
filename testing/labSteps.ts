import { createRange } from '../src/domain/collections/arrays';
import type { NetworkEdit } from '../src/domain/lab/edits';
import { formatHostForm } from '../src/domain/lab/forms/hostForm';
import { formatPortForm, type PortFormValues } from '../src/domain/lab/forms/portForm';
import { formatRouteForm } from '../src/domain/lab/forms/routeForm';
import type { Fault, Ticket } from '../src/domain/lab/ticket';
import { getSequenceNumber } from '../src/domain/network/acl';
import { getDevice, listSwitchPorts } from '../src/domain/network/devices';
import type { Device, HostAddressing, RouterInterface } from '../src/domain/network/network';

/** One touch action, which Jest and Playwright each perform in their own way. */
export type LabStep =
  | { role: 'button' | 'radio' | 'checkbox' | 'switch'; name: string | RegExp; groupLabel?: string }
  | { fieldLabel: string; text: string };

const ENABLE_STEP: LabStep = { role: 'switch', name: 'Enabled' };

const HOST_FIELDS = [
  ['address', 'IP address'],
  ['mask', 'Mask'],
  ['gateway', 'Gateway'],
  ['dnsServer', 'DNS server'],
] as const;

const PORT_CHOICES = [
  ['accessVlan', 'VLAN'],
  ['speed', 'Speed'],
  ['duplex', 'Duplex'],
  ['poe', 'PoE'],
] as const;

/** Matches a topology node or a form entry, whose accessible name starts with its title. */
export function createTitlePattern(title: string): RegExp {
  return new RegExp(`^${title.replaceAll('.', '\\.')},`);
}

function createOpenStep(title: string): LabStep {
  return { role: 'button', name: createTitlePattern(title) };
}

function listHostSteps(current: HostAddressing, expected: HostAddressing): LabStep[] {
  return HOST_FIELDS.flatMap(([name, fieldLabel]) => {
    const text = formatHostForm(expected)[name];
    return text === formatHostForm(current)[name] ? [] : { fieldLabel, text };
  });
}

function listPortSteps(current: PortFormValues, expected: PortFormValues): LabStep[] {
  return [
    createOpenStep(expected.name),
    ...(current.isEnabled ? [] : [ENABLE_STEP]),
    ...expected.trunkVlans
      .filter((vlan) => !current.trunkVlans.includes(vlan))
      .map((vlan): LabStep => ({ role: 'checkbox', name: `Allow VLAN ${vlan}` })),
    ...PORT_CHOICES.filter(([name]) => current[name] !== expected[name]).map(
      ([name, groupLabel]): LabStep => ({
        role: 'radio',
        name: new RegExp(`^${expected[name]}$`, 'i'),
        groupLabel,
      }),
    ),
  ];
}

function listInterfaceSteps(current: RouterInterface, expected: RouterInterface): LabStep[] {
  return [
    createOpenStep(expected.name),
    current.isShutdown ? ENABLE_STEP : { fieldLabel: 'DHCP relay', text: expected.dhcpRelay ?? '' },
  ];
}

function listEditSteps(device: Device, edit: NetworkEdit): LabStep[] {
  switch (edit.type) {
    case 'setHostAddressing':
      return device.kind === 'host' ? listHostSteps(device, edit.addressing) : [];
    case 'setSwitchPort':
      return listSwitchPorts(device)
        .filter(({ name }) => name === edit.port.name)
        .flatMap((port) => listPortSteps(formatPortForm(port), formatPortForm(edit.port)));
    case 'setRouterInterface':
      return (device.kind === 'router' ? device.interfaces : [])
        .filter(({ name }) => name === edit.routerInterface.name)
        .flatMap((current) => listInterfaceSteps(current, edit.routerInterface));
    case 'addRoute': {
      const { destination, mask, nextHop } = formatRouteForm(edit.route);
      return [
        { role: 'button', name: 'Add a route' },
        { fieldLabel: 'Network', text: destination },
        { fieldLabel: 'Mask', text: mask },
        { fieldLabel: 'Next hop', text: nextHop },
      ];
    }
    case 'setRoute':
      return [
        createOpenStep(edit.route.destination),
        { fieldLabel: 'Next hop', text: edit.route.nextHop },
      ];
    case 'moveAclRule':
      return [
        createOpenStep(`Rule ${getSequenceNumber(edit.index)}`),
        ...createRange(edit.toIndex - edit.index).map((): LabStep => ({
          role: 'button',
          name: 'Move down',
        })),
      ];
    case 'setDhcpScope':
      return [
        createOpenStep(edit.scope.subnet),
        { fieldLabel: 'Last address', text: edit.scope.lastAddress },
      ];
    case 'setDnsRecord':
      return [
        createOpenStep(edit.record.name),
        { fieldLabel: 'Points to', text: edit.record.address },
      ];
    default:
      throw new Error(`edit.type "${edit.type}" has no form steps`);
  }
}

/** The steps that enter a fault's reference fix. They start and end on the topology. */
export function listFixSteps({ network }: Ticket, { deviceId, fixEdits }: Fault): LabStep[] {
  return [
    createOpenStep(deviceId),
    { role: 'button', name: 'Configure' },
    ...fixEdits.flatMap((edit) => listEditSteps(getDevice(network, deviceId), edit)),
    { role: 'button', name: /^Apply \d+ changes?$/ },
    { role: 'button', name: 'Back' },
  ];
}
