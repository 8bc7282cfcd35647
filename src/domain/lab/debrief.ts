import { getElement } from '../collections/arrays';
import { simulateNetwork } from '../network/simulateNetwork';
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

export function createDebrief(ticket: Ticket): FaultDebrief[] {
  const { network, faults, requirements } = ticket;
  const faulted = simulateNetwork(network);
  const healthy = simulateNetwork(getHealthyNetwork(ticket));
  return faults.map(({ kind, cause, fixSummary, evidence, deviceId, requirementIndex }) => {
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
        reported.kind === 'address' ? null : tracePacketPath(faulted, healthy, reported, deviceId),
    };
  });
}
