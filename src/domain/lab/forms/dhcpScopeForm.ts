import { z } from 'zod';
import { requireAddress } from '../../ipv4/address';
import { isUsableHost, requireCidr } from '../../ipv4/subnet';
import type { DhcpScope } from '../../network/network';
import {
  acceptValue,
  addressField,
  optionalAddressField,
  parseFields,
  rejectField,
  type FormResult,
} from './fields';

const fieldsSchema = z.object({
  firstAddress: addressField,
  lastAddress: addressField,
  gateway: optionalAddressField,
  dnsServer: optionalAddressField,
});

export type DhcpScopeFormValues = z.input<typeof fieldsSchema>;

export function formatDhcpScopeForm(scope: DhcpScope): DhcpScopeFormValues {
  const { firstAddress, lastAddress, gateway = '', dnsServer = '' } = scope;
  return { firstAddress, lastAddress, gateway, dnsServer };
}

/** Keeps the subnet and the other clients of `current`. */
export function parseDhcpScopeForm(
  values: DhcpScopeFormValues,
  current: DhcpScope,
): FormResult<DhcpScope> {
  return parseFields(fieldsSchema, values, (fields) => {
    const outsideField = (['firstAddress', 'lastAddress'] as const).find(
      (name) => !isUsableHost(requireCidr(current.subnet), requireAddress(fields[name])),
    );
    if (outsideField) return rejectField(outsideField, `Enter a host address in ${current.subnet}`);
    if (requireAddress(fields.lastAddress) < requireAddress(fields.firstAddress)) {
      return rejectField('lastAddress', "The last address can't come before the first");
    }
    return acceptValue({ ...current, ...fields });
  });
}
