import { listDhcpScopes, listRouters } from '../../network/devices';
import { offsetAddress } from '../addressPlan';
import type { FaultDefinition, FaultVariant } from '../faultDefinition';
import { createEvidence } from '../faultTargets';
import { SYMPTOMS } from '../symptoms';

/** How many of the site's own DHCP clients still get a lease. */
const SERVED_CLIENT_COUNTS = [0, 1];

export const exhaustedScope: FaultDefinition = {
  title: 'Exhausted DHCP scope',
  objectiveId: '5.3',
  topic: 'Addressing faults',
  minLevel: 2,
  symptoms: [SYMPTOMS.newDevices, SYMPTOMS.routerMaintenance, SYMPTOMS.cableSwap],
  hints: [
    'Start with the address that {host} is really using.',
    'The DHCP server is reachable. Check whether it has anything left to offer.',
  ],
  listVariants: (site) =>
    listRouters(site.network).flatMap((router) =>
      listDhcpScopes(router).flatMap((scope) =>
        SERVED_CLIENT_COUNTS.map((servedCount): FaultVariant => {
          const addressCount = (scope.otherClientCount ?? 0) + servedCount;
          const lastAddress = offsetAddress(scope.firstAddress, addressCount - 1);
          const fix = { type: 'setDhcpScope', deviceId: router.id, scope } as const;
          return {
            deviceId: router.id,
            injectionEdits: [{ ...fix, scope: { ...scope, lastAddress } }],
            fixEdits: [fix],
            cause: `${router.id}'s scope for \`${scope.subnet}\` held only ${addressCount} addresses and all were leased, so later clients got none.`,
            fixSummary: `Extend the scope's range, for example to \`${scope.lastAddress}\`.`,
            evidence: [createEvidence(router, 'show ip dhcp pool', 'Free addresses', '0')],
          };
        }),
      ),
    ),
};
