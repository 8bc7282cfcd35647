import { z } from 'zod';
import {
  formatAddress,
  INVALID_ADDRESS_MESSAGE,
  normalizeAddress,
  splitOctets,
} from '../../ipv4/address';
import {
  formatMask,
  INVALID_MASK_MESSAGE,
  isUsableHost,
  parsePrefixLength,
  requireCidr,
} from '../../ipv4/subnet';
import { isBlank } from '../../text/typedInput';

/** `errors` is indexed by field name. */
export type FormResult<Value> =
  { isValid: true; value: Value } | { isValid: false; errors: Partial<Record<string, string>> };

/** `parseText` returns null for text that gets `message`. */
export function defineField<Value>(parseText: (text: string) => Value | null, message: string) {
  return z.string().transform((text, context) => {
    const value = parseText(text);
    if (value !== null) return value;
    context.issues.push({ code: 'custom', message, input: text });
    return z.NEVER;
  });
}

export const addressField = defineField(normalizeAddress, INVALID_ADDRESS_MESSAGE);
export const maskField = defineField(parsePrefixLength, INVALID_MASK_MESSAGE);
export const optionalAddressField = defineField(
  (text) => (isBlank(text) ? undefined : normalizeAddress(text)),
  INVALID_ADDRESS_MESSAGE,
);

export function acceptValue<Value>(value: Value): FormResult<Value> {
  return { isValid: true, value };
}

export function rejectField(fieldName: string, message: string): FormResult<never> {
  return { isValid: false, errors: { [fieldName]: message } };
}

/** Calls `combineFields`, which applies the cross-field rules, once every field is valid. */
export function parseFields<Fields, Value>(
  schema: z.ZodType<Fields>,
  values: unknown,
  combineFields: (fields: Fields) => FormResult<Value>,
): FormResult<Value> {
  const result = schema.safeParse(values);
  if (result.success) return combineFields(result.data);
  const entries = result.error.issues.map(({ path, message }) => [String(path[0]), message]);
  return { isValid: false, errors: Object.fromEntries(entries) };
}

/** Rejects a `settings.address`, in CIDR notation, that no interface can have. */
export function validateAssignment<Settings extends { address: string }>(
  settings: Settings,
): FormResult<Settings> {
  const cidr = requireCidr(settings.address);
  const [firstOctet] = splitOctets(cidr.address);
  if (firstOctet === 0 || firstOctet === 127 || firstOctet >= 224) {
    return rejectField('address', "That address is reserved and can't be assigned");
  }
  return isUsableHost(cidr, cidr.address)
    ? acceptValue(settings)
    : rejectField('address', "That is the subnet's network or broadcast address");
}

export function formatAddressAndMask(cidrText: string | undefined): {
  address: string;
  mask: string;
} {
  if (cidrText === undefined) return { address: '', mask: '' };
  const { address, prefixLength } = requireCidr(cidrText);
  return { address: formatAddress(address), mask: formatMask(prefixLength) };
}
