import { listRouters } from '../../network/devices';
import type { Router, StaticRoute } from '../../network/network';
import { DEFAULT_DESTINATION } from '../../network/routing';
import { offsetAddress } from '../addressPlan';
import type { FaultDefinition } from '../faultDefinition';
import { createEvidence } from '../faultTargets';
import { SYMPTOMS } from '../symptoms';

/** The two routers of a transit subnet are hosts 1 and 2. */
const UNUSED_HOST_OFFSET = 4;

function listWrongNextHops({ routes = [] }: Router, defaultRoute: StaticRoute) {
  const unusedAddress = offsetAddress(defaultRoute.nextHop, UNUSED_HOST_OFFSET);
  return [
    {
      nextHop: unusedAddress,
      effect: 'which no device has, so packets for other networks went no further',
    },
    ...routes
      .filter(({ nextHop }) => nextHop !== defaultRoute.nextHop)
      .map(({ nextHop }) => ({
        nextHop,
        effect: 'which sent the packets straight back until their TTL expired',
      })),
  ];
}

export const wrongDefaultRoute: FaultDefinition = {
  title: 'Wrong default route',
  objectiveId: '5.3',
  topic: 'Routing faults',
  minLevel: 2,
  symptoms: [SYMPTOMS.routerMaintenance, SYMPTOMS.readdressing, SYMPTOMS.backupRestore],
  hints: [
    'Trace the route, from the gateway if need be, and note the last router that behaves.',
    "Compare each router's gateway of last resort with its neighbors' documented addresses.",
  ],
  listVariants: (site) =>
    listRouters(site.network).flatMap((router) =>
      (router.routes ?? []).flatMap((route, index) => {
        if (route.destination !== DEFAULT_DESTINATION) return [];
        const fix = { type: 'setRoute', deviceId: router.id, index, route } as const;
        return listWrongNextHops(router, route).map(({ nextHop, effect }) => ({
          deviceId: router.id,
          injectionEdits: [{ ...fix, route: { ...route, nextHop } }],
          fixEdits: [fix],
          cause: `${router.id}'s default route pointed to \`${nextHop}\`, ${effect}.`,
          fixSummary: `Point ${router.id}'s default route to \`${route.nextHop}\`.`,
          evidence: [createEvidence(router, 'show route', DEFAULT_DESTINATION, nextHop)],
        }));
      }),
    ),
};
