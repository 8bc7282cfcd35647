import Globe from 'lucide-react-native/icons/globe';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { EntryList } from './EntryList';
import { TextRow } from './fieldRows';
import type { DeviceForm } from './useDeviceForm';

export function DhcpSection({ form }: { form: DeviceForm }) {
  return (
    <EntryList
      form={form}
      title="DHCP scopes"
      listPath="scopes"
      entries={form.values.scopes}
      appliedEntries={form.appliedValues.scopes}
      summarizeEntry={({ subnet }) => ({
        title: subnet,
        subtitle: 'Range and options',
        icon: ListOrdered,
        tone: 'blue',
      })}
      renderFields={(_, index) => (
        <>
          <TextRow form={form} path={`scopes.${index}.firstAddress`} label="First address" />
          <TextRow form={form} path={`scopes.${index}.lastAddress`} label="Last address" />
          <TextRow
            form={form}
            path={`scopes.${index}.gateway`}
            label="Gateway option"
            placeholder="None"
          />
          <TextRow
            form={form}
            path={`scopes.${index}.dnsServer`}
            label="DNS option"
            placeholder="None"
          />
        </>
      )}
    />
  );
}

export function DnsSection({ form }: { form: DeviceForm }) {
  return (
    <EntryList
      form={form}
      title="DNS records"
      listPath="records"
      entries={form.values.records}
      appliedEntries={form.appliedValues.records}
      summarizeEntry={({ name }) => ({
        title: name,
        subtitle: 'A record',
        icon: Globe,
        tone: 'violet',
      })}
      renderFields={(_, index) => (
        <TextRow form={form} path={`records.${index}.address`} label="Points to" />
      )}
    />
  );
}
