import { z } from 'zod';
import { formatAddress, parseAddress } from '../../ipv4/address';
import { clearHostBits } from '../../ipv4/blocks';
import { formatCidr, parseCidr, type Cidr } from '../../ipv4/subnet';
import { aclRuleSchema, type AclRule } from '../../network/network';
import { isPortNumber, MAX_PORT } from '../../network/portNumber';
import { isBlank, normalizeTypedText, parseWholeNumber } from '../../text/typedInput';
import { acceptValue, defineField, parseFields, rejectField, type FormResult } from './fields';

/** Reads an address, CIDR notation, or an address with a subnet mask or a wildcard mask. */
function parseBlock(text: string): Cidr | null {
  const address = parseAddress(text);
  if (address !== null) return { address, prefixLength: 32 };
  const [, addressText, wildcardText = ''] = /^(\S+)\s+(0[.,]\S+)$/.exec(text) ?? [];
  const wildcard = parseAddress(wildcardText);
  return parseCidr(wildcard === null ? text : `${addressText} ${formatAddress(~wildcard)}`);
}

function parseOperand(text: string): string | null {
  const normalized = normalizeTypedText(text)
    .toLowerCase()
    .replace(/^host\s+/, '');
  if (/^(any|0\.0\.0\.0\s+255\.255\.255\.255)?$/.test(normalized)) return 'any';
  const block = parseBlock(normalized);
  return block && formatCidr(clearHostBits(block));
}

function parsePort(text: string): number | undefined | null {
  if (isBlank(text)) return undefined;
  const port = parseWholeNumber(text);
  return port !== null && isPortNumber(port) ? port : null;
}

const operandField = defineField(
  parseOperand,
  'Enter any, an address, or a subnet such as 10.0.0.0/24',
);

const fieldsSchema = z.object({
  action: aclRuleSchema.shape.action,
  protocol: aclRuleSchema.shape.protocol,
  source: operandField,
  destination: operandField,
  port: defineField(parsePort, `Enter a port from 1 to ${MAX_PORT}`),
});

export type AclRuleFormValues = z.input<typeof fieldsSchema>;

const NEW_RULE: AclRule = { action: 'permit', protocol: 'ip', source: 'any', destination: 'any' };

/** A blank field means "any", because the in-app keypad has no letters. */
export function formatAclRuleForm(rule = NEW_RULE): AclRuleFormValues {
  return {
    ...rule,
    source: rule.source.replace('any', ''),
    destination: rule.destination.replace('any', ''),
    port: String(rule.port ?? ''),
  };
}

export function hasPorts(protocol: AclRule['protocol']): boolean {
  return protocol === 'tcp' || protocol === 'udp';
}

export function parseAclRuleForm(values: AclRuleFormValues): FormResult<AclRule> {
  return parseFields(fieldsSchema, values, (rule) =>
    hasPorts(rule.protocol) || rule.port === undefined
      ? acceptValue(rule)
      : rejectField('port', 'Only TCP and UDP rules have a port'),
  );
}
