import { getElement } from '../../../domain/collections/arrays';
import { Card } from '../../../ui/Card';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { SIZES } from '../../../ui/theme/themes';
import { ChoiceRow, LinkRows, TextRow } from './fieldRows';
import type { DeviceForm } from './useDeviceForm';

const ADDRESS_MODES = [
  { value: true, label: 'DHCP' },
  { value: false, label: 'Static' },
];

export function AdapterSection({ form }: { form: DeviceForm }) {
  const adapter = getElement(form.values.adapters, 0);

  function setAddressMode(isDhcp: boolean) {
    form.keypad.activateField(null);
    form.setValue('adapters.0.isDhcp', isDhcp);
  }

  return (
    <Stack gap={0} box={{ marginBottom: SIZES.cardGap }}>
      <Card gap={8}>
        <Text role="heading" variant="subheading">
          Network adapter
        </Text>
        <ChoiceRow
          label="IPv4"
          segments={ADDRESS_MODES}
          value={adapter.isDhcp}
          onChange={setAddressMode}
        />
        {!adapter.isDhcp && (
          <>
            <TextRow form={form} path="adapters.0.address" label="IP address" />
            <TextRow form={form} path="adapters.0.mask" label="Mask" placeholder="Dotted or /24" />
            <TextRow form={form} path="adapters.0.gateway" label="Gateway" placeholder="None" />
            <TextRow
              form={form}
              path="adapters.0.dnsServer"
              label="DNS server"
              placeholder="None"
            />
          </>
        )}
        <LinkRows form={form} path="adapters.0" link={adapter} />
      </Card>
    </Stack>
  );
}
