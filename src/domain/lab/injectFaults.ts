import type { Network } from '../network/network';
import { simulateNetwork } from '../network/simulateNetwork';
import { drawElement, type Random } from '../random/random';
import { applyEdits } from './edits';
import { runEvidence } from './evidence';
import type { FaultVariant } from './faultDefinition';
import { FAULT_DEFINITIONS } from './faultTable';
import {
  listGradedRequirements,
  listUnmetRequirements,
  type Requirement,
  type ServiceRequirement,
} from './requirement';
import type { Site } from './site';
import type { FaultKind } from './ticket';

export type DrawnFault = FaultVariant & { kind: FaultKind };
export type ReportedFault = DrawnFault & { reported: ServiceRequirement };

export type Injection = {
  network: Network;
  faults: ReportedFault[];
  unmetRequirements: Requirement[];
};

function simulateFaults(site: Site, faults: DrawnFault[]) {
  return simulateNetwork(
    applyEdits(
      site.network,
      faults.flatMap(({ injectionEdits }) => injectionEdits),
    ),
  );
}

/** Edits replace whole settings, so two faults on one device could overwrite each other. */
function hasSharedDevice(faults: DrawnFault[]): boolean {
  const deviceIds = faults.flatMap(({ injectionEdits }) =>
    injectionEdits.map(({ deviceId }) => deviceId),
  );
  return new Set(deviceIds).size < deviceIds.length;
}

/** A user reports a service, never an address or a ping. */
function listReportable(kind: FaultKind, requirements: Requirement[]): ServiceRequirement[] {
  return requirements
    .filter((requirement) => requirement.kind !== 'address')
    .filter((requirement) => requirement.kind === 'allowed' || FAULT_DEFINITIONS[kind].leakSymptom)
    .filter(({ service }) => service.kind !== 'ping');
}

/**
 * Returns null unless each fault shows in its commands' output and has a symptom that its own
 * fix resolves, which is what lets each fault earn credit separately.
 */
export function injectFaults(
  site: Site,
  drawnFaults: DrawnFault[],
  random: Random,
): Injection | null {
  if (hasSharedDevice(drawnFaults)) return null;
  const state = simulateFaults(site, drawnFaults);
  const unmetRequirements = listUnmetRequirements(state, site.requirements);
  const faults: ReportedFault[] = [];
  for (const fault of drawnFaults) {
    const stateAfterFix = simulateFaults(
      site,
      drawnFaults.filter((other) => other !== fault),
    );
    const remaining = listUnmetRequirements(stateAfterFix, unmetRequirements);
    const resolvedSymptoms = listReportable(fault.kind, unmetRequirements).filter((symptom) =>
      listGradedRequirements(symptom, unmetRequirements).every(
        (graded) => !remaining.includes(graded),
      ),
    );
    if (resolvedSymptoms.length === 0) return null;
    if (!fault.evidence.every((evidence) => runEvidence(state, evidence))) return null;
    faults.push({ ...fault, reported: drawElement(resolvedSymptoms, random) });
  }
  return { network: state.network, faults, unmetRequirements };
}
