import { sortBy, toggleElement } from '../../../domain/collections/arrays';
import type { PortFormValues } from '../../../domain/lab/forms/portForm';
import { listVlans } from '../../../domain/network/devices';
import type { Network, Switch as SwitchDevice } from '../../../domain/network/network';
import { Chip } from '../../../ui/Chip';
import { FieldRow } from '../../../ui/FieldRow';
import type { Segment } from '../../../ui/SegmentedControl';
import { Row } from '../../../ui/Stack';
import { Switch } from '../../../ui/Switch';
import { EntryList } from './EntryList';
import { ChoiceRow, LinkRows } from './fieldRows';
import { summarizePort } from './summarizePort';
import type { DeviceForm } from './useDeviceForm';

const MODES = [
  { value: false, label: 'Access' },
  { value: true, label: 'Trunk' },
];

const POE_MODES: Segment<PortFormValues['poe']>[] = [
  { value: 'auto', label: 'Auto' },
  { value: 'static', label: 'Static' },
  { value: 'off', label: 'Off' },
];

type AllowedVlansProps = {
  vlanIds: number[];
  value: number[];
  onChange: (value: number[]) => void;
};

function AllowedVlansRow({ vlanIds, value, onChange }: AllowedVlansProps) {
  return (
    <FieldRow label="Allowed VLANs">
      <Row gap={4}>
        {vlanIds.map((vlanId) => (
          <Chip
            key={vlanId}
            role="checkbox"
            aria-label={`Allow VLAN ${vlanId}`}
            label={String(vlanId)}
            isSelected={value.includes(vlanId)}
            isFlexible
            onPress={() => onChange(sortBy(toggleElement(value, vlanId), Number))}
          />
        ))}
      </Row>
    </FieldRow>
  );
}

type FieldsProps = { device: SwitchDevice; form: DeviceForm; port: PortFormValues; index: number };

function PortFields({ device, form, port, index }: FieldsProps) {
  const path = `ports.${index}` as const;
  const vlanIds = sortBy(
    listVlans(device).map(({ id }) => id),
    Number,
  );
  const vlanField = port.isTrunk ? 'nativeVlan' : 'accessVlan';
  return (
    <>
      <Switch
        label="Enabled"
        value={port.isEnabled}
        onChange={(isEnabled) => form.setValue(`${path}.isEnabled`, isEnabled)}
      />
      <ChoiceRow
        label="Mode"
        segments={MODES}
        value={port.isTrunk}
        onChange={(isTrunk) => form.setValue(`${path}.isTrunk`, isTrunk)}
      />
      {port.isTrunk && (
        <AllowedVlansRow
          vlanIds={vlanIds}
          value={port.trunkVlans}
          onChange={(trunkVlans) => form.setValue(`${path}.trunkVlans`, trunkVlans)}
        />
      )}
      <ChoiceRow
        label={port.isTrunk ? 'Native VLAN' : 'VLAN'}
        segments={vlanIds.map((value) => ({ value, label: String(value) }))}
        value={port[vlanField]}
        onChange={(vlanId) => form.setValue(`${path}.${vlanField}`, vlanId)}
      />
      <LinkRows form={form} path={path} link={port} />
      {device.poeBudgetWatts !== undefined && (
        <ChoiceRow
          label="PoE"
          segments={POE_MODES}
          value={port.poe}
          onChange={(poe) => form.setValue(`${path}.poe`, poe)}
        />
      )}
    </>
  );
}

type Props = { network: Network; device: SwitchDevice; form: DeviceForm };

export function PortSection({ network, device, form }: Props) {
  return (
    <EntryList
      form={form}
      listPath="ports"
      entries={form.values.ports}
      appliedEntries={form.appliedValues.ports}
      summarizeEntry={({ name }) => summarizePort(network, device.id, name)}
      renderFields={(port, index) => (
        <PortFields device={device} form={form} port={port} index={index} />
      )}
    />
  );
}
