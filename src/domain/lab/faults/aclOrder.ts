import { formatAclRule, formatNumberedAclRule } from '../../network/acl';
import { listAcls, listRouters } from '../../network/devices';
import type { Acl, Router } from '../../network/network';
import type { FaultDefinition, FaultVariant } from '../faultDefinition';
import { createEvidence } from '../faultTargets';
import { SYMPTOMS } from '../symptoms';

/** Moves each rule above each earlier rule that has the opposite action. */
function listMoves(router: Router, { name: aclName, rules }: Acl): FaultVariant[] {
  const move = { type: 'moveAclRule', deviceId: router.id, aclName } as const;
  return rules.flatMap((rule, index) =>
    rules.slice(0, index).flatMap((shadowedRule, toIndex) => {
      if (shadowedRule.action === rule.action) return [];
      const ruleText = `\`${formatAclRule(rule)}\``;
      return {
        deviceId: router.id,
        injectionEdits: [{ ...move, index, toIndex }],
        fixEdits: [{ ...move, index: toIndex, toIndex: index }],
        cause: `In ${router.id}'s ACL ${aclName}, ${ruleText} came before a more specific ${shadowedRule.action} rule. The first match wins, so that rule was never reached.`,
        fixSummary: `Move ${ruleText} down to position ${index + 1}.`,
        evidence: [
          createEvidence(router, 'show access-lists', formatNumberedAclRule(rule, toIndex)),
        ],
      };
    }),
  );
}

export const aclOrder: FaultDefinition = {
  title: 'ACL rules out of order',
  objectiveId: '5.3',
  topic: 'VLAN and ACL faults',
  minLevel: 2,
  symptoms: [SYMPTOMS.securityCleanup, SYMPTOMS.routerMaintenance, SYMPTOMS.linkUp],
  leakSymptom: 'A security scan found that {host} can {action}, which policy forbids.',
  hints: [
    "Ping tests only ICMP. Test the name lookup and the service's own port as well.",
    'An ACL stops at the first rule that matches. Read it from the top, as the packet would.',
  ],
  listVariants: (site) =>
    listRouters(site.network).flatMap((router) =>
      listAcls(router).flatMap((acl) => listMoves(router, acl)),
    ),
};
