import { getElement } from '../collections/arrays';
import type { NetworkState } from '../network/networkState';
import { simulateNetwork } from '../network/simulateNetwork';
import { applyEdits } from './edits';
import { runEvidence, type EvidenceOutput } from './evidence';
import type { FaultDefinition } from './faultDefinition';
import { FAULT_DEFINITIONS } from './faultTable';
import { getHealthyNetwork } from './healthyNetwork';
import { tracePacketPath, type PacketPath } from './packetPath';
import type { Fault, Ticket } from './ticket';

export type FaultDebrief = Pick<Fault, 'kind' | 'cause' | 'fixSummary'> &
  Pick<FaultDefinition, 'title' | 'objectiveId' | 'topic'> & {
    /** Output from the network as the candidate found it. */
    evidence: EvidenceOutput[];
    packetPath: PacketPath | null;
  };

/** Fixes the ticket's other faults, so that their effects are not attributed to `fault`. */
function isolateFault({ network, faults }: Ticket, fault: Fault): NetworkState {
  const edits = faults.filter((other) => other !== fault).flatMap(({ fixEdits }) => fixEdits);
  return simulateNetwork(applyEdits(network, edits));
}

export function createDebrief(ticket: Ticket): FaultDebrief[] {
  const { network, faults, requirements } = ticket;
  const faulted = simulateNetwork(network);
  const healthy = simulateNetwork(getHealthyNetwork(ticket));
  return faults.map((fault) => {
    const { kind, cause, fixSummary, evidence, deviceId, requirementIndex } = fault;
    const { title, objectiveId, topic } = FAULT_DEFINITIONS[kind];
    const reported = getElement(requirements, requirementIndex);
    return {
      kind,
      title,
      objectiveId,
      topic,
      cause,
      fixSummary,
      evidence: evidence.flatMap((entry) => runEvidence(faulted, entry) ?? []),
      packetPath:
        reported.kind === 'address'
          ? null
          : tracePacketPath(isolateFault(ticket, fault), healthy, reported, deviceId),
    };
  });
}
