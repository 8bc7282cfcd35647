import { listAcls } from '../../network/devices';
import type { Command } from '../command';
import { formatAclRules } from '../layout';

export const showAccessLists: Command = {
  platforms: ['router'],
  summary: 'ACL rules, in the order they are checked',
  syntaxes: ['show access-lists'],
  aliases: ['show ip access-lists'],
  run({ device }) {
    const acls = listAcls(device);
    if (acls.length === 0) return ['No access lists.'];
    return acls.flatMap((acl) => [`Extended IP access list ${acl.name}`, ...formatAclRules(acl)]);
  },
};
