import { formatAclRule, getSequenceNumber } from '../../network/acl';
import type { Acl } from '../../network/network';
import type { Command } from '../command';

export function formatAclRules({ rules }: Acl): string[] {
  return rules.map((rule, index) => ` ${getSequenceNumber(index)} ${formatAclRule(rule)}`);
}

export const showAccessLists: Command = {
  platforms: ['router'],
  summary: 'ACL rules, in the order they are checked',
  syntaxes: ['show access-lists'],
  aliases: ['show ip access-lists'],
  run({ device }) {
    const acls = device.kind === 'router' ? (device.acls ?? []) : [];
    if (acls.length === 0) return ['No access lists.'];
    return acls.flatMap((acl) => [`Extended IP access list ${acl.name}`, ...formatAclRules(acl)]);
  },
};
