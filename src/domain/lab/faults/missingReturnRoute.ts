import { listRouters } from '../../network/devices';
import type { FaultDefinition, FaultVariant } from '../faultDefinition';
import { createEvidence } from '../faultTargets';
import { isClient } from '../site';
import { SYMPTOMS } from '../symptoms';

export const missingReturnRoute: FaultDefinition = {
  title: 'Missing return route',
  objectiveId: '5.3',
  topic: 'Routing faults',
  minLevel: 2,
  symptoms: [SYMPTOMS.routerMaintenance, SYMPTOMS.powerOutage, SYMPTOMS.backupRestore],
  hints: [
    'Ping outward one router at a time, from both ends.',
    'A request can arrive and still get no answer. Does every router know the way back to {host}?',
  ],
  listVariants: (site) =>
    listRouters(site.network).flatMap((router) =>
      (router.routes ?? []).flatMap((route, index): FaultVariant[] => {
        const zone = site.zones.find(({ segment }) => segment.subnet === route.destination);
        if (!zone?.hostIds.some((hostId) => isClient(site, hostId))) return [];
        const deviceId = router.id;
        return [
          {
            deviceId,
            injectionEdits: [{ type: 'removeRoute', deviceId, index }],
            fixEdits: [{ type: 'addRoute', deviceId, route }],
            cause: `${deviceId} had no route to \`${route.destination}\`. Requests arrived, but the replies could not find their way back.`,
            fixSummary: `On ${deviceId}, add a route to \`${route.destination}\` via \`${route.nextHop}\`.`,
            evidence: [
              createEvidence(router, `show route ${zone.segment.gateway}`, 'Network not in table'),
            ],
          },
        ];
      }),
    ),
};
