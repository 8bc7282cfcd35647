import type { InterfaceFormValues } from '../../../domain/lab/forms/deviceForm';
import { parseInterfaceName } from '../../../domain/network/devices';
import type { Network } from '../../../domain/network/network';
import { Switch } from '../../../ui/Switch';
import { EntryList } from './EntryList';
import { ChoiceRow, LinkRows, TextRow } from './fieldRows';
import { summarizePort } from './summarizePort';
import type { DeviceForm } from './useDeviceForm';

const ACL_FIELDS = [
  { name: 'inboundAcl', label: 'ACL in' },
  { name: 'outboundAcl', label: 'ACL out' },
] as const;

type FieldsProps = { form: DeviceForm; entry: InterfaceFormValues; index: number };

function InterfaceFields({ form, entry, index }: FieldsProps) {
  const path = `interfaces.${index}` as const;
  const aclSegments = form.values.acls.map(({ name }) => ({ value: name, label: name }));
  const isPhysical = parseInterfaceName(entry.name).tag === null;
  return (
    <>
      <Switch
        label="Enabled"
        value={entry.isEnabled}
        onChange={(isEnabled) => form.setValue(`${path}.isEnabled`, isEnabled)}
      />
      <TextRow form={form} path={`${path}.address`} label="IP address" placeholder="None" />
      <TextRow form={form} path={`${path}.mask`} label="Mask" placeholder="Dotted or /24" />
      <TextRow form={form} path={`${path}.dhcpRelay`} label="DHCP relay" placeholder="None" />
      {aclSegments.length > 0 &&
        ACL_FIELDS.map(({ name, label }) => (
          <ChoiceRow
            key={name}
            label={label}
            segments={[{ value: null, label: 'None' }, ...aclSegments]}
            value={entry[name]}
            onChange={(aclName) => form.setValue(`${path}.${name}`, aclName)}
          />
        ))}
      {isPhysical && <LinkRows form={form} path={path} link={entry} />}
    </>
  );
}

type Props = { network: Network; deviceId: string; form: DeviceForm };

export function InterfaceSection({ network, deviceId, form }: Props) {
  return (
    <EntryList
      form={form}
      title="Interfaces"
      listPath="interfaces"
      entries={form.values.interfaces}
      appliedEntries={form.appliedValues.interfaces}
      summarizeEntry={({ name }) => summarizePort(network, deviceId, name)}
      renderFields={(entry, index) => <InterfaceFields form={form} entry={entry} index={index} />}
    />
  );
}
