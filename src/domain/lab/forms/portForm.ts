import { DEFAULT_VLAN, getUntaggedVlan } from '../../network/devices';
import type { LinkSettings, SwitchPort } from '../../network/network';

/** Form state has no `undefined`, so an absent setting is `auto`. */
type WithAuto<Value> = NonNullable<Value> | 'auto';

export type LinkFormValues = {
  speed: WithAuto<LinkSettings['speed']>;
  duplex: WithAuto<LinkSettings['duplex']>;
};

export type PortFormValues = LinkFormValues & {
  name: string;
  isEnabled: boolean;
  isTrunk: boolean;
  accessVlan: number;
  nativeVlan: number;
  trunkVlans: number[];
  poe: WithAuto<SwitchPort['poe']>;
};

function omitAuto<Value>(value: Value | 'auto'): Value | undefined {
  return value === 'auto' ? undefined : value;
}

export function formatLinkForm({ speed, duplex }: LinkSettings): LinkFormValues {
  return { speed: speed ?? 'auto', duplex: duplex ?? 'auto' };
}

export function parseLinkForm({ speed, duplex }: LinkFormValues): LinkSettings {
  return { speed: omitAuto(speed), duplex: omitAuto(duplex) };
}

export function formatPortForm(port: SwitchPort): PortFormValues {
  const isTrunk = port.trunkVlans !== undefined;
  return {
    ...formatLinkForm(port),
    name: port.name,
    isEnabled: !port.isShutdown,
    isTrunk,
    accessVlan: isTrunk ? DEFAULT_VLAN : getUntaggedVlan(port),
    nativeVlan: isTrunk ? getUntaggedVlan(port) : DEFAULT_VLAN,
    trunkVlans: [...(port.trunkVlans ?? [])].sort((a, b) => a - b),
    poe: port.poe ?? 'auto',
  };
}

export function parsePortForm(values: PortFormValues): SwitchPort {
  return {
    ...parseLinkForm(values),
    name: values.name,
    isShutdown: !values.isEnabled,
    vlan: values.isTrunk ? values.nativeVlan : values.accessVlan,
    trunkVlans: values.isTrunk ? values.trunkVlans : undefined,
    poe: omitAuto(values.poe),
  };
}
