import Check from 'lucide-react-native/icons/check';
import { listDhcpScopes, listHosts } from '../../../domain/network/devices';
import type { Network } from '../../../domain/network/network';
import { formatCount } from '../../../domain/text/format';
import { ButtonRow } from '../../../ui/ButtonRow';
import { Keypad } from '../../../ui/Keypad';
import { useAndroidBack } from '../../../ui/useAndroidBack';
import type { DeviceForm } from './useDeviceForm';

const MASK_SHORTCUTS = ['255.255.255.', '0.0.0.0'];

/** The first two and the first three octets of the site's subnets. */
function listAddressShortcuts(network: Network): string[] {
  const gateways = listHosts(network).flatMap(({ gateway }) => gateway ?? []);
  const scopeGateways = network.devices
    .flatMap(listDhcpScopes)
    .flatMap(({ gateway }) => gateway ?? []);
  const prefixes = [2, 3].flatMap((octetCount) =>
    [...gateways, ...scopeGateways].map(
      (address) => `${address.split('.', octetCount).join('.')}.`,
    ),
  );
  return [...new Set(prefixes)];
}

export function ConfigureFooter({ network, form }: { network: Network; form: DeviceForm }) {
  const { keypad, changeCount, wasApplied } = form;
  const closeKeypad = () => keypad.activateField(null);
  useAndroidBack(closeKeypad, keypad.activeName !== null);
  if (keypad.activeName !== null) {
    return (
      <Keypad
        {...keypad.keypadProps}
        symbols={['.', '/']}
        shortcuts={
          keypad.activeName.endsWith('.mask') ? MASK_SHORTCUTS : listAddressShortcuts(network)
        }
        submitLabel="Done"
        onSubmit={closeKeypad}
      />
    );
  }
  const isDisabled = changeCount === 0;
  const idleLabel = wasApplied ? 'Applied' : 'Apply';
  return (
    <ButtonRow
      buttons={[
        { label: 'Undo', variant: 'secondary', isDisabled, onPress: form.undoChanges },
        {
          label: isDisabled ? idleLabel : `Apply ${formatCount(changeCount, 'change')}`,
          icon: wasApplied ? Check : undefined,
          isDisabled,
          onPress: form.applyChanges,
        },
      ]}
    />
  );
}
