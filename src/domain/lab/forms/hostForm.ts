import { z } from 'zod';
import { requireCidr } from '../../ipv4/subnet';
import type { HostAddressing } from '../../network/network';
import {
  acceptValue,
  addressField,
  findAssignmentError,
  formatAddressAndMask,
  maskField,
  optionalAddressField,
  parseFields,
  rejectField,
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
  return parseFields(fieldsSchema, values, ({ address, mask, gateway, dnsServer }) => {
    const cidr = `${address}/${mask}`;
    const error = findAssignmentError(requireCidr(cidr));
    return error
      ? rejectField('address', error)
      : acceptValue({ address: cidr, gateway, dnsServer });
  });
}
