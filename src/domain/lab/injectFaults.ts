import { getElement } from '../collections/arrays';
import type { Network } from '../network/network';
import type { NetworkState } from '../network/networkState';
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

type FaultOutcome = { state: NetworkState; unmetRequirements: Requirement[] };

/** `outcome` is that of the site with no other fault. */
export type DrawnFault = FaultVariant & { kind: FaultKind; outcome: FaultOutcome };
export type ReportedFault = DrawnFault & { reported: ServiceRequirement };

export type Injection = {
  network: Network;
  faults: ReportedFault[];
  unmetRequirements: Requirement[];
};

export function simulateFaults(site: Site, faults: FaultVariant[]): FaultOutcome {
  const edits = faults.flatMap(({ injectionEdits }) => injectionEdits);
  const state = simulateNetwork(applyEdits(site.network, edits));
  return { state, unmetRequirements: listUnmetRequirements(state, site.requirements) };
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

/** The symptoms among `unmetRequirements` that are resolved when only the other fault remains. */
function listResolvedSymptoms(
  fault: DrawnFault,
  drawnFaults: DrawnFault[],
  unmetRequirements: Requirement[],
): ServiceRequirement[] {
  const remaining = drawnFaults.find((other) => other !== fault)?.outcome.unmetRequirements ?? [];
  return listReportable(fault.kind, unmetRequirements).filter((symptom) =>
    listGradedRequirements(symptom, unmetRequirements).every(
      (graded) => !remaining.includes(graded),
    ),
  );
}

/** True if a fault, simulated alone, has no symptom that the other fault does not also cause. */
function hasMaskedFault(faults: DrawnFault[]): boolean {
  return faults.some(
    (fault) => listResolvedSymptoms(fault, faults, fault.outcome.unmetRequirements).length === 0,
  );
}

/**
 * Injects one or two faults. Returns null unless each shows in its commands' output and has a
 * symptom that its own fix resolves, which is what lets each fault earn credit separately.
 */
export function injectFaults(
  site: Site,
  drawnFaults: DrawnFault[],
  random: Random,
): Injection | null {
  if (hasSharedDevice(drawnFaults) || hasMaskedFault(drawnFaults)) return null;
  const { state, unmetRequirements } =
    drawnFaults.length === 1
      ? getElement(drawnFaults, 0).outcome
      : simulateFaults(site, drawnFaults);
  const faults: ReportedFault[] = [];
  for (const fault of drawnFaults) {
    const resolvedSymptoms = listResolvedSymptoms(fault, drawnFaults, unmetRequirements);
    if (resolvedSymptoms.length === 0) return null;
    if (!fault.evidence.every((evidence) => runEvidence(state, evidence))) return null;
    faults.push({ ...fault, reported: drawElement(resolvedSymptoms, random) });
  }
  return { network: state.network, faults, unmetRequirements };
}
