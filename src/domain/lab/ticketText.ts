import { getElement } from '../collections/arrays';
import { drawElement, type Random } from '../random/random';
import { FAULT_DEFINITIONS } from './faultTable';
import type { Requirement, ServiceRequirement } from './requirement';
import { formatServiceAction, SERVICE_PROFILES } from './services';
import type { Evidence, FaultKind, Ticket } from './ticket';

function fillTemplate(template: string, { hostId, service }: ServiceRequirement): string {
  return template.replace('{host}', hostId).replace('{action}', formatServiceAction(service));
}

export function formatTicketTitle(kind: FaultKind, reported: ServiceRequirement): string {
  if (reported.kind === 'blocked') return 'Blocked traffic gets through';
  return FAULT_DEFINITIONS[kind].ticketTitle ?? SERVICE_PROFILES[reported.service.kind].outageTitle;
}

/** Adds the scope of the problem when another user can still use the same service. */
export function drawSymptom(
  kind: FaultKind,
  reported: ServiceRequirement,
  metRequirements: readonly Requirement[],
  random: Random,
): string {
  const { symptoms, leakSymptom } = FAULT_DEFINITIONS[kind];
  if (leakSymptom && reported.kind === 'blocked') return fillTemplate(leakSymptom, reported);
  const symptom = fillTemplate(drawElement(symptoms, random), reported);
  const unaffected = metRequirements.find(
    (other) => other.kind === 'allowed' && other.service === reported.service,
  );
  return unaffected ? `${symptom} It works from ${unaffected.hostId}.` : symptom;
}

export function formatHints(
  kind: FaultKind,
  reported: ServiceRequirement,
  evidence: Evidence[],
): string[] {
  const { command, deviceId } = getElement(evidence, 0);
  return [
    ...FAULT_DEFINITIONS[kind].hints.map((hint) => fillTemplate(hint, reported)),
    `Run \`${command}\` on ${deviceId}.`,
  ];
}

/** Lists the host name or device id that each symptom names. */
export function listReportedTargets({ faults, requirements }: Ticket): string[] {
  return faults.flatMap(({ requirementIndex }) => {
    const reported = getElement(requirements, requirementIndex);
    return reported.kind === 'address' ? [] : (reported.service.name ?? reported.service.targetId);
  });
}
