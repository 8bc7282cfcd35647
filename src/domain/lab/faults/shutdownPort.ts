import { listRouters } from '../../network/devices';
import type { Router } from '../../network/network';
import type { FaultDefinition, FaultVariant } from '../faultDefinition';
import {
  changeRouterInterface,
  changeSwitchPort,
  createEvidence,
  listCabledPorts,
} from '../faultTargets';
import type { Site } from '../site';
import { SYMPTOMS } from '../symptoms';

function describeShutdown(deviceId: string, portName: string) {
  return {
    cause: `${deviceId} ${portName} was administratively down, so its link carried nothing.`,
    fixSummary: `Enable ${deviceId} ${portName}.`,
  };
}

function listSwitchVariants(site: Site): FaultVariant[] {
  return listCabledPorts(site).map((target) => ({
    ...changeSwitchPort(target, { isShutdown: true }),
    ...describeShutdown(target.device.id, target.port.name),
    evidence: [
      createEvidence(target.device, 'show interfaces status', target.port.name, 'disabled'),
    ],
  }));
}

function listRouterVariants(router: Router): FaultVariant[] {
  return router.interfaces.map((target) => ({
    ...changeRouterInterface(router.id, target, { isShutdown: true }),
    ...describeShutdown(router.id, target.name),
    evidence: [createEvidence(router, 'show ip interface brief', target.name, 'admin down')],
  }));
}

export const shutdownPort: FaultDefinition = {
  title: 'Shut-down port',
  objectiveId: '5.2',
  topic: 'Counters and port status',
  minLevel: 1,
  symptoms: [SYMPTOMS.securityCleanup, SYMPTOMS.powerOutage, SYMPTOMS.cableSwap],
  hints: [
    'Start at the physical layer: is every link on the path up?',
    'A port that is down by accident and one that was turned off show different statuses.',
  ],
  listVariants: (site) => [
    ...listSwitchVariants(site),
    ...listRouters(site.network).flatMap(listRouterVariants),
  ],
};
