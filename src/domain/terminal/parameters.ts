import { sortBy } from '../collections/arrays';
import { formatAddress, parseAddress, type Ipv4Address } from '../ipv4/address';
import { listListeningPorts } from '../network/connection';
import { getDevice, listDnsRecords, listPorts } from '../network/devices';
import type { Device } from '../network/network';
import { listInterfaces } from '../network/networkState';
import { isPortText } from '../network/portNumber';
import type { TerminalContext } from './command';

/** `label` says what an address belongs to. */
export type Suggestion = { token: string; label?: string };

type Parameter = {
  acceptsToken: (token: string) => boolean;
  listSuggestions: (context: TerminalContext) => Suggestion[];
};

export const GATEWAY_LABEL = 'gateway';

/** The most frequent ping targets come first. */
const SUGGESTION_ORDER: Device['kind'][] = ['host', 'router', 'switch'];

function suggestAddress(address: Ipv4Address | null | undefined, label: string): Suggestion[] {
  return typeof address === 'number' ? [{ token: formatAddress(address), label }] : [];
}

function suggestAddresses({ state, gateway, dnsServer, routes }: TerminalContext): Suggestion[] {
  const interfaces = sortBy(listInterfaces(state), ({ deviceId }) =>
    SUGGESTION_ORDER.indexOf(getDevice(state.network, deviceId).kind),
  );
  return [
    ...suggestAddress(gateway, GATEWAY_LABEL),
    ...suggestAddress(dnsServer, 'DNS'),
    ...routes.flatMap(({ nextHop }) => suggestAddress(nextHop, 'next hop')),
    ...interfaces.flatMap(({ cidr, deviceId }) => suggestAddress(cidr?.address, deviceId)),
    ...state.network.devices.flatMap(listDnsRecords).map(({ address }) => ({ token: address })),
    { token: '127.0.0.1', label: 'loopback' },
  ];
}

function suggestNames({ state, device }: TerminalContext): Suggestion[] {
  if (device.kind !== 'host') return [];
  return state.network.devices.flatMap(listDnsRecords).map(({ name }) => ({ token: name }));
}

function suggestTcpPorts({ state }: TerminalContext): Suggestion[] {
  const ports = state.network.devices.flatMap((device) => listListeningPorts(device, 'tcp'));
  return ports.sort((a, b) => a - b).map((port) => ({ token: String(port) }));
}

function listPortNames(device: Device): string[] {
  return listPorts(device).map(({ name }) => name);
}

export function formatUnknownInterface(device: Device): string[] {
  return ['% No such interface.', `Try: ${listPortNames(device).join(', ')}`];
}

/** Matches `g0/1`, `gi0/1` and `gigabitethernet0/1` to `Gi0/1`. */
export function matchesInterfaceName(name: string, token: string): boolean {
  const [, type = '', number = ''] = /^([a-z]+)(\d.*)$/.exec(token) ?? [];
  const fullName = name.toLowerCase().replace(/^gi/, 'gigabitethernet');
  return fullName.startsWith(type) && fullName.replace(/^[a-z]+/, '') === number;
}

const isHostToken = (token: string) => /^[a-z0-9]/.test(token);
const isAddressToken = (token: string) => parseAddress(token) !== null;
const isInterfaceToken = (token: string) => /^[a-z]+\d/.test(token);

export const PARAMETERS: ReadonlyMap<string, Parameter> = new Map(
  Object.entries<Parameter>({
    '<target>': {
      acceptsToken: isHostToken,
      listSuggestions: (context) => [...suggestNames(context), ...suggestAddresses(context)],
    },
    '<name>': { acceptsToken: isHostToken, listSuggestions: suggestNames },
    '<address>': { acceptsToken: isAddressToken, listSuggestions: suggestAddresses },
    '<@server>': {
      acceptsToken: (token) => token.startsWith('@') && isAddressToken(token.slice(1)),
      listSuggestions: (context) =>
        suggestAddresses(context).map((entry) => ({ ...entry, token: `@${entry.token}` })),
    },
    '<interface>': {
      acceptsToken: isInterfaceToken,
      listSuggestions: ({ device }) => listPortNames(device).map((token) => ({ token })),
    },
    '<port>': {
      acceptsToken: isPortText,
      listSuggestions: suggestTcpPorts,
    },
    '<count>': {
      acceptsToken: (token) => /^([1-9]\d?|100)$/.test(token),
      listSuggestions: () => [],
    },
  }),
);
