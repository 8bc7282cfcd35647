import { z } from 'zod';
import type { HostAddressing } from '../../network/network';
import {
  acceptValue,
  addressField,
  formatAddressAndMask,
  maskField,
  optionalAddressField,
  parseFields,
  validateAssignment,
  type FormResult,
} from './fields';

const fieldsSchema = z.object({
  address: addressField,
  mask: maskField,
  gateway: optionalAddressField,
  dnsServer: optionalAddressField,
});

export type HostFormValues = z.input<typeof fieldsSchema> & { isDhcp: boolean };

export function formatHostForm({
  address,
  gateway = '',
  dnsServer = '',
}: HostAddressing): HostFormValues {
  const isDhcp = address === 'dhcp';
  return { isDhcp, ...formatAddressAndMask(isDhcp ? undefined : address), gateway, dnsServer };
}

/** Accepts settings that are well formed but wrong, such as an off-link gateway. */
export function parseHostForm(values: HostFormValues): FormResult<HostAddressing> {
  if (values.isDhcp) return acceptValue({ address: 'dhcp' });
  return parseFields(fieldsSchema, values, ({ address, mask, gateway, dnsServer }) =>
    validateAssignment({ address: `${address}/${mask}`, gateway, dnsServer }),
  );
}
