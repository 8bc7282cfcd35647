import { containsAddress, requireCidr, type Cidr } from '../ipv4/subnet';
import type { Acl, AclRule } from './network';
import type { Packet } from './packet';

type CompiledRule = Omit<AclRule, 'source' | 'destination'> & { source: Cidr; destination: Cidr };

export type CompiledAcl = { name: string; rules: CompiledRule[] };

/** `ruleIndex` is null for the implicit deny. */
type AclVerdict = { isPermitted: boolean; ruleIndex: number | null };

function compileOperand(operand: string): Cidr {
  return operand === 'any' ? { address: 0, prefixLength: 0 } : requireCidr(operand);
}

export function compileAcl({ name, rules }: Acl): CompiledAcl {
  return {
    name,
    rules: rules.map((rule) => ({
      ...rule,
      source: compileOperand(rule.source),
      destination: compileOperand(rule.destination),
    })),
  };
}

function matchesRule(rule: CompiledRule, packet: Packet): boolean {
  return (
    (rule.protocol === 'ip' || rule.protocol === packet.protocol) &&
    (rule.port === undefined || rule.port === packet.port) &&
    containsAddress(rule.source, packet.source) &&
    containsAddress(rule.destination, packet.destination)
  );
}

/** The first matching rule decides. ACLs are stateless: a reply is evaluated like any packet. */
export function evaluateAcl({ rules }: CompiledAcl, packet: Packet): AclVerdict {
  const ruleIndex = rules.findIndex((rule) => matchesRule(rule, packet));
  if (ruleIndex === -1) return { isPermitted: false, ruleIndex: null };
  return { isPermitted: rules[ruleIndex]?.action === 'permit', ruleIndex };
}

/** Rules are displayed as 10, 20, 30 and so on. */
export function getSequenceNumber(ruleIndex: number): number {
  return (ruleIndex + 1) * 10;
}

function formatOperand(operand: string): string {
  return operand.replace(/^(.+)\/32$/, 'host $1');
}

/** Example: `permit tcp 10.4.10.0/26 host 10.4.20.5 eq 443`. */
export function formatAclRule({ action, protocol, source, destination, port }: AclRule): string {
  const portSuffix = port === undefined ? '' : ` eq ${port}`;
  return `${action} ${protocol} ${formatOperand(source)} ${formatOperand(destination)}${portSuffix}`;
}

export function formatNumberedAclRule(rule: AclRule, ruleIndex: number): string {
  return `${getSequenceNumber(ruleIndex)} ${formatAclRule(rule)}`;
}
