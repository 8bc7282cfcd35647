import { listRouters } from '../../network/devices';
import type { FaultDefinition } from '../faultDefinition';
import { changeRouterInterface, createEvidence } from '../faultTargets';
import { SYMPTOMS } from '../symptoms';

export const missingRelay: FaultDefinition = {
  title: 'Missing DHCP relay',
  objectiveId: '3.4',
  topic: 'DHCP and SLAAC',
  minLevel: 2,
  symptoms: [SYMPTOMS.routerMaintenance, SYMPTOMS.powerOutage, SYMPTOMS.cableSwap],
  hints: [
    'Start with the address that {host} is really using.',
    'DHCP requests are broadcasts, and the DHCP server is in another subnet.',
  ],
  listVariants: (site) =>
    listRouters(site.network).flatMap((router) =>
      router.interfaces
        .filter(({ dhcpRelay }) => dhcpRelay)
        .map((target) => ({
          ...changeRouterInterface(router.id, target, { dhcpRelay: undefined }),
          cause: `${router.id} ${target.name} had no DHCP relay, so the clients' broadcasts never reached the server in another subnet.`,
          fixSummary: `Set the DHCP relay of ${router.id} ${target.name} to \`${target.dhcpRelay}\`.`,
          evidence: [
            createEvidence(router, `show ip interface ${target.name}`, 'Helper address', 'not set'),
          ],
        })),
    ),
};
