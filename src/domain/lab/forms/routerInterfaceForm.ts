import { z } from 'zod';
import type { RouterInterface } from '../../network/network';
import { isBlank } from '../../text/typedInput';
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

const relaySchema = z.object({ dhcpRelay: optionalAddressField });
const fieldsSchema = relaySchema.extend({ address: addressField, mask: maskField });

export type RouterInterfaceFormValues = z.input<typeof fieldsSchema>;

export function formatRouterInterfaceForm({
  address,
  dhcpRelay = '',
}: RouterInterface): RouterInterfaceFormValues {
  return { ...formatAddressAndMask(address), dhcpRelay };
}

/** Keeps the other settings of `current`. A blank address and mask remove the address. */
export function parseRouterInterfaceForm(
  values: RouterInterfaceFormValues,
  current: RouterInterface,
): FormResult<RouterInterface> {
  if (isBlank(values.address) && isBlank(values.mask)) {
    return parseFields(relaySchema, values, ({ dhcpRelay }) =>
      acceptValue({ ...current, address: undefined, dhcpRelay }),
    );
  }
  return parseFields(fieldsSchema, values, ({ address, mask, dhcpRelay }) =>
    validateAssignment({ ...current, address: `${address}/${mask}`, dhcpRelay }),
  );
}
